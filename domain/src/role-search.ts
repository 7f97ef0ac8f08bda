import { ROLE_NAMES } from './role-names';
import { CATEGORIES, type Category } from './roles';
import { searchKey } from './text';

/** What else people call each role: English, Hindi, and Hindi in Latin letters. */
const OTHER_NAMES: Record<Category, string> = {
  helper: 'assistant,kitchen helper,sahayak,madadgar,सहायक,मददगार',
  delivery: 'delivery boy,rider,courier,डिलिवरी,कूरियर',
  driver: 'chauffeur,driving,chalak,चालक,ड्राईवर',
  cleaning:
    'maid,housemaid,cleaner,housekeeping,housekeeper,sweeper,dishwasher,safai,safaiwala,bai,kaamwali,kamwali,jhadu,pocha,बाई,कामवाली,झाड़ू,पोछा,मेड',
  cooking:
    'cook,chef,rasoiya,rasoia,bawarchi,halwai,khansama,maharaj,khana banane wali,khana banane wala,खाना बनाने वाली,खाना बनाने वाला,महाराज,रसोइया,रसोईया,बावर्ची,हलवाई,कुक,शेफ़',
  security_guard: 'guard,security,watchman,gatekeeper,chowkidar,chaukidar,darban,चौकीदार,दरबान,सिक्योरिटी',
  construction:
    'mason,labour,labourer,labor,mistri,mistry,mazdoor,majdoor,beldar,मिस्त्री,मज़दूर,राजमिस्त्री,बेलदार',
  warehouse: 'loader,loading,unloading,packer,picker,godown,hamal,palledar,लोडर,हम्माल,पल्लेदार',
  factory: 'machine operator,assembler,karkhana,फ़ैक्ट्री,कारखाना',
  shop_work: 'shop,salesman,salesgirl,cashier,counter boy,dukan,dukaan,दुकान,सेल्समैन,कैशियर',
  office_work: 'office,peon,clerk,receptionist,data entry,chaprasi,चपरासी,ऑफ़िस,दफ़्तर',
  other: '',
};

// People type Hindi with or without the dot under a letter.
const keyOf = (text: string): string => searchKey(text).replace(/\u093c/g, '');

interface RoleKeys {
  category: Category;
  /** The English and the Hindi name, with a space before each word. */
  listed: string;
  names: string[];
}

function keysOf(category: Category): RoleKeys {
  const { en, hi } = ROLE_NAMES[category];
  const names = [en, hi, ...OTHER_NAMES[category].split(',')].filter(Boolean).map(keyOf);
  return { category, listed: ` ${keyOf(`${en} ${hi}`)}`, names };
}

let builtKeys: RoleKeys[] | undefined;
const allKeys = (): RoleKeys[] => (builtKeys ??= CATEGORIES.map(keysOf));

/** The skills that a search for applicants means: those with a name or a word that starts with it. */
export function skillsSearchedBy(query: string): Category[] {
  const key = keyOf(query);
  if (key === '') return [];
  return allKeys()
    .filter(({ listed, names }) => listed.includes(` ${key}`) || names.includes(key))
    .map(({ category }) => category);
}

/** The listed role that a free-text role names, such as cleaning for "house maid". */
export function listedRoleFor(typed: string): Category | undefined {
  const words = ` ${keyOf(typed).replace(/[.,/&()-]/g, ' ')} `;
  return allKeys().find(
    ({ category, names }) =>
      category !== 'other' &&
      names.some((name) => words.includes(` ${name} `) || words.includes(` ${name}s `)),
  )?.category;
}
