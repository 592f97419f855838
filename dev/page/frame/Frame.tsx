import './frame.css';
import { type CSSProperties, type MouseEvent, type ReactElement, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReading, useSimulator } from '../hooks';
import { Keyboard } from './Keyboard';
import { LauncherWindow } from './LauncherWindow';
import { LockScreen, OtherApp } from './placeholders';
import { Shade } from './Shade';
import { NavigationBar, StatusBar } from './systemBars';
import { isTextField, useKeyboard } from './useKeyboard';

const HEIGHT_DP = 780;
const MARGIN_PX = 48;
const SMALLEST_SCALE = 0.5;

/** On Android a tap takes the focus only if it lands on another text field. */
function keepFocus(event: MouseEvent): void {
  if (!isTextField(event.target)) event.preventDefault();
}

export function Frame(): ReactElement {
  const { phone } = useSimulator();
  const front = useReading((inspect) => inspect.front());
  const shadeOpen = useReading((inspect) => inspect.raw().screen.shadeOpen);
  const screen = useRef<HTMLDivElement>(null);
  const keyboard = useKeyboard(screen);
  const showsKeyboard = keyboard.isUp && front === 'launcher';
  const fit = (useWindowDimensions().height - MARGIN_PX) / HEIGHT_DP;
  const scale = { '--scale': Math.max(SMALLEST_SCALE, Math.min(1, fit)) } as CSSProperties;

  return (
    <main className="frame" style={scale} aria-label="Simulated phone">
      <div className="frame-screen" ref={screen} onMouseDownCapture={keepFocus} data-testid="phone">
        <StatusBar />
        <div className="frame-windows">
          <div className="frame-app" inert={shadeOpen}>
            <LauncherWindow hidden={front !== 'launcher'} />
            {front === null && <LockScreen />}
            {front !== null && front !== 'launcher' && <OtherApp />}
          </div>
          {showsKeyboard && <Keyboard />}
          {shadeOpen && <Shade />}
        </div>
        <NavigationBar
          onBack={() => void phone.back()}
          onHome={() => void phone.home()}
          onPutAway={showsKeyboard ? keyboard.putAway : null}
        />
      </div>
    </main>
  );
}
