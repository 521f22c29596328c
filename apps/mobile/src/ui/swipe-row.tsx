import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, View } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { radius, space, useColors } from './theme';

const TRIGGER = 96;

interface Props {
  onEdit: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** A card that swipes right to edit and left to delete. Its content must offer both as buttons too. */
export function SwipeRow({ onEdit, onDelete, children }: Props): ReactElement {
  const colors = useColors();
  const [offset] = useState(() => new Animated.Value(0));
  const [start, setStart] = useState<number>();
  const [{ panHandlers }] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dx) > 12 && Math.abs(dx) > 2 * Math.abs(dy),
    }),
  );
  const settle = (): void => {
    offset.setValue(0);
    setStart(undefined);
  };
  return (
    <View
      style={{
        borderRadius: radius.card,
        overflow: 'hidden',
        backgroundColor: colors[start === undefined ? 'card' : 'sunken'],
      }}
    >
      {start !== undefined && (
        <Row spread style={{ position: 'absolute', inset: 0, padding: space(5) }}>
          <Icon name="pencil" color="action" />
          <Icon name="trash" color="risk" />
        </Row>
      )}
      <Animated.View
        {...panHandlers}
        onResponderGrant={({ nativeEvent }) => setStart(nativeEvent.pageX)}
        onResponderMove={({ nativeEvent }) =>
          offset.setValue(nativeEvent.pageX - (start ?? nativeEvent.pageX))
        }
        onResponderTerminationRequest={() => false}
        onResponderTerminate={settle}
        onResponderRelease={({ nativeEvent }) => {
          const distance = nativeEvent.pageX - (start ?? nativeEvent.pageX);
          settle();
          if (Math.abs(distance) > TRIGGER) (distance > 0 ? onEdit : onDelete)();
        }}
        style={{
          transform: [{ translateX: offset }],
          paddingVertical: space(2),
          paddingLeft: space(4),
          paddingRight: space(1),
          borderRadius: radius.card,
          backgroundColor: colors.card,
          userSelect: 'none',
        }}
      >
        {children}
      </Animated.View>
    </View>
  );
}
