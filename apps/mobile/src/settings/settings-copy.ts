const en = {
  title: 'Settings',
  language: {
    title: 'Language',
    system: 'System',
    note: 'New briefs, notes and reviews are written in this language too.',
  },
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  gainColor: {
    title: 'Gain and loss colors',
    green: 'Green up',
    greenCaption: 'Gains in green, losses in red, as in the US',
    red: 'Red up',
    redCaption: 'Gains in red, losses in blue, as in Korea',
    preview: 'Preview',
  },
  notifications: {
    title: 'Brief notifications',
    permissionOff: 'Notifications are off for this app.',
    turnOn: 'Turn on',
    note: 'Seoul briefs come while you hold Korean stocks. From 10\u00A0PM to 7\u00A0AM, notifications wait until morning.',
    loadFailed: 'We couldn’t load your notification settings.',
  },
  account: {
    title: 'Account',
    export: 'Export holdings as CSV',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage:
      'Your holdings and briefs stay in your account. Saved values and downloaded audio are removed from this phone.',
  },
  about: { title: 'About', version: 'Version' },
  privacy: {
    title: 'Privacy and advice',
    advice: {
      title: 'Not investment advice',
      body: 'Portfolio Brief explains what you hold and what moved. It never tells you to buy or sell. Prices can be delayed and written text can be wrong, so check with your brokerage before you act.',
    },
    tracking: {
      title: 'No ads, no tracking',
      body: 'The app has no ads, no trackers and no analytics.',
    },
    storage: {
      title: 'What we keep',
      body: 'Your email address, settings, time zone, holdings, brokerage connections, briefs and their audio, reviews and questions. Your phone keeps a copy for offline use until you sign out.',
    },
    model: {
      title: 'What reaches the language model',
      body: 'When a language model writes your text, it receives the names of your holdings, figures such as their amounts, prices and changes, and related headlines. In Ask, it also receives your question and the last three exchanges. It never receives your email address or account ID.',
    },
    speech: {
      title: 'What reaches the speech service',
      body: 'To read a brief aloud, the speech service receives that brief’s text, including its amounts, and nothing else about you.',
    },
    market: {
      title: 'Prices and news',
      body: 'Our server asks for prices and headlines by symbol or company name. Those services don’t learn who holds what, or how much. Opening a headline takes you to its publisher’s site.',
    },
    brokerage: {
      title: 'Brokerages are read-only',
      body: 'You sign in on your brokerage’s own page, so we never see your password. We can’t trade or move money, and disconnecting gives up our access.',
    },
    deletion: {
      title: 'You can leave at any time',
      body: 'Export your holdings or delete your account in Settings. Deleting removes everything listed here from our server.',
    },
  },
  deletion: {
    title: 'Delete account',
    heading: 'This can’t be undone',
    introduction: 'Deleting your account removes:',
    holdings: 'Your holdings and brokerage connections',
    briefs: 'Your briefs and their audio',
    reviews: 'Your reviews and questions',
    signIn: 'Your sign-in',
    exportFirst: 'Export my holdings first',
    fieldLabel: 'Type {{word}} to confirm',
    deleted: 'Your account was deleted.',
  },
};

const ko: typeof en = {
  title: '설정',
  language: {
    title: '언어',
    system: '시스템 설정',
    note: '새 브리핑과 종목 노트, 리뷰도 이 언어로 작성해요.',
  },
  appearance: { title: '화면 모드', system: '시스템 설정', light: '라이트', dark: '다크' },
  gainColor: {
    title: '등락 색상',
    green: '상승 초록',
    greenCaption: '미국처럼 상승은 초록, 하락은 빨강',
    red: '상승 빨강',
    redCaption: '국내처럼 상승은 빨강, 하락은 파랑',
    preview: '미리 보기',
  },
  notifications: {
    title: '브리핑 알림',
    permissionOff: '이 앱의 알림이 꺼져 있어요.',
    turnOn: '켜기',
    note: '서울 브리핑은 국내 주식을 보유할 때 보내드려요. 밤 10시부터 아침 7시 사이의 알림은 아침에 도착해요.',
    loadFailed: '알림 설정을 불러오지 못했어요.',
  },
  account: {
    title: '계정',
    export: '보유 종목 CSV로 내보내기',
    signOut: '로그아웃',
    signOutTitle: '로그아웃할까요?',
    signOutMessage:
      '보유 종목과 브리핑은 계정에 그대로 남아요. 이 휴대폰에 저장된 값과 내려받은 오디오는 지워져요.',
  },
  about: { title: '앱 정보', version: '버전' },
  privacy: {
    title: '개인정보 및 투자 유의사항',
    advice: {
      title: '투자 조언이 아니에요',
      body: 'Portfolio Brief는 보유 종목과 그 움직임을 설명할 뿐, 매수나 매도를 권하지 않아요. 시세가 지연되거나 내용이 틀릴 수 있으니 투자 결정 전에 증권사에서 확인해 주세요.',
    },
    tracking: {
      title: '광고도 추적도 없어요',
      body: '앱에는 광고, 추적 도구, 이용 분석 도구가 없어요.',
    },
    storage: {
      title: '보관하는 정보',
      body: '이메일 주소, 설정, 시간대, 보유 종목, 증권사 연결, 브리핑과 오디오, 리뷰, 질문을 보관해요. 오프라인에서도 볼 수 있도록 로그아웃할 때까지 휴대폰에도 저장해요.',
    },
    model: {
      title: '언어 모델에 전달되는 정보',
      body: '언어 모델이 글을 쓸 때는 보유 종목의 이름, 금액·가격·등락 같은 수치, 관련 뉴스 제목을 전달해요. 질문할 때는 질문 내용과 직전 대화 세 건도 함께 전달해요. 이메일 주소와 계정 ID는 전달하지 않아요.',
    },
    speech: {
      title: '음성 서비스에 전달되는 정보',
      body: '브리핑을 읽어 드리기 위해 금액이 포함된 브리핑 본문을 전달해요. 그 밖의 정보는 전달하지 않아요.',
    },
    market: {
      title: '시세와 뉴스',
      body: '시세와 뉴스는 서버가 종목 코드나 회사 이름으로 조회해요. 누가 얼마나 보유했는지는 알리지 않아요. 뉴스 제목을 누르면 언론사 사이트로 이동해요.',
    },
    brokerage: {
      title: '증권사 연결은 조회 전용이에요',
      body: '증권사 화면에서 직접 로그인하므로 비밀번호를 알 수 없어요. 매매나 이체는 할 수 없고, 연결을 해제하면 조회 권한도 반납해요.',
    },
    deletion: {
      title: '언제든 탈퇴할 수 있어요',
      body: '설정에서 보유 종목을 내보내거나 계정을 삭제할 수 있어요. 삭제하면 위의 정보가 서버에서 모두 지워져요.',
    },
  },
  deletion: {
    title: '계정 삭제',
    heading: '삭제하면 되돌릴 수 없어요',
    introduction: '계정과 함께 아래 정보가 삭제돼요.',
    holdings: '보유 종목과 증권사 연결',
    briefs: '브리핑과 오디오',
    reviews: '리뷰와 질문',
    signIn: '로그인 정보',
    exportFirst: '보유 종목 먼저 내보내기',
    fieldLabel: '계속하려면 {{word}}를 입력해 주세요',
    deleted: '계정을 삭제했어요.',
  },
};

export const settingsCopy = { en, ko };
