import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { createStyles } from '../../ui/theme/create-styles';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';

const OPENID_LIMIT =
  'OpenID signs in through your phone’s browser, which doesn’t know what you trusted in this app. Install the certificate as described below, or sign in with an API key.';

const HELP_TOPICS = [
  {
    title: 'Trust It in This App',
    paragraphs: [
      '1. Enter your server’s address and tap Continue. The app shows the fingerprint of a certificate that it can’t verify.',
      '2. Print the real fingerprint on your server:\nopenssl x509 -noout -fingerprint -sha256 -in server.crt',
      '3. If the two match, tap Trust Certificate. The app asks again if the certificate changes.',
    ],
  },
  {
    title: 'When the Phone Must Trust It Too',
    paragraphs: Platform.select({
      ios: [
        OPENID_LIMIT,
        'iOS doesn’t let an app trust a certificate for a public name such as budget.example.com. Trust in the app works for local and Tailscale addresses.',
      ],
      default: [OPENID_LIMIT],
    }),
  },
  {
    title: 'Install It on This Phone',
    paragraphs: Platform.select({
      ios: [
        '1. Send the certificate of your certificate authority to this phone, for example by AirDrop, and open it.',
        '2. Install the profile in Settings › General › VPN & Device Management.',
        '3. Turn it on in Settings › General › About › Certificate Trust Settings.',
      ],
      default: [
        '1. Copy the certificate of your certificate authority to this phone.',
        '2. Search Settings for “CA certificate” and install the file. This app and your browser then trust it.',
      ],
    }),
  },
  {
    title: 'Still Can’t Connect?',
    paragraphs: [
      'An installed certificate must list your server’s name or IP address as a Subject Alternative Name, and must not have expired.',
      Platform.select({
        ios: 'For a server at home, allow this app in Settings › Privacy & Security › Local Network.',
        default: 'For a server at home, check that this phone is on your Wi-Fi or VPN.',
      }),
    ],
  },
];

export function CertificateHelpScreen(): ReactElement {
  const styles = useStyles();
  return (
    <ScrollScreen>
      {HELP_TOPICS.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="secondary" selectable style={styles.paragraph}>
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
