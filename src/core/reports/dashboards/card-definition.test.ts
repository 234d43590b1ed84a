import { parseCard } from './card-definition';

describe('parseCard', () => {
  it.each([
    ['monte-carlo-card', null, 'unsupportedType'],
    ['constructor', null, 'unsupportedType'],
    ['net-worth-card', '{"interval":"Hourly"}', 'unsupportedOption'],
    ['net-worth-card', '{"timeFrame":{"mode":"nextYear"}}', 'unsupportedOption'],
    ['net-worth-card', '{"timeFrame":{"mode":"static","start":"0001-01"}}', 'unsupportedOption'],
    ['net-worth-card', '{"conditions":[{"field":"currency","op":"is","value":"EUR"}]}', 'unsupportedOption'],
    ['summary-card', JSON.stringify({ content: '{"type":"median"}' }), 'unsupportedOption'],
    ['summary-card', '{"unclosed', 'corruptMeta'],
    ['summary-card', '[]', 'corruptMeta'],
  ])('rejects a %s with the meta %s as %s', (typeId, metaJson, rejection) => {
    expect(parseCard({ typeId, metaJson })).toEqual({ isOk: false, rejection });
  });

  it.each([null, 'null', '{"timeFrame":null}'])('uses the defaults for the meta %s', (metaJson) => {
    expect(parseCard({ typeId: 'net-worth-card', metaJson }).value.meta).toEqual({});
  });
});
