import type { ReactElement } from 'react';

/** A phone's status bar and home indicator. `app.css` sets the matching safe-area insets. */
export function SystemBars(): ReactElement {
  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <span>9:41</span>
        <svg width="54" height="13" viewBox="0 0 54 13" fill="currentColor">
          {[4, 6.5, 9, 12].map((height, index) => (
            <rect key={height} x={index * 5} y={12.5 - height} width="3.2" height={height} rx="1" />
          ))}
          <rect
            x="27.5"
            y="0.5"
            width="23"
            height="12"
            rx="3.5"
            fill="none"
            stroke="currentColor"
          />
          <rect x="29.5" y="2.5" width="19" height="8" rx="2" />
          <rect x="52" y="4.5" width="1.5" height="4" rx="0.75" />
        </svg>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
