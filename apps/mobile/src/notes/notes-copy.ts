const en = {
  title: 'What moved it',
  quotedAt: 'Price as of {{time}}',
  retry: 'Retry loading the note',
  unavailable: 'A note will appear here once this holding has a price.',
};

const ko: typeof en = {
  title: '움직임과 소식',
  quotedAt: '{{time}} 시세 기준',
  retry: '설명 불러오기 다시 시도',
  unavailable: '시세가 들어오면 여기에 설명해 드릴게요.',
};

export const notesCopy = { en, ko };
