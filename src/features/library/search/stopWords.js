import {soundOf} from './japaneseSound.js';

// Folded words that help to rank a phrase, but do not find one beside a word
// that says more: "where is the zoo" is not a search for "where".
const LISTS = {
  tr: `a acaba ama ben beni benim bana bir biraz bu bunu cok da de e en icin ile
    istiyorum lazim lutfen mi misin misiniz miyim mu musun musunuz nasil ne
    nerede nerde o sen siz ve var ya ye yi yok`,
  en: `a am an and any are at be can could d did do does for from get has have
    how i im in is it its like ll m may me my need not of on or please re s some
    that the there this to ve want was we what when where which will with would
    you your`,
  es: `a al como con cual cuando de del donde el en es esta estan este esto estoy
    favor hay la las le lo los me mi mis necesito no para por puede puedo que
    queda quiero quisiera se soy su te tengo tiene tu un una unos y yo`,
  de: `am an auf bin bitte brauche das dem den der des die du ein eine einem einen
    einer es fur gibt habe haben ich im in ist kann kein keine konnen mein meine
    meinen mich mir mit mochte nach nicht s sie sind und von wann was wie will wir
    wo zu zum zur`,
  fr: `a ai au aux avec avez besoin c ce cette comment d de des du en est et il j
    jai je l la le les m ma me mes mon n ne ou pas peux plait pour puis qu quand
    que quel quelle s suis sur t tu un une veux voudrais vous y`,
  it: `a ai al all alla bisogno c che ci come con d da dei del dell della di dov
    dove e favore gli ha ho i il in io l la le lo mi mia mio non per posso puo
    qual quando si sono un una uno voglio vorrei`,
  pt: `a ao as com como da das de do dos e em esta estou eu favor fica me meu minha
    na nao no o onde os para pode por posso pra preciso qual quando que queria
    quero se sou tem tenho um uma voce`,
  ja: `wa ha ga o ni e he de to mo no ka ne yo na go te ta da desu masu masen
    mashita deshita shita shite shitai suru shimasu tai nai arimasu aru imasu iru
    doko kudasai onegai onegaishimasu hoshii kore sore kono watashi kara made`,
};

const STOP_WORDS = Object.fromEntries(
  Object.entries(LISTS).map(([lang, list]) => {
    const words = list.split(/\s+/);
    return [lang, new Set(lang === 'ja' ? words.map(soundOf) : words)];
  }),
);

export const isStopWord = (word, lang) => STOP_WORDS[lang].has(word);
