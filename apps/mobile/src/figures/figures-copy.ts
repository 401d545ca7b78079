const en = {
  datedFigure: '{{value}} ({{date}})',
  hiddenAmount: 'hidden amount',
  showFigure: 'About {{label}}',
  openSource: 'Open {{title}}',
  date: 'Date',
  period: 'Period',
  measuredAt: 'Measured',
  market: 'Market',
  localTimeNote: 'The measured time is in your time zone.',
  marketTimeNote: 'The date is the market’s own. The measured time is in your time zone.',
  linkFailed: 'We couldn’t open that link.',
};

const ko: typeof en = {
  datedFigure: '{{value}} ({{date}})',
  hiddenAmount: '숨긴 금액',
  showFigure: '{{label}} 자세히 보기',
  openSource: '{{title}} 열기',
  date: '기준일',
  period: '기간',
  measuredAt: '기준 시각',
  market: '시장',
  localTimeNote: '기준 시각은 내 시간대로 표시해요.',
  marketTimeNote: '날짜는 해당 시장 기준이고, 시각은 내 시간대로 표시해요.',
  linkFailed: '링크를 열지 못했어요.',
};

export const figuresCopy = { en, ko };
