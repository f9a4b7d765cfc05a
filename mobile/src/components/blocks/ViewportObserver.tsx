import { type ReactNode, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { LayoutListenersContext, SCROLL_STEP } from './useListLayout';

const NEAR_DISTANCE = 2 * SCROLL_STEP;

interface ViewportObserverProps {
  children: (isNearViewport: boolean) => ReactNode;
}

/** Tells `children` whether they are in or near the window, in a list's rows and in its footer. */
export function ViewportObserver({ children }: ViewportObserverProps) {
  const layoutListeners = useContext(LayoutListenersContext);
  const windowHeight = useWindowDimensions().height;
  const view = useRef<View>(null);
  const [isNearViewport, setIsNearViewport] = useState(false);

  const measureView = useCallback(() => {
    view.current?.measureInWindow((_x, y, _width, height) =>
      setIsNearViewport(
        height > 0 && y + height > -NEAR_DISTANCE && y < windowHeight + NEAR_DISTANCE,
      ),
    );
  }, [windowHeight]);

  useEffect(() => {
    layoutListeners.add(measureView);
    return () => void layoutListeners.delete(measureView);
  }, [layoutListeners, measureView]);

  return (
    <View ref={view} onLayout={measureView}>
      {children(isNearViewport)}
    </View>
  );
}
