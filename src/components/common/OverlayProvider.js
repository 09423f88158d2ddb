import { cloneElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { OverlayContext } from './contexts';

const hiddenIf = (hidden) => ({ 'aria-hidden': hidden, inert: hidden });

// Draws sheets and dialogs above the app, the newest on top, and hides whatever lies under it from
// screen readers and the keyboard. They are not native modals: iOS drops a modal, the photo picker
// included, that opens while another is closing.
export default function OverlayProvider({ children }) {
  const [layers, setLayers] = useState([]);

  const host = useMemo(() => {
    const change = (id, changes) => (all) => all.map((layer) => (layer.id === id ? { ...layer, ...changes } : layer));
    return {
      show: (id, element) =>
        setLayers((all) =>
          all.some((layer) => layer.id === id)
            ? change(id, { element, leaving: false })(all)
            : [...all, { id, element, leaving: false }],
        ),
      hide: (id, exitMs) => {
        const remove = () => setLayers((all) => all.filter((layer) => layer.id !== id || !layer.leaving));
        setLayers(change(id, { leaving: true }));
        if (exitMs) setTimeout(remove, exitMs);
        else remove();
      },
    };
  }, []);

  const top = layers.filter((layer) => !layer.leaving).at(-1);

  return (
    <OverlayContext value={host}>
      <View className="flex-1 web:overflow-clip">
        <View collapsable={false} className="flex-1" {...hiddenIf(Boolean(top))}>
          {children}
        </View>
        {layers.map((layer) => (
          <View
            key={layer.id}
            collapsable={false}
            className="absolute inset-0"
            style={{ pointerEvents: layer === top ? 'auto' : 'none' }}
            {...hiddenIf(layer !== top)}
          >
            {cloneElement(layer.element, { onTop: layer === top, leaving: layer.leaving })}
          </View>
        ))}
      </View>
    </OverlayContext>
  );
}
