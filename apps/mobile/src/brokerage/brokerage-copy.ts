const en = {
  connectTitle: 'Connect a brokerage',
  reconnectTitle: 'Reconnect',
  confirmTitle: 'Confirm positions',
  readOnly: 'Read-only. We can’t trade or move money.',
  opening: 'Opening the secure sign-in…',
  reading: 'Reading your positions…',
  tryAgain: 'Try again',
  importFile: 'Import a CSV file instead',
  connected: '{{institution}} is connected.',
  stopped: {
    cancelled: {
      title: 'Connection cancelled',
      message: 'Nothing in your portfolio has changed.',
    },
    denied: {
      title: 'Access wasn’t allowed',
      message: 'We need your permission to read your positions. Nothing was shared.',
    },
    portalFailed: {
      title: 'The brokerage’s page didn’t load',
      message: 'It may be down for a moment. Nothing in your portfolio has changed.',
    },
    providerFailed: {
      title: 'We couldn’t read your positions',
      message: 'Your brokerage didn’t answer. Nothing in your portfolio has changed.',
    },
    expired: {
      title: 'That sign-in has expired',
      message: 'For your security it only works for a short time. Please start again.',
    },
    alreadyConnected: {
      title: 'Already connected',
      message: 'That account is in your portfolio already, and we won’t count it twice.',
    },
    limitReached: {
      title: 'You have {{limit}} connections',
      message: 'That’s the limit. Disconnect one in Settings to add another.',
    },
    notConfigured: {
      title: 'Connecting isn’t available',
      message: 'This service isn’t linked to any brokerage. You can still add holdings yourself.',
    },
  },
  holdingLimit: 'That would take you past {{limit}} holdings. Remove some and try again.',
  sectionTitle: 'Connected brokerages',
  loadFailed: 'We couldn’t load your connections.',
  lastSynced: 'Last synced {{time}}',
  syncedFrom: 'Synced from {{institution}}',
  stale: 'stale',
  staleNotice: '{{institution}} hasn’t synced since {{date}}.',
  reconnect: 'Reconnect',
  reconnectLabel: 'Reconnect {{institution}}',
  disconnect: 'Disconnect',
  disconnectLabel: 'Disconnect {{institution}}',
  disconnectTitle: 'Disconnect {{institution}}?',
  disconnectMessage:
    'Its positions leave your portfolio, and we give up our access. Nothing changes at your brokerage.',
  disconnected: '{{institution}} was disconnected.',
  notIncluded_one: '{{count}} position not included',
  notIncluded_other: '{{count}} positions not included',
  notIncludedAction: 'See why',
  notIncludedMessage: 'Your total and your briefs leave these out.',
};

const ko: typeof en = {
  connectTitle: '증권사 연결',
  reconnectTitle: '다시 연결',
  confirmTitle: '가져올 종목 확인',
  readOnly: '조회만 해요. 매매나 이체는 할 수 없어요.',
  opening: '보안 로그인 화면을 여는 중…',
  reading: '보유 종목을 불러오는 중…',
  tryAgain: '다시 시도',
  importFile: 'CSV 파일로 가져오기',
  connected: '{{institution}} 계좌를 연결했어요.',
  stopped: {
    cancelled: {
      title: '연결을 취소했어요',
      message: '포트폴리오는 그대로예요.',
    },
    denied: {
      title: '조회에 동의하지 않았어요',
      message: '보유 종목을 불러오려면 동의가 필요해요. 공유된 정보는 없어요.',
    },
    portalFailed: {
      title: '증권사 화면을 열지 못했어요',
      message: '잠시 점검 중일 수 있어요. 포트폴리오는 그대로예요.',
    },
    providerFailed: {
      title: '보유 종목을 불러오지 못했어요',
      message: '증권사가 응답하지 않았어요. 포트폴리오는 그대로예요.',
    },
    expired: {
      title: '로그인 시간이 지났어요',
      message: '보안을 위해 잠시 동안만 유효해요. 처음부터 다시 진행해 주세요.',
    },
    alreadyConnected: {
      title: '이미 연결된 계좌예요',
      message: '포트폴리오에 들어 있는 계좌라서 두 번 합산하지 않아요.',
    },
    limitReached: {
      title: '연결은 {{limit}}개까지 할 수 있어요',
      message: '새로 연결하려면 설정에서 기존 연결을 해제해 주세요.',
    },
    notConfigured: {
      title: '증권사 연결을 지원하지 않아요',
      message: '연동된 증권사가 없어요. 보유 종목은 직접 추가할 수 있어요.',
    },
  },
  holdingLimit: '보유 종목은 {{limit}}개까지 담을 수 있어요. 일부를 삭제하고 다시 시도해 주세요.',
  sectionTitle: '연결된 증권사',
  loadFailed: '연결 정보를 불러오지 못했어요.',
  lastSynced: '{{time}} 동기화',
  syncedFrom: '{{institution}} 연동 종목',
  stale: '연결 끊김',
  staleNotice: '{{institution}} 계좌가 {{date}} 이후 동기화되지 않았어요.',
  reconnect: '다시 연결',
  reconnectLabel: '{{institution}} 다시 연결',
  disconnect: '연결 해제',
  disconnectLabel: '{{institution}} 연결 해제',
  disconnectTitle: '{{institution}} 연결을 해제할까요?',
  disconnectMessage:
    '이 계좌의 종목을 포트폴리오에서 빼고 조회 권한을 반납해요. 증권사 계좌에는 영향이 없어요.',
  disconnected: '{{institution}} 연결을 해제했어요.',
  notIncluded_one: '합산하지 않은 종목 {{count}}개',
  notIncluded_other: '합산하지 않은 종목 {{count}}개',
  notIncludedAction: '이유 보기',
  notIncludedMessage: '총 자산과 브리핑에는 포함되지 않아요.',
};

export const brokerageCopy = { en, ko };
