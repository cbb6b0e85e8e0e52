import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedStyles} from '../sharedStyles';
import {SPACING} from '../tokens';
import {AppText} from './AppText';

interface RowGroupProps {
  title: string;
  children: ReactNode;
}

/** A titled card with a divider between its rows. */
export function RowGroup({title, children}: RowGroupProps): ReactElement {
  const sharedStyles = useSharedStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <>
      <AppText
        role="heading"
        variant="label"
        color="mutedText"
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={sharedStyles.card}>
        {rows.map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <View style={sharedStyles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: 20,
    marginBottom: SPACING.sm,
    marginHorizontal: SPACING.lg,
  },
});
