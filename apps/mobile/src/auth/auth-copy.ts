const en = {
  headline: 'Know what moved,\nand why.',
  benefits: {
    listen: { title: 'Briefs you can listen to', message: 'Timed to New York and Seoul.' },
    dates: {
      title: 'Every number has its date',
      message: 'Friday’s move is never called “today”.',
    },
    privacy: { title: 'Read-only and private', message: 'No trading, no ads, no tracking.' },
  },
  signIn: 'Sign in',
  hint: 'We’ll email you a code. No password needed.',
  failure: 'We couldn’t sign you in. Please try again.',
};

const ko: typeof en = {
  headline: '무엇이, 왜\n움직였는지 알려드려요.',
  benefits: {
    listen: { title: '귀로 듣는 브리핑', message: '뉴욕과 서울의 장 시간에 맞춰 도착해요.' },
    dates: {
      title: '모든 숫자에 날짜를',
      message: '금요일의 등락을 ‘오늘’이라고 하지 않아요.',
    },
    privacy: { title: '조회만, 안전하게', message: '매매도, 광고도, 추적도 없어요.' },
  },
  signIn: '로그인',
  hint: '비밀번호 없이 이메일 인증 코드로 로그인해요.',
  failure: '로그인하지 못했어요. 다시 시도해 주세요.',
};

export const authCopy = { en, ko };
