import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { Translator } from '../../core/foundation/i18n/translator';
import { Text } from '../../ui/elements/text';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

// eslint-disable-next-line no-restricted-syntax -- A shell command is not translated.
const FINGERPRINT_COMMAND = 'openssl x509 -noout -fingerprint -sha256 -in server.crt';

interface HelpTopic {
  title: string;
  paragraphs: string[];
}

function listHelpTopics(t: Translator): HelpTopic[] {
  const openIdText = t(
    'OpenID signs in through your phone’s browser, which doesn’t know what you trusted in this app. Install the certificate as described below, or sign in with an API key.',
  );
  return [
    {
      title: t('Trust It in This App'),
      paragraphs: [
        t(
          '1. Enter your server’s address and tap Continue. The app shows the fingerprint of a certificate that it can’t verify.',
        ),
        `${t('2. Print the real fingerprint on your server:')}\n${FINGERPRINT_COMMAND}`,
        t('3. If the two match, tap Trust Certificate. The app asks again if the certificate changes.'),
      ],
    },
    {
      title: t('When the Phone Must Trust It Too'),
      paragraphs: Platform.select({
        ios: [
          openIdText,
          t(
            'iOS doesn’t let an app trust a certificate for a public name such as budget.example.com. Trust in the app works for local and Tailscale addresses.',
          ),
        ],
        default: [openIdText],
      }),
    },
    {
      title: t('Install It on This Phone'),
      paragraphs: Platform.select({
        ios: [
          t(
            '1. Send the certificate of your certificate authority to this phone, for example by AirDrop, and open it.',
          ),
          t('2. Install the profile in Settings › General › VPN & Device Management.'),
          t('3. Turn it on in Settings › General › About › Certificate Trust Settings.'),
        ],
        default: [
          t('1. Copy the certificate of your certificate authority to this phone.'),
          t('2. Search Settings for “CA certificate” and install the file. This app and your browser then trust it.'),
        ],
      }),
    },
    {
      title: t('Still Can’t Connect?'),
      paragraphs: [
        t(
          'An installed certificate must list your server’s name or IP address as a Subject Alternative Name, and must not have expired.',
        ),
        Platform.select({
          ios: t('For a server at home, allow this app in Settings › Privacy & Security › Local Network.'),
          default: t('For a server at home, check that this phone is on your Wi-Fi or VPN.'),
        }),
      ],
    },
  ];
}

export function CertificateHelpScreen(): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <ScrollScreen>
      {listHelpTopics(t).map(({ title, paragraphs }, topicIndex) => (
        <Section key={topicIndex} title={title}>
          {paragraphs.map((paragraph, paragraphIndex) => (
            <Text key={paragraphIndex} variant="secondary" selectable style={styles.paragraph}>
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
    </ScrollScreen>
  );
}

const useStyles = createStyles(() => ({
  paragraph: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
