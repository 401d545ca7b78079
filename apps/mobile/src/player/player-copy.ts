const en = {
  play: 'Play',
  pause: 'Pause',
  skipBack: 'Skip back {{seconds}} seconds',
  skipForward: 'Skip forward {{seconds}} seconds',
  speed: 'Playback speed {{rate}}×',
  position: 'Playback position',
  positionValue: '{{position}} of {{duration}}',
  download: 'Download audio',
  downloading: 'Downloading audio',
  downloaded: 'Audio downloaded',
  closePlayer: 'Close player',
  openBrief: 'Now playing: {{title}}',
  playbackFailed: 'We couldn’t play this brief. Check your connection and try again.',
  downloadFailed: 'We couldn’t download the audio. Check your connection and try again.',
};

const ko: typeof en = {
  play: '재생',
  pause: '일시정지',
  skipBack: '{{seconds}}초 뒤로',
  skipForward: '{{seconds}}초 앞으로',
  speed: '재생 속도 {{rate}}배',
  position: '재생 위치',
  positionValue: '{{duration}} 중 {{position}}',
  download: '오디오 저장',
  downloading: '오디오 저장 중',
  downloaded: '오디오 저장됨',
  closePlayer: '플레이어 닫기',
  openBrief: '재생 중: {{title}}',
  playbackFailed: '브리핑을 재생하지 못했어요. 연결을 확인하고 다시 시도해 주세요.',
  downloadFailed: '오디오를 저장하지 못했어요. 연결을 확인하고 다시 시도해 주세요.',
};

export const playerCopy = { en, ko };
