const en = {
  title: 'Portfolio',
  totalValue: 'Total value',
  totalValueAsOf: 'Total value · As of {{time}}',
  pastValue: 'Value at past prices',
  incomplete: 'Some prices are missing, so this total leaves those holdings out.',
  chartCaption: 'Current holdings, past month',
  chartSummary: 'Your current holdings over the past month: from {{first}} to {{last}}.',
  addHolding: 'Add holding',
  hideAmounts: 'Hide amounts',
  showAmounts: 'Show amounts',
  breakdown: {
    title: 'Day change',
    hint: 'Shows the change by market',
    markets: {
      US: 'US stocks & ETFs',
      KOSPI: 'KOSPI',
      KOSDAQ: 'KOSDAQ',
      CRYPTO: 'Crypto',
      CASH: 'Cash',
    },
    currencyEffect: 'Exchange rate',
    rateChange: '{{date}} · USD/KRW {{previous}} to {{current}}',
    total: 'Total',
    explanation: {
      USD: 'Each market shows its price moves. The exchange rate line is how much USD/KRW changed the dollar value of what you hold in won.',
      KRW: 'Each market shows its price moves. The exchange rate line is how much USD/KRW changed the won value of what you hold in dollars.',
    },
  },
  empty: {
    title: 'Start with one holding',
    message: 'Your first brief will be ready moments after you add it.',
    add: 'Add your first holding',
    connect: 'Connect a brokerage',
    import: 'Import a CSV file',
  },
  sample: {
    title: 'Sample portfolio',
    message: 'Sign in to see yours',
    signIn: 'Sign in',
  },
};

const ko: typeof en = {
  title: '내 자산',
  totalValue: '총 자산',
  totalValueAsOf: '총 자산 · {{time}} 기준',
  pastValue: '과거 시세로 계산한 금액',
  incomplete: '시세가 없는 종목은 총 자산에서 빠져 있어요.',
  chartCaption: '현재 보유 종목 기준 최근 1개월',
  chartSummary: '현재 보유 종목의 최근 1개월 가치: {{first}}에서 {{last}}까지.',
  addHolding: '종목 추가',
  hideAmounts: '금액 숨기기',
  showAmounts: '금액 보기',
  breakdown: {
    title: '일간 변동',
    hint: '시장별 변동을 보여줘요',
    markets: {
      US: '미국 주식·ETF',
      KOSPI: '코스피',
      KOSDAQ: '코스닥',
      CRYPTO: '가상자산',
      CASH: '현금',
    },
    currencyEffect: '환율 효과',
    rateChange: '{{date}} · {{previous}}원에서 {{current}}원',
    total: '합계',
    explanation: {
      USD: '시장별 금액은 가격 변동분이에요. 환율 효과는 환율이 움직여 원화 자산의 달러 가치가 달라진 금액이에요.',
      KRW: '시장별 금액은 가격 변동분이에요. 환율 효과는 환율이 움직여 달러 자산의 원화 가치가 달라진 금액이에요.',
    },
  },
  empty: {
    title: '한 종목부터 시작해 보세요',
    message: '종목을 추가하면 첫 브리핑이 곧바로 준비돼요.',
    add: '첫 종목 추가하기',
    connect: '증권사 연결하기',
    import: 'CSV 파일 가져오기',
  },
  sample: {
    title: '샘플 포트폴리오',
    message: '로그인하고 내 자산 보기',
    signIn: '로그인',
  },
};

export const portfolioCopy = { en, ko };
