import {
  SAMPLE_PICTURES,
  type SamplePictureName,
} from '../../../dev/pictures/samplePictures';
import {joinSelectedLines} from '../../../src/screens/PictureSelect/domain/joinLines';
import {sortInReadingOrder} from '../../../src/screens/PictureSelect/domain/readingOrder';

test.each<[SamplePictureName, string[]]>([
  ['twoLines', ['今天天气很好', '我们去公园散步']],
  [
    'menu',
    [
      '老街面馆',
      '红烧牛肉面 28元',
      '番茄鸡蛋面 18元',
      '酸辣粉 15元',
      '凉拌黄瓜 10元',
      '本店谢绝自带酒水',
    ],
  ],
  [
    'chat',
    [
      '小林',
      '14:32',
      '周末你有空吗？',
      '有空，怎么了？',
      '学校附近新开了一家图书馆，听说环境特别安静，要不要一起去看看？',
      '好啊，几点见面？',
      '上午十点，地铁站门口',
      '不见不散',
    ],
  ],
  [
    'vertical',
    [
      '故鄉的小河',
      '外婆家門前有一條小河，河邊種滿了柳樹。每到夏天，我們總是最喜歡坐在石橋上，聽她慢慢說從前的故事，直到月亮升起。',
      '多年以後我回到故鄉，河水依然清澈，只是橋上安靜了許多。',
    ],
  ],
  ['noText', []],
])('reads the %s picture as its paragraphs', (name, expected) => {
  const lines = sortInReadingOrder([...SAMPLE_PICTURES[name].lines].reverse());

  expect(joinSelectedLines(lines, new Set(lines.keys()))).toBe(
    expected.join('\n'),
  );
});
