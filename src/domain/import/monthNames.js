// A table rather than moment's locales, because importing one switches moment's global locale.
// No name may stand for different months in two languages.
const MONTH_NAMES_BY_LANGUAGE = {
  dutch: 'jan feb mrt apr mei jun jul aug sep okt nov dec',
  english: 'jan feb mar apr may jun jul aug sep oct nov dec',
  englishInFull:
    'january february march april may june july august september october november december',
  french: 'janv févr mars avr mai juin juil août sept oct nov déc',
  german: 'jan feb märz apr mai juni juli aug sep okt nov dez',
  italian: 'gen feb mar apr mag giu lug ago set ott nov dic',
  norwegian: 'jan feb mars apr mai juni juli aug sep okt nov des',
  polish: 'sty lut mar kwi maj cze lip sie wrz paź lis gru',
  portuguese: 'jan fev mar abr mai jun jul ago set out nov dez',
  russian: 'янв февр мар апр мая июня июля авг сент окт нояб дек',
  spanish: 'ene feb mar abr may jun jul ago sep oct nov dic',
  swedishAndDanish: 'jan feb mar apr maj jun jul aug sep okt nov dec',
  turkish: 'oca şub mar nis may haz tem ağu eyl eki kas ara',
};

const monthNumbersByName = new Map(
  Object.values(MONTH_NAMES_BY_LANGUAGE).flatMap((names) =>
    names.split(' ').map((name, index) => [name, index + 1]),
  ),
);

/** Returns 1 to 12, or NaN for an unknown `name`. */
export function getMonthNumber(name) {
  return monthNumbersByName.get(name.toLowerCase()) ?? NaN;
}
