import {useEffect, useState} from 'react';
import {Marker} from 'react-map-gl/maplibre';
import type {Coordinate} from '@/shared/lib/geo';
import {FIX_INTERVAL_MS, useDrive} from '../services/drive';

const MARKER_STYLE = {zIndex: 1000, pointerEvents: 'none'} as const;

/** Moves linearly to each new fix, in step with a following camera. */
export function PositionDot() {
  const fix = useDrive(state => state.fix);
  const [position, setPosition] = useState<Coordinate>(fix);

  useEffect(() => {
    let frameId = 0;
    const unsubscribe = useDrive.subscribe(({fix: to}, {fix: from}) => {
      const startTime = performance.now();
      cancelAnimationFrame(frameId);
      function drawFrame() {
        const elapsedMs = performance.now() - startTime;
        const progress = Math.min(elapsedMs / FIX_INTERVAL_MS, 1);
        setPosition({
          lat: from.lat + (to.lat - from.lat) * progress,
          lng: from.lng + (to.lng - from.lng) * progress,
        });
        if (progress < 1 && to.speedMetersPerSecond > 0) {
          frameId = requestAnimationFrame(drawFrame);
        }
      }
      drawFrame();
    });
    return () => {
      unsubscribe();
      cancelAnimationFrame(frameId);
    };
  }, []);

  return (
    <Marker
      latitude={position.lat}
      longitude={position.lng}
      rotation={fix.headingDegrees ?? 0}
      rotationAlignment="map"
      subpixelPositioning
      style={MARKER_STYLE}>
      <svg role="img" aria-label="Your position" width={52} height={52}>
        <circle cx={26} cy={26} r={26} fill="#1A73E8" opacity={0.2} />
        <circle cx={26} cy={26} r={14} fill="#FFFFFF" />
        <circle cx={26} cy={26} r={11.5} fill="#1A73E8" />
        <path d="M26 19l5.5 12.5-5.5-3-5.5 3z" fill="#FFFFFF" />
      </svg>
    </Marker>
  );
}
