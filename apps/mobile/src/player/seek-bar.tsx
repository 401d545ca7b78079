import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '~/ui';

import { clampPosition, formatPlaybackTime, SKIP_SECONDS, type BriefTrack } from './playback.rules';
import { useTrackPlayback, useTrackState } from './use-track-playback';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function SeekBar({ track }: { track: BriefTrack }) {
  const { t } = useTranslation('player');
  const { seekTo, skipBy } = useTrackPlayback(track);
  const playedSeconds = useTrackState(track, (state) => state.positionSeconds);
  const [width, setWidth] = useState(1);
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null);

  const { durationSeconds } = track;
  const positionSeconds = clampPosition(draggedSeconds ?? playedSeconds, durationSeconds);
  const getSecondsAt = (offsetX: number) => (offsetX / width) * durationSeconds;

  // A tap never activates the gesture, so the seek happens in `onFinalize`, not `onEnd`.
  const seekGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x }) => setDraggedSeconds(getSecondsAt(x)))
    .onUpdate(({ x }) => setDraggedSeconds(getSecondsAt(x)))
    .onFinalize(({ x }) => {
      seekTo(getSecondsAt(x));
      setDraggedSeconds(null);
    });

  return (
    <GestureDetector gesture={seekGesture}>
      <View
        accessible
        role="slider"
        aria-label={t('position')}
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationSeconds)}
        aria-valuenow={Math.floor(positionSeconds)}
        aria-valuetext={t('positionValue', {
          position: formatPlaybackTime(positionSeconds),
          duration: formatPlaybackTime(durationSeconds),
        })}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          skipBy(nativeEvent.actionName === 'increment' ? SKIP_SECONDS : -SKIP_SECONDS)
        }
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        className="min-h-11 justify-end gap-2"
      >
        <View className="h-1 rounded-full bg-fill">
          <View
            className="h-1 justify-center rounded-full bg-accent"
            style={{ width: `${(positionSeconds / durationSeconds) * 100}%` }}
          >
            <View className="absolute -right-1.5 h-3 w-3 rounded-full bg-accent" />
          </View>
        </View>
        <View className="flex-row justify-between">
          <Text variant="caption" tone="secondary" isNumeric>
            {formatPlaybackTime(positionSeconds)}
          </Text>
          <Text variant="caption" tone="secondary" isNumeric>
            −{formatPlaybackTime(Math.floor(durationSeconds) - Math.floor(positionSeconds))}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}
