import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles } from '@/theme/styles';
import { radius } from '@/theme/tokens';
import { Glyph } from './Glyph';

/** Only the picture of a checkbox or a radio: the row around it is the control. */
export function CheckMark({ checked, round }: { checked: boolean; round?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, round && styles.round, checked && styles.on]}>
      {checked && <Glyph icon={Check} tone="onFill" size={14} strokeWidth={3.2} />}
    </View>
  );
}

/** Only the picture of a switch, so that its whole row is one control. */
export function SwitchMark({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, checked && styles.on, checked && styles.trackOn]}>
      <View style={styles.knob} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: palette.controlLine,
  },
  round: { borderRadius: radius.pill },
  on: { backgroundColor: palette.fill, borderColor: palette.fill },
  track: { width: 46, padding: 3, borderRadius: radius.pill, backgroundColor: palette.controlLine },
  trackOn: { alignItems: 'flex-end' },
  knob: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: palette.onFill },
}));
