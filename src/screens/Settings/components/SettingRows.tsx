import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../design-system/components/AppText';
import {Icon} from '../../../design-system/components/Icon';
import {SegmentedControl} from '../../../design-system/components/SegmentedControl';
import {Toggle} from '../../../design-system/components/Toggle';
import {Touchable} from '../../../design-system/components/Touchable';
import {settingsStyles} from '../styles/settingsStyles';

export function ChoiceRow<Value extends string>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactElement {
  return (
    <View style={[settingsStyles.row, settingsStyles.wrappingRow]}>
      <AppText>{props.label}</AppText>
      <SegmentedControl {...props} />
    </View>
  );
}

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  label,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={settingsStyles.row}
    >
      <AppText style={settingsStyles.rowLabel}>{label}</AppText>
      <Toggle isOn={value} />
    </Touchable>
  );
}

interface LinkRowProps {
  label: string;
  value?: string;
  /** Set only on a row that expands in place. */
  isExpanded?: boolean;
  onPress(): void;
}

export function LinkRow({
  label,
  value,
  isExpanded,
  onPress,
}: LinkRowProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={value}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={settingsStyles.row}
    >
      <AppText style={settingsStyles.rowLabel}>{label}</AppText>
      <View style={settingsStyles.rowValue}>
        <AppText variant="detail" color="mutedText">
          {value}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-down' : 'chevron-right'}
          color="mutedText"
        />
      </View>
    </Touchable>
  );
}
