const en = {
  channelName: 'Briefs',
  body: 'Your brief is ready to read or play.',
};

const ko: typeof en = {
  channelName: '브리핑',
  body: '브리핑이 도착했어요. 읽거나 들어 보세요.',
};

export const notificationsCopy = { en, ko };
