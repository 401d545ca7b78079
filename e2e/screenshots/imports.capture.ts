import { captureScreen, expect, VARIED_HOLDINGS } from '../support';
import { chooseFile } from '../support/choose-file';

const FILE_TEXT = `Symbol,Quantity,Average Cost,Market Value
VOO,30,$512.30,
MSFT,10,,
000660,"1,200","185,500",
Cash,,,"$1,250.00"
-AAPL270319C250,1,$3.10,
TSLA,ten,$200.00,
`;

captureScreen('import', async ({ page, api, signIn, translate, capture }) => {
  await api.addHoldings(...VARIED_HOLDINGS.slice(0, 4));
  await signIn();
  await page.getByRole('button', { name: translate('Add holding', '종목 추가') }).click();
  await page.getByRole('button', { name: translate(/Import/, /가져오기/) }).click();
  await capture('import-prompt');

  await chooseFile(page, translate('Choose a CSV file', 'CSV 파일 선택'), { text: 'a,b\n1,2' });
  await expect(page.getByText(translate(/find the headings/, /찾지 못했어요/))).toBeVisible();
  await capture('import-error');

  await chooseFile(page, translate('Choose another file', '다른 파일 선택'), { text: FILE_TEXT });
  const addOption = page.getByRole('radio', { name: translate(/^Add/, /^더하기/) });
  await expect(addOption).toBeVisible();
  await capture('import-confirm');

  await addOption.click();
  await page.getByRole('checkbox').last().click();
  await capture('import-removal');
});

captureScreen('day change', async ({ page, api, signIn, translate, capture }) => {
  await api.addHoldings(...VARIED_HOLDINGS);
  await signIn();
  await page.getByRole('button', { name: /[$₩].*\(.*%\)/ }).click();
  await expect(
    page.getByText(translate('Exchange rate', '환율 효과'), { exact: true }),
  ).toBeVisible();
  await capture('day-change');
});
