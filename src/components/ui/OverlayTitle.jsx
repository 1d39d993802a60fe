import { useEffect, useRef } from 'react';
import { ANIMATION_DURATION_MS } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { AppText } from './AppText';

/** The heading of a sheet or dialog. It takes the screen reader's focus after the animation. */
export function OverlayTitle(props) {
  const { screenReader } = useServices();
  const textRef = useRef(null);

  useEffect(() => {
    const element = textRef.current;
    const timeoutId = setTimeout(() => screenReader.moveFocus(element), ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [screenReader]);

  return <AppText ref={textRef} variant="section" role="heading" {...props} />;
}
