import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraPreviewProps } from '../../src/services/device/DeviceServices';

const WIDTH = 900;
const HEIGHT = 1200;
const BOLT_HOLE_COUNT = 6;

/** Draws a steel flange on a workbench. */
function drawScene(context: CanvasRenderingContext2D): void {
  function fillCircle(x: number, y: number, radius: number, color: string): void {
    context.fillStyle = color;
    context.beginPath();
    context.arc(WIDTH / 2 + x, HEIGHT / 2 + y, radius, 0, 2 * Math.PI);
    context.fill();
  }

  const benchColor = '#3F4A56';
  context.fillStyle = benchColor;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  fillCircle(0, 0, 290, '#B9C1CA');
  fillCircle(0, 0, 150, '#DDE2E7');
  fillCircle(0, 0, 90, benchColor);
  for (let index = 0; index < BOLT_HOLE_COUNT; index++) {
    const angle = (2 * Math.PI * index) / BOLT_HOLE_COUNT;
    fillCircle(220 * Math.cos(angle), 220 * Math.sin(angle), 28, benchColor);
  }
}

export function BrowserCameraPreview({ ref, onReady, style }: CameraPreviewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const notifyReady = useEffectEvent(onReady);

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (context) drawScene(context);
    notifyReady();
  }, []);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({ uri: canvasRef.current?.toDataURL('image/jpeg') ?? '', name: 'photo.jpg' }),
  }));

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        width={WIDTH}
        height={HEIGHT}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      />
    </View>
  );
}
