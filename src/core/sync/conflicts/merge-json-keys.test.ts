import { insertCard, readCardMeta } from '../../../../test/support/card-builders';
import { createConflictFixture, listNoticeReasons } from '../../../../test/support/conflict-builders';
import { runCommand } from '../../../../test/support/test-budget';
import { updateCardMeta } from '../../reports/dashboards/card-commands';

/** Returns the card's meta on the device that synced first, and the notices of the other one. */
function editConcurrently(firstPatch, secondPatch) {
  const { first, second, syncClients } = createConflictFixture();
  const cardId = insertCard(first, { typeId: 'net-worth-card' });
  syncClients(first, second);
  runCommand(first, (change) => updateCardMeta(change, cardId, firstPatch));
  runCommand(second, (change) => updateCardMeta(change, cardId, secondPatch));
  syncClients(first, second);
  return { meta: readCardMeta(first, cardId), noticeReasons: listNoticeReasons(second) };
}

describe('two devices that edit one card offline', () => {
  it('keep both edits of different settings', () => {
    expect(editConcurrently({ name: 'Ours' }, { interval: 'Weekly' })).toEqual({
      meta: { name: 'Ours', interval: 'Weekly' },
      noticeReasons: [],
    });
  });

  it('keep the later edit of one setting, with a notice', () => {
    expect(editConcurrently({ name: 'Ours' }, { name: 'Mine' })).toEqual({
      meta: { name: 'Mine' },
      noticeReasons: ['replaced'],
    });
  });
});
