import type {Random} from './random';

const splitList = (text: string): string[] => text.split(/,\s+/);

const ENGLISH_WORDS = {
  givenNames: splitList(`Meena, Selvi, Raja, Kannan, Fathima, Latha, Saravanan,
    Devi, Ganesh, Mani, Pandi, Alagar, Muthu, Kavitha, Revathi, Senthil, Abdul,
    Mary, Antony, Jeyanthi, Balu, Chitra, Karuppiah, Vasanthi, Rahim, Sundar,
    Malar, Ramesh, Amudha, Palani, Gomathi, Joseph, Nagaraj, Shanthi, Velu`),
  initials: splitList('A, C, G, K, M, N, P, R, S, T, V'),
  trades: splitList(`Stores, Flowers, Tea Stall, Cycles, Tailors, Fancy, Mess,
    Idli Shop, Auto Works, Saloon, Mobiles, Bakery, Fruits, Vegetables, Textiles,
    Jigarthanda, Flour Mill, Electricals, Xerox, Footwear, Medicals, Hardwares`),
  longSuffixes:
    splitList(`& Sons Wholesale Plantain Leaf and Vegetable Merchants,
    Meenakshi Sundareswarar Brass and Eversilver Vessels Mart`),
};

const TAMIL_WORDS = {
  givenNames: splitList(`மீனாட்சி, செல்வி, முத்துலட்சுமி, பாண்டியன், அழகர், கண்ணன்,
    மாரியம்மாள், சரவணன், கவிதா, தமிழரசி, பழனிச்சாமி, ஆயிஷா, வேலு, அன்னம், சுந்தரி,
    கருப்பசாமி, ராஜேஸ்வரி, இளங்கோ, பேச்சியம்மாள், அந்தோணி, வள்ளி, செந்தில், காதர்`),
  initials: splitList('அ, க, சு, ப, மா, மு, ரா, வே'),
  trades: splitList(`மளிகை, பூக்கடை, டீக்கடை, தையலகம், உணவகம், பழக்கடை,
    காய்கறிக் கடை, இட்லிக் கடை, பால் பண்ணை, பாத்திரக் கடை, ஜவுளி, அரிசி மண்டி`),
  longSuffixes: splitList(`அன் சன்ஸ் நாட்டு மருந்து மற்றும் பூஜைப் பொருட்கள் கடை,
    மதுரை மல்லிகைப் பூ மொத்த மற்றும் சில்லறை வியாபாரம்`),
};

/** Returns the name of a person or a shop, in Tamil or English. A few are long, to test layouts. */
export function generateCustomerName(random: Random): string {
  const words = random.getBoolean(0.35) ? TAMIL_WORDS : ENGLISH_WORDS;
  const shortSuffixes = random.getBoolean(0.6) ? words.trades : words.initials;
  const suffixes = random.getBoolean(0.025)
    ? words.longSuffixes
    : shortSuffixes;
  return `${random.pickItem(words.givenNames)} ${random.pickItem(suffixes)}`;
}
