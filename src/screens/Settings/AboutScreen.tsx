import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../app.json';
import { Badge } from '../../components/feedback/Badge';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/layout/Section';
import { StackScreen } from '../../components/layout/StackScreen';
import { Card } from '../../components/lists/Card';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Logo } from '../../components/Logo';
import { Typography } from '../../components/Typography';
import { useOpenLink } from '../../hooks/useOpenLink';
import { SPACING } from '../../theme/tokens';
import { listCreditSections } from './listCreditSections';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <StackScreen title={t('settings.about.title')}>
      <Card isPadded>
        <View style={styles.brand}>
          <Logo />
          <View>
            <Typography variant="heading">Hereabouts</Typography>
            <Typography variant="caption" color="textMuted">
              {t('settings.about.version', { version })}
            </Typography>
          </View>
        </View>
        <Typography color="textMuted">
          {t('settings.about.introduction')}
        </Typography>
      </Card>
      {listCreditSections(t).map(({ title, credits }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {credits.map(({ name, description, license, url }) => (
              <ListRow
                key={name}
                role="link"
                title={name}
                titleVariant="bodyStrong"
                subtitle={description}
                detail={license ? <Badge tone="muted" label={license} /> : null}
                trailing={
                  <Icon name="open-in-new" size={18} color="textMuted" />
                }
                onPress={() => openLink(url)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
