import { palette } from "./palette";

const WCAG_AA_CONTRAST = 4.5;
const TONES = ["neutral", "info", "success", "progress", "warning", "danger"];

const TEXT_PAIRS = [
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ...["text", "textMuted", "placeholder", ...TONES].map((color) => [color, "card"]),
  ...["page", "mutedFill"].map((fill) => ["textMuted", fill]),
  ...["primary", "dangerFill", "badgeFill"].map((fill) => ["onPrimary", fill]),
];

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(["light", "dark"])("each text pair of the %s palette meets WCAG AA", (appearance) => {
  const colors = palette[appearance];
  const failingPairs = TEXT_PAIRS.filter(
    ([text, fill]) => computeContrast(colors[text], colors[fill]) < WCAG_AA_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});
