import {useMemo, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import {Toolbar} from './Toolbar';
import './shell.css';

const MAX_UNFRAMED_WIDTH = 500;
const PHONE_SIZE = {width: 390, height: 844};
const PHONE_MARGIN = 20;
const FRAMED_INSETS = {top: 47, right: 0, bottom: 28, left: 0};
const UNFRAMED_INSETS = {top: 24, right: 0, bottom: 16, left: 0};

/** Shows `children` in a phone frame, or across a window of phone width. */
export function PreviewShell({children}: {children: ReactNode}) {
  const windowSize = useWindowDimensions();
  const isFramed = windowSize.width > MAX_UNFRAMED_WIDTH;
  const width = isFramed ? PHONE_SIZE.width : windowSize.width;
  const height = isFramed
    ? Math.min(PHONE_SIZE.height, windowSize.height - 2 * PHONE_MARGIN)
    : windowSize.height;
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [width, height]);

  return (
    <div className={isFramed ? 'shell framed' : 'shell'}>
      <main className="phone" style={{width, height}}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext
            value={isFramed ? FRAMED_INSETS : UNFRAMED_INSETS}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </main>
      {isFramed && <Toolbar />}
    </div>
  );
}
