const en = {
  title: 'Briefs',
  brief: 'Brief',
  next: 'Next: {{type}}, {{weekday}} {{time}}',
  dataAsOf: 'Data as of {{date}}',
  minutes: '{{minutes}} min',
  listenMinutes: '{{minutes}} min listen',
  downloaded: 'Downloaded',
  tapToRead: 'Tap to read',
  contributions: 'What moved your total',
  sampleContributions: 'What moved the total',
  sources: 'Sources',
  seeAll: 'See all briefs',
  loadEarlier: 'Load earlier briefs',
  audio: {
    pending: 'Preparing audio…',
    unavailable: 'Audio isn’t available for this brief.',
    offline: 'You’re offline, and this audio isn’t downloaded.',
  },
  writing: {
    firstTitle: 'Writing your first brief',
    title: 'Writing this brief',
    message: 'It will appear here as soon as it’s ready.',
  },
  failed: {
    title: 'We couldn’t write this brief',
    message: 'Your next one will arrive on schedule.',
  },
  skipped: {
    title: 'This brief was skipped',
    message: 'Its time passed before we could write it. Your other briefs are in the list.',
  },
  empty: {
    title: 'No briefs yet',
    message: 'Add a holding, and your first brief will be ready moments later.',
    action: 'Add a holding',
  },
};

const ko: typeof en = {
  title: '브리핑',
  brief: '브리핑',
  next: '다음: {{type}}, {{weekday}} {{time}}',
  dataAsOf: '{{date}} 기준',
  minutes: '{{minutes}}분',
  listenMinutes: '{{minutes}}분 듣기',
  downloaded: '저장됨',
  tapToRead: '눌러서 읽기',
  contributions: '내 자산 변동 요인',
  sampleContributions: '자산 변동 요인',
  sources: '출처',
  seeAll: '모든 브리핑 보기',
  loadEarlier: '지난 브리핑 더 보기',
  audio: {
    pending: '오디오를 준비하고 있어요…',
    unavailable: '이 브리핑은 오디오가 없어요.',
    offline: '오프라인에서는 저장한 오디오만 들을 수 있어요.',
  },
  writing: {
    firstTitle: '첫 브리핑을 쓰고 있어요',
    title: '브리핑을 쓰고 있어요',
    message: '준비되면 바로 여기에 보여드려요.',
  },
  failed: {
    title: '이 브리핑은 쓰지 못했어요',
    message: '다음 브리핑은 예정대로 도착해요.',
  },
  skipped: {
    title: '이 브리핑은 건너뛰었어요',
    message: '제때 준비하지 못했어요. 다른 브리핑은 목록에서 볼 수 있어요.',
  },
  empty: {
    title: '아직 브리핑이 없어요',
    message: '종목을 추가하면 잠시 뒤에 첫 브리핑이 도착해요.',
    action: '종목 추가',
  },
};

export const briefsCopy = { en, ko };
