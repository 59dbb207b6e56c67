import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';
import { useIsStacked } from '../../theme/textScale';
import type { TextVariant } from '../../theme/textVariants';
import { MIN_BUTTON_HEIGHT, SPACING } from '../../theme/tokens';
import type { ColorName } from '../../theme/usePalette';
import { IconAction, type IconActionProps } from '../controls/IconAction';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Typography } from '../Typography';

export interface ListRowProps {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** A thumbnail or an icon. */
  leading?: ReactNode;
  /** A badge or a value. Moves below the title in a stacked layout. */
  detail?: ReactNode;
  /** An icon or an indicator that stays at the row's end. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** A second touch target. Moves below the row in a stacked layout. */
  action?: IconActionProps;
  onPress?(): void;
  role?: Role;
  /** The state of a `checkbox`, `radio` or `switch` row. */
  isChecked?: boolean;
  /** Further lines below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleVariant = 'itemTitle',
  titleColor,
  subtitle,
  subtitleColor = 'textMuted',
  leading,
  detail,
  trailing,
  hasChevron = false,
  action,
  onPress,
  role = 'button',
  isChecked,
  children,
}: ListRowProps): ReactElement {
  const isStacked = useIsStacked();
  const contentStyle = [styles.content, !isStacked && styles.fill];
  const content = (
    <>
      {leading}
      <View style={styles.fill}>
        <Typography variant={titleVariant} color={titleColor}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color={subtitleColor}>
            {subtitle}
          </Typography>
        ) : null}
        {children}
        {isStacked && detail && (
          <View style={styles.stackedDetail}>{detail}</View>
        )}
      </View>
      {!isStacked && detail && <View style={styles.detail}>{detail}</View>}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );
  return (
    <View style={!isStacked && styles.row}>
      {onPress ? (
        <Touchable
          role={role}
          aria-checked={isChecked}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action && (
        <IconAction
          isInline={isStacked}
          style={isStacked ? styles.stackedAction : styles.action}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  content: {
    minHeight: MIN_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  detail: { maxWidth: '50%' },
  stackedDetail: { flexDirection: 'row', marginTop: SPACING.xs },
  action: { maxWidth: '35%', marginRight: SPACING.md },
  stackedAction: {
    alignSelf: 'flex-end',
    marginTop: -SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
