import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../Hooks/useTheme';
import {RADII} from '../../Theme/layout';
import {Touchable} from './Touchable';

/** A raised surface; a button when `onPress` is given. */
export function Card({style, ...props}) {
  const {colors, shadows} = useTheme();
  const Container = props.onPress ? Touchable : View;

  return (
    <Container
      style={[
        styles.card,
        shadows.card,
        {backgroundColor: colors.surface},
        style,
      ]}
      {...props}
    />
  );
}

export function Divider({isVertical = false}) {
  const {colors} = useTheme();

  return (
    <View
      style={[
        isVertical ? styles.vertical : styles.horizontal,
        {backgroundColor: colors.border},
      ]}
    />
  );
}

/** A card whose children are separated by dividers. Renders nothing without children. */
export function RowGroup({children, style}) {
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }

  return (
    <Card style={style}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADII.card},
  horizontal: {height: 1},
  vertical: {width: 1, alignSelf: 'stretch'},
});
