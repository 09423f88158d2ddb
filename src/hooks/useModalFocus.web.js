import { useEffect, useState } from 'react';

// Moves focus to the new layer's title, unless a field in it has taken it, and gives it back afterwards.
export default function useModalFocus(titleRef) {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    const title = titleRef.current;
    if (title && !title.closest('[aria-modal]').contains(document.activeElement)) {
      title.tabIndex = -1;
      title.style.outline = 'none';
      title.focus({ preventScroll: true });
    }
    return () => {
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    };
  }, [opener, titleRef]);
}
