raining:
  from: ee3841
  labels: es | regnen
  keywords: Regen, nass, Schauer, Niesel, Regenschirm, schütten
  glosses: tr/Yağmur = Regen | ja/雨 = Regen
  en: «It» verweist wie unser "es" auf nichts. Für das, was gerade geschieht, steht hier die Verlaufsform.
  tr: Der Regen selbst ist das Subjekt, und Nomen und Verb teilen den Stamm «yağ-».
  es: Das Wetterverb steht hier ganz ohne Subjekt. "Llueve" allein geht auch.
  de: Das Deutsche braucht das leere Subjekt «es», wie Englisch und Französisch. Dem Italienischen genügt das Verb.
  fr: «Il» ist hier niemand, wie unser "es". Das einfache Präsens gilt auch für das, was gerade geschieht.
  it: Ein Verb ist ein ganzer Satz. "Sta piovendo" betont, dass es gerade jetzt regnet.
  pt: Ein Subjekt gibt es nicht. In Portugal sagt man "está a chover".
  ja: Der Regen ist ein Nomen, und er fällt. «-ています» zeigt, dass es gerade geschieht.
weather-tomorrow:
  from: f0743b
  labels: wie | sein | das | Wetter | morgen
  keywords: Wettervorhersage, Wetterbericht, Aussichten, Temperatur, Prognose
  glosses: what = welches
  en: Das Präsens «'s» genügt für eine Vorhersage, denn «tomorrow» legt die Zeit fest.
  tr: «Hava» heißt "Luft" und "Wetter". Im Präsens käme diese Frage ohne "sein" aus, für die Zukunft steht «olacak».
  es: In weiten Teilen Lateinamerikas ist «clima» auch das Wetter des Tages. In Spanien fragt man "¿qué tiempo hará mañana?".
  de: Das Deutsche fragt, wie das Wetter «wird», und braucht kein zweites Verb. Französisch und Italienisch nehmen hier das Verb "machen".
  fr: Das Französische fragt, welches Wetter es "machen wird". Das t zwischen «fera» und «il» steht nur für den Klang.
  it: «Tempo» heißt "Wetter" und "Zeit". Mit «farà», es wird machen, ist hier das Wetter gemeint.
  pt: Gesprochen bildet man die Zukunft mit «vai», geht. Das einzelne Wort "estará" gehört eher in die Schriftsprache.
  ja: «の» verbindet die ersten beiden Nomen zum "Wetter von morgen". Ein Futur gibt es nicht, darum bleibt «です», wie es ist.
am-cold:
  from: b897ab
  labels: ich | sein | sehr | kalt
  keywords: frieren, frösteln, zittern, eiskalt, Kälte, durchgefroren
  glosses: have = habe | es/frío = Kälte | it/freddo = Kälte | pt/frio = Kälte
  en: Anders als bei uns heißt "ich bin kalt" hier, dass du frierst. «Cold» passt auch zu Wetter und Getränken, "I have a cold" meint eine Erkältung.
  tr: Wie unser "frieren" ist «üşü-» ein eigenes Verb. Das Adjektiv "soğuk" würde dich als abweisend beschreiben.
  es: «Frío» ist hier ein Nomen, etwas, das man hat. Darum steht «mucho» und nicht "muy".
  de: Der Satz hat kein Subjekt, nur den Dativ «mir». Im Englischen "ist" man kalt, im Spanischen und Französischen "hat" man Kälte.
  fr: Man "hat" kalt, verstärkt es aber mit «très» wie ein Adjektiv. "Je suis froid" beschreibt einen Charakter.
  it: 'Ein Mensch "hat" Kälte, mit «ho». Das Wetter "macht" sie: "fa freddo".'
  pt: Du bist "mit viel Kälte". "Estou frio", ohne «com», hieße, dass du dich kalt anfühlst.
  ja: «寒い» heißt "mir ist kalt" und "es ist kalt". Was sich beim Anfassen kalt anfühlt, ist "tsumetai".
hot-today:
  from: a7c4f2
  labels: es | sein | heiß | heute
  keywords: warm, Hitze, Hitzewelle, Temperatur, schwitzen, Affenhitze
  en: Verweist «it» auf nichts anderes, versteht man das Wetter. Das englische "warm" meint angenehme Wärme, «hot» eher Hitze.
  tr: Das Türkische nennt ein echtes Subjekt, «hava», das Wetter. «Sıcak» heißt "warm" und "heiß".
  es: Das Wetter "macht Hitze", «calor» ist also ein Nomen. Das Adjektiv "caliente" gilt für Dinge wie Suppe.
  de: Steht «heute» vorn, rückt «es» hinter das Verb. Im Deutschen «ist» es heiß, im Spanischen, Französischen und Italienischen "macht" es heiß.
  fr: Für die Temperatur steht «il fait», es macht. "C'est chaud" gilt für etwas, das du anfasst oder isst.
  it: «Caldo» klingt nach "kalt", heißt aber das Gegenteil. Das Verb ist «fa», macht, ohne Subjekt.
  pt: «Quente» gilt für Tage wie für Kaffee. Ebenso üblich ist "está calor", mit dem Nomen "Hitze".
  ja: «ね» lädt zum Zustimmen ein, und im Sommer dient der Satz als Gruß. Auch heiße Dinge sind "atsui", mit einem anderen Zeichen.
take-umbrella:
  from: efed70
  labels: nehmen | ein | Schirm | mit | dir
  keywords: Regenschirm, Regen, mitnehmen, nass, einpacken
  glosses: an = einen | your = deine | yourself = dir | en/Take = nimm | tr/al = nimm | fr/Prends = nimm | pt/Leva = nimm | ja/持っていって = halt-und-geh
  en: Das Englische sagt «with you», wo bei uns ein bloßes "mit" genügt. Es heißt nicht "with yourself", obwohl du selbst gemeint bist.
  tr: Du nimmst ihn «yanına», an deine Seite. «Şemsiye» kommt vom arabischen Wort für Sonne.
  es: «-te» ergänzt den Sinn von "mitnehmen". «Paraguas», "hält Wasser ab", endet auch im Singular auf s.
  de: «Mit» ist der abgetrennte Teil von "mitnehmen" und braucht kein Pronomen. Englisch und Französisch sagen hier "mit dir".
  fr: Nach einer Präposition wird "tu" zu «toi». Ein «parapluie» wehrt "pluie" ab, den Regen, wie ein Parasol die Sonne.
  it: Das angehängte «-ti», dir, gibt dem Verb den Sinn von "mitnehmen". «Ombrello» kommt von "ombra", Schatten.
  pt: «Leva» heißt schon "nimm mit", ein "mit dir" kann also fehlen. Der Schirm ist ein "Regenwächter".
  ja: Mitnehmen heißt "halten und gehen". Mitbringen ist "halten und kommen", "motte kite".
will-snow:
  from: b5c6ad
  labels: es | schneien | diese | Nacht
  keywords: Schnee, Schneefall, Wetterbericht, Winter, Vorhersage, Schneesturm
  glosses: will = wird | at-the = in-der | tr/kar = Schnee | ja/雪 = Schnee
  en: «Snow» ist hier ein Verb, und «will» macht daraus eine Vorhersage. "Heute Nacht" heißt «tonight», nicht "this night".
  tr: Schnee, Regen und Hagel haben dasselbe Verb, «yağ-». Was fällt, sagt das Nomen. «-acak» zeigt die Zukunft.
  es: «Va a», "geht zu", ist die Zukunft des Alltags. Im Wetterbericht hieße es vielleicht in einem Wort "nevará".
  de: «Heute Nacht» kann auch die vergangene sein, erst das Verb klärt das. Türkisch, Spanisch und Französisch sagen "diese Nacht".
  fr: «Cette nuit» meint die Stunden, in denen man schläft. Für den Abend sagst du "ce soir".
  it: Die Zukunft steckt in der Endung «-erà». Das h davor hält nur das c von "nevicare" hart.
  pt: Wie bei uns heißt es "heute in der Nacht". «Vai» bildet die Zukunft, und der Infinitiv folgt direkt.
  ja: «降ります» gilt für Gegenwart und Zukunft. Im Wetterbericht hieße es vorsichtiger "furu deshō", wird wohl fallen.
sun-shining:
  from: 4fcef7
  labels: die | Sonne | scheinen
  keywords: sonnig, Sonnenschein, heiter, schönes Wetter, klar, strahlend
  en: «Is shining» meint diesen Moment. "The sun shines" wäre eine allgemeine Feststellung.
  tr: 'Der Stamm "parla-" ändert vor «-yor» seinen letzten Vokal. Kommt die Sonne heraus, "öffnet" sie: "güneş açtı".'
  es: Wer eine Szene beschreibt, kann mit dem Verb beginnen. Für sonniges Wetter sagt man schlicht "hace sol".
  de: Die «Sonne» ist im Deutschen weiblich und der Mond männlich. In allen vier romanischen Sprachen ist es umgekehrt.
  fr: Das ll von «brille» und das Ende von «soleil» klingen beide wie j. Für einen sonnigen Tag genügt auch "il fait beau".
  it: Das Subjekt folgt dem Verb, wenn das ganze Ereignis die Neuigkeit ist. Schlichter ist "c'è il sole", es gibt die Sonne.
  pt: «-ndo» bildet mit «está» die Verlaufsform. In Brasilien klingt das l von «sol» wie ein u.
  ja: «日» heißt "Sonne" und "Tag". In lockerer Rede wird "tette iru" zu «照ってる» gekürzt.
windy-outside:
  from: 681bdf
  labels: es | sein | windig | draußen
  keywords: Wind, Brise, böig, stürmisch, wehen, im Freien
  glosses: fr/y = da
  en: Die Endung «-y» macht wie unser "-ig" aus einem Wetternomen ein Adjektiv, so auch in "rainy" und "sunny".
  tr: Das Draußen selbst ist das Subjekt. Die Endung «-lı», mit, macht aus "Wind" "windig".
  es: Das Spanische nimmt das Nomen «viento» mit «hace», macht. In Spanien sagt man lieber "fuera" als «afuera».
  de: «-ig» macht den Wind zum Adjektiv, wie im Englischen und Türkischen. Spanisch, Französisch, Italienisch und Japanisch bleiben hier beim Nomen.
  fr: Das Französische sagt "es gibt Wind". Die drei Wörter «il y a» heißen zusammen "es gibt".
  it: «Tira» heißt sonst "zieht", vom Wind aber "weht". Du kannst auch "c'è vento" sagen, es gibt Wind.
  pt: Der Wind hat wie der Regen ein eigenes Verb, "ventar". Von drinnen aus heißt draußen «lá fora», da draußen.
  ja: Ein Alltagsadjektiv für "windig" fehlt. Du nennst mit «外は» den Schauplatz und sagst, dass der Wind stark ist.
thirty-degrees:
  from: 3a5a3f
  labels: es | sein | dreißig | Grad
  keywords: Temperatur, Celsius, heiß, Thermometer, 30, warm
  glosses: making = machend | it/Ci = da
  en: Ergänze in den USA "Celsius". Dreißig Grad Fahrenheit liegen knapp unter dem Gefrierpunkt.
  tr: «Derece» bleibt wie "Grad" im Singular, denn die Zahl zeigt die Menge schon.
  es: «Hace» bleibt im Singular, egal wie viele Grad es sind. Man sagt auch "estamos a treinta grados", wir sind bei dreißig Grad.
  de: Das Verb steht im Plural, «Grad» aber im Singular. In der englischen, spanischen und französischen Zeile ist es genau umgekehrt.
  fr: Für die Temperatur steht «il fait». "Il est" mit einer Zahl nennt die Uhrzeit.
  it: 'Das Italienische zählt die Grade wie Dinge: "Es gibt dreißig."'
  pt: 'Das Wetter "macht gerade" dreißig Grad. In Portugal steht das Verb im Plural: "estão trinta graus".'
  ja: «三十» heißt "drei Zehner". «気温» gilt nur für die Luft, die Körpertemperatur ist "taion".
storm-coming:
  from: 10873f
  labels: ein | Unwetter | kommen
  keywords: Gewitter, Sturm, Donner, Blitz, Orkan, Warnung
  en: '«Storm» ist mehr als unser Sturm: Es deckt Wind, Regen, Gewitter und Schnee ab. «Is coming» sagt, dass das Unwetter schon unterwegs ist.'
  tr: «Fırtına» meint vor allem heftigen Wind. "Bir", ein, darf fehlen, wenn du nur die Art des Ereignisses nennst.
  es: Was neu auftritt, folgt meist seinem Verb. «Tormenta» ist ein Unwetter, "tormento" eine Qual.
  de: «Un-» macht aus dem Wetter ein schlimmes, und es «zieht» auf. In den anderen Zeilen "kommt" es einfach.
  fr: Ein «orage» ist ein Gewitter mit Blitz und Donner. Ein Sturm heißt "tempête".
  it: Schlechtes Wetter "kommt an". «Temporale» ist das übliche Wort für ein Gewitter.
  pt: «Vem aí», wörtlich "kommt da", kündigt an, dass etwas im Anzug ist.
  ja: Das Zeichen «嵐» ist "Berg" über "Wind". «が» stellt das Unwetter als Neuigkeit vor.
rain-stopped:
  from: d633bd
  labels: der | Regen | aufhören
  keywords: trocken, aufgeklart, vorbei, Schauer, regnen, nachgelassen
  glosses: es:stopped = hörte-auf | pt:stopped = hörte-auf | ja:stopped = hörte-auf | raining = regnen
  en: «Has stopped» verbindet das Ereignis mit der Gegenwart. Es sagt also, dass es jetzt trocken ist.
  tr: «Dindi» gilt für alles, was sich legt, etwa Regen, Wind und Schmerz. Das allgemeine Verb "durdu" geht auch.
  es: Das Spanische sagt meist "es hörte auf zu regnen", mit einem Verb statt des Nomens. In Spanien heißt es eher "ha dejado de llover".
  de: Das «-ge-» steht mitten in «aufgehört», hinter «auf-». Subjekt ist der Regen, wo Spanisch und Italienisch das Verb "regnen" nehmen.
  fr: Der Regen hat "sich" angehalten. «Arrêtée» bekommt ein stummes e dazu, weil «pluie» weiblich ist.
  it: Der Regen ist hier ein Verb, «piovere», und der Satz hat kein Subjekt. Am Fenster genügt «ha smesso».
  pt: Die einfache Vergangenheit «parou» heißt "hat aufgehört". "Tem parado" hieße, dass der Regen immer wieder aufhört.
  ja: «やんだ» gilt für Regen, Wind oder Lärm, der aufhört. Ein Auto oder eine Uhr bleibt mit einem anderen Verb stehen, "tomatta".
colder-than-yesterday:
  from: d0b2c5
  labels: es | sein | kalt | mehr | als | gestern
  keywords: kühler, frisch, Temperatur, Abkühlung, kalt, Vergleich
  en: Ein kurzes Adjektiv bekommt meist wie bei uns «-er», ein langes "more". "Als" heißt dabei «than».
  tr: Die Endung «-den», von, übernimmt die Rolle von "als". Gestern ist der Punkt, von dem aus du misst, und steht vor dem Adjektiv.
  es: Eine Endung für "kälter" gibt es nicht. «Más» tritt davor, und «que», sonst "dass", heißt "als".
  de: '"Kalt" bekommt «-er» und dazu einen Umlaut. Türkisch und die romanischen Sprachen setzen "mehr" davor, das Japanische ändert gar nichts.'
  fr: Das h von «hier», gestern, ist stumm. Darum schrumpft "que" zu «qu'» wie vor einem Vokal.
  it: «Di», sonst "von", ist das Wort für "als", wenn du heute mit «ieri» vergleichst.
  pt: Für "als" sind «que» und das längere "do que" beide richtig. Verwechsle «mais», mehr, nicht mit "mas", aber.
  ja: Das Adjektiv ändert sich nicht, und ein "mehr" ist unnötig. «より» hinter "gestern" drückt allein den Vergleich aus.
put-on-coat:
  from: 5f7603
  labels: anziehen | dein | der | Mantel
  keywords: Jacke, anziehen, warm anziehen, kalt, überziehen, Kleidung
  glosses: put = leg | on = an | yourself = dir | tr/giy = zieh-an | ja/着て = zieh-an
  en: '«On» kann wie unser "an" ans Ende rücken: "put your coat on". Mit "it" als Objekt muss es das sogar.'
  tr: Nach einem Vokal ist "dein" nur der Buchstabe «-n-». «Giy» heißt "anziehen" und "tragen".
  es: «Pon-» ist die kurze, unregelmäßige Befehlsform von "poner", legen. Mit «-te», dir, genügt für den Mantel «el».
  de: Erst das letzte Wort, «an», verrät, dass es ums Anziehen geht und nicht ums Ausziehen. Spanisch, Französisch und Italienisch sagen es gleich mit dem Verb.
  fr: «Mets» heißt einfach "leg" oder "setz". Bei Kleidung braucht es kein Wort für "an".
  it: Du legst "dir" den Mantel an, mit «-ti». Dass es deiner ist, muss man darum nicht sagen.
  pt: «Põe» kommt vom unregelmäßigen Verb "pôr", legen. Ein «casaco» kann alles sein, von der Strickjacke bis zum Wintermantel.
  ja: «着て» gilt für Kleidung, die man am Oberkörper trägt. Für Schuhe und Hosen steht "haite", für Hüte "kabutte".
love-fall:
  from: 171423
  labels: ich | lieben | der | Herbst
  keywords: Jahreszeit, Lieblingsjahreszeit, Laub, Oktober, herbstlich, mögen
  glosses: fall = Herbst | fr:adore = liebe
  en: «Fall» ist der übliche amerikanische Name, nach dem Fallen der Blätter. In Großbritannien sagt man "autumn".
  tr: «Bayıl-» heißt auch "in Ohnmacht fallen", und was du liebst, steht im Dativ. «Sonbahar-» ist wörtlich der "letzte Frühling".
  es: Die Jahreszeit ist das Subjekt und bezaubert dich. «Encanta» ist schon stark und steht normalerweise ohne "mucho".
  de: Im Deutschen bist du das Subjekt, und «den» weist den Herbst als Objekt aus. In der spanischen Zeile ist der Herbst das Subjekt und bezaubert dich.
  fr: Bei Dingen heißt "j'aime" meist nur "ich mag", für Begeisterung braucht es «adore». Das m von «automne» ist stumm.
  it: «Adoro» ist alltägliche Begeisterung, keine Anbetung. Die Jahreszeit kommt hier nicht ohne Artikel aus.
  pt: «Adoro» nimmt sein Objekt direkt, anders als das mildere "gosto de". In Brasilien dauert der Herbst von März bis Juni.
  ja: «大好き» ist ein Adjektiv, geschrieben "groß" plus "mögen". Was du liebst, bekommt hier «が» und nicht die Objektpartikel.
sky-cloudy:
  from: 1fec40
  labels: der | Himmel | sein | bewölkt
  keywords: bedeckt, grau, Wolken, wolkig, trüb, verhangen
  en: Bei «cloudy» darf noch Blau zu sehen sein. Ist keins mehr da, ist der Himmel "overcast", bedeckt.
  tr: «Gökyüzü» ist "das Gesicht des Himmels". Tausche «-lu», mit, gegen "-suz", und er ist wolkenlos.
  es: Wolken kommen und gehen, darum steht «está». «Cielo» ist wie bei uns auch der Himmel der Seligen, dazu ein Kosewort.
  de: «Himmel» gilt für Wetter und Jenseits, was das Englische in "sky" und "heaven" trennt. In «bewölkt» steckt die Wolke, wie im englischen "cloudy".
  fr: «Nuageux» ist "nuage", Wolke, mit der Adjektivendung «-eux». Ein ganz grauer Himmel ist "couvert", bedeckt.
  it: Die Endung «-oso» heißt "voller", hier voller "nuvole", Wolken. Das i in «cielo» wird nicht gesprochen.
  pt: «Nublado» hat ein b, obwohl die Wolke "nuvem" heißt. Zieht es zu, sagt man in Brasilien "o tempo fechou", das Wetter hat zugemacht.
  ja: Das Japanische nimmt das Verb "sich bewölken" in einer Form, die das Ergebnis zeigt. Dasselbe Verb gilt für beschlagene Brillen.
got-soaked:
  from: 2645de
  labels: ich | werden | völlig | durchnässt
  keywords: nass, durchnässt, pitschnass, Regen, Wolkenbruch, patschnass
  glosses: got = wurde | I-got = ich-wurde | all = ganz | into = zu
  en: «Got» heißt hier "wurde". Vor einem Nomen hieße es meist "bekam".
  tr: «Sırılsıklam» heißt schon "durch und durch nass". Man kann auch "sırılsıklam âşık" sein, bis über beide Ohren verliebt.
  es: «Quedé» nennt den Zustand, in dem du zurückbliebst. Eine Frau sagt "toda empapada" und ändert beide Wörter.
  de: Das Deutsche verstärkt «-nass» mit einem Geräusch, «klatsch-», ähnlich wie das Japanische. Englisch und die romanischen Zeilen sagen "ganz" oder "völlig".
  fr: 'Das Französische nennt eher das Ergebnis: "Ich bin durchnässt." «Trempé» heißt auch "eingetunkt", und eine Frau schreibt "trempée".'
  it: Das Reflexivpronomen liefert den Sinn von "werden". Mit demselben Verb tunkt man einen Keks ein. Eine Frau sagt "inzuppata tutta".
  pt: «Ensopado» kommt von "sopa", Suppe, und heißt auch ein Eintopf. Eine Frau sagt "toda ensopada".
  ja: «びしょ-» kommt von "bishobisho", das wie "pitschpatsch" Nässe nachahmt. «になった» zeigt den Wechsel des Zustands.
if-rains:
  from: 8ed533
  labels: falls | es | regnen | ich | nicht | gehen
  keywords: absagen, Regen, zu Hause bleiben, schlechtes Wetter, Pläne, falls
  glosses: will-not = werde-nicht | will = werde | will-go = werde-gehen | there = dorthin | tr/Yağmur = Regen | ja/雨 = Regen | es/voy = ich-gehe
  en: Das Verb nach «if» bleibt im Präsens, auch für die Zukunft. «Won't» ist die unregelmäßige Kurzform von "will not".
  tr: Die Endung «-sa» heißt "falls". Die Bedingung zeigt sich also erst am Ende ihres Teilsatzes.
  es: Bei einem Plan können beide Verben im Präsens bleiben. «Si» ohne Akzent heißt "falls", mit Akzent "ja".
  de: Der ganze Satz mit «wenn» füllt den ersten Platz, darum folgt «gehe», und zwei Verben stehen direkt nebeneinander. Im Englischen bleibt das Subjekt vorn.
  fr: '"Si" verliert seinen Vokal nur vor «il» und "ils". «Irai» ist das Futur von "aller", mit einem ganz anderen Stamm.'
  it: Das Italienische sagt gern, wohin du nicht gehst, und ergänzt «ci», hin. Das Präsens gilt auch für die Zukunft.
  pt: «Chover» sieht aus wie der Infinitiv, ist aber der Konjunktiv Futur. Er steht nach «se» für das, was noch geschehen kann.
  ja: '"Falls" und "nicht" sind beide Verbendungen, «-たら» und «-ない». Die Bedingung steht vorn.'
roads-icy:
  from: fd98e9
  labels: die | Straßen | sein | vereist
  keywords: Glatteis, rutschig, gefroren, vereist, Glätte, Autofahren
  en: Das Nomen "ice" verliert vor «-y» sein e. Eine Schicht, die zu dünn ist, um sie zu sehen, heißt "black ice".
  tr: Nur das Nomen bekommt den Plural «-lar». Mit «buzlu», mit Eis, bestellst du auch ein Getränk auf Eis.
  es: «Carreteras» verlaufen zwischen Orten, Straßen im Ort sind "calles". «Heladas» ist dasselbe Wort wie "helado", Speiseeis.
  de: Das Deutsche sagt nur «glatt» und denkt sich das Eis dazu. Alle anderen Zeilen nennen das Eis oder den Frost.
  fr: Glatteis hat einen eigenen Namen, "verglas", und daher kommt «verglacées». Anderes Eis heißt "glace".
  it: Das «-e» des weiblichen Plurals steht an Artikel, Nomen und Adjektiv. «Ghiacciate» beginnt mit hartem g.
  pt: «Congeladas» heißt zugefroren. Das kürzere "geladas" bedeutet in Brasilien meist nur eiskalt, etwa bei Getränken.
  ja: «凍っています» heißt "ist gefroren" und nennt einen Zustand, nicht den Vorgang des Gefrierens. «道» kann eine Straße sein oder viele.
hear-thunder:
  from: c90308
  labels: du | hören | der | Donner
  keywords: Gewitter, Blitz, Grollen, Krach, donnern, Unwetter
  glosses: did = tatest | have = hast | pt:heard = hörte
  en: «Did» trägt die Vergangenheit, darum bleibt «hear» in der Grundform. «Thunder» ist nicht zählbar, ein Schlag ist "a clap of thunder".
  tr: Donner ist "Himmelslärm". In der einfachen Vergangenheit bleibt die Endung für "du" am Verb, und «mu» folgt allein.
  es: Ein «trueno» ist ein einzelner Schlag, ein grollendes Gewitter hat "truenos". In den meisten Teilen Spaniens fragt man "¿has oído?".
  de: «Hast» und «gehört» rahmen die Frage ein. Im Spanischen und Portugiesischen genügt hier eine einzige Verbform.
  fr: Freunde fragen mit der Stellung der Aussage und steigender Stimme. Schnell gesprochen wird «tu as» zu "t'as".
  it: «Sentito» kann gehört, gefühlt oder gerochen heißen. Welcher Sinn gemeint ist, verrät das Objekt.
  pt: «Você» heißt "du", nimmt aber dieselbe Verbform wie "er" und "sie". «Trovão» endet auf einen betonten Nasallaut.
  ja: Du fragst, ob das Geräusch hörbar war, und in lockerer Rede fehlt die Partikel. «雷» meint auch den Blitz.
look-rainbow:
  from: 5603ac
  labels: schauen | ein | Regenbogen
  keywords: Himmel, Farben, bunt, schau mal, nach dem Regen, sieh mal
  glosses: en/Look = schau | tr/Bak = schau | es/Mira = schau | fr/Regarde = schau | it/Guarda = schau | pt/Olha = schau | ja/見て = schau
  en: «Look» braucht kein "at", wenn es nur aufmerksam machen soll. «-bow» ist wie bei uns der Bogen, mit dem man auch Pfeile schießt.
  tr: Der Regenbogen ist die Schärpe des Himmels. Das Doppel-k entsteht, wo «gök-» und «-kuşağı» zusammentreffen.
  es: «Arcoíris» ist der Bogen der Iris, der griechischen Göttin des Regenbogens. Man kann auch "arco iris" schreiben.
  de: «Mal» macht den Befehl leicht und freundlich und hat in keiner anderen Zeile ein Gegenstück. Von den anderen Zeilen nennt nur die englische den Regen.
  fr: Der Name heißt "Bogen im Himmel", vom Regen ist keine Rede. Der Plural "arcs-en-ciel" klingt genauso.
  it: «Guarda» ist die Du-Befehlsform von "guardare", schauen. «Arcobaleno» verbindet einen Bogen mit einem Lichtblitz.
  pt: «Olha» ist eng mit "olho", Auge, verwandt. «Arco-íris» bleibt im Plural gleich.
  ja: «だ», das lockere "es ist", gibt dem Satz den Ton einer Entdeckung, als hättest du es eben erst gesehen.
sit-in-shade:
  from: 02ae37
  labels: wir | sich setzen | in | der | Schatten
  keywords: schattig, Sonne, heiß, abkühlen, ausruhen, hinsetzen
  glosses: "seat = setzen | at = an | it/all' = an-dem : an + dem | pt/na = in-dem : in + dem"
  en: 'Das «''s» ist kurz für "us". Unser "Schatten" ist zweierlei: «shade» schützt vor der Sonne, "shadow" ist der Umriss, den etwas wirft.'
  tr: 'Zwei Endungen ersetzen hier ganze Wörter: «-de» heißt "in", «-alım» "lass uns".'
  es: Die Form "sentemos" verliert ihr letztes s, wenn «-nos», uns, dazukommt. Von «sombra» kommt der Sombrero.
  de: Der Akkusativ «den» zeigt die Bewegung, "im Schatten" wäre der Ort. Englisch und die romanischen Sprachen machen hier keinen Unterschied.
  fr: «À l'ombre» heißt vor der Sonne geschützt. "Dans l'ombre" bedeutet im Dunkeln, im Verborgenen.
  it: «-iamo-» heißt "lass uns", und «-ci» ergänzt "uns". «All'» ist "a" und "la", vor einem Vokal verschmolzen.
  pt: «Vamos», wir gehen, ist das alltägliche "lass uns". «Na» verschmilzt "em" und "a".
  ja: Das lange ō am Ende von «座ろう» macht daraus einen Vorschlag. «日陰» schreibt sich "Sonne" plus "Schatten".
never-seen-snow:
  from: 4b09ed
  labels: ich | nie | sehen | der | Schnee
  keywords: zum ersten Mal, Winter, niemals, schneien, Erlebnis
  glosses: have = habe
  en: «Never» steht zwischen Hilfsverb und «seen» und braucht kein "not". Schnee allgemein hat wie bei uns keinen Artikel.
  tr: «Hiç» und die Verneinung «-me-» ergeben hier zusammen "nie". In einer Frage heißt es "jemals".
  es: 'Vor dem Verb genügt «nunca» als Verneinung. Dahinter braucht es zusätzlich "no": "no he visto nunca".'
  de: «Noch nie» lässt Raum für ein erstes Mal. Englisch und die romanischen Sprachen sagen hier einfach "nie".
  fr: «Jamais» tritt an die Stelle von "pas". Mit «n'» umschließt es nur das Hilfsverb, «vu» kommt danach.
  it: «Non» und «mai» ergeben zusammen "nie". Ohne «non» fragt "hai mai visto?", ob du es je gesehen hast.
  pt: Die einfache Vergangenheit «vi» umfasst dein ganzes bisheriges Leben, ohne Hilfsverb.
  ja: Ein einzelnes Wort für "nie" steht hier nicht. «ことがない» sagt, dass es keine Gelegenheit gibt, bei der du Schnee gesehen hast.
fog-thick:
  from: 07f23c
  labels: der | Nebel | sein | sehr | dicht
  keywords: neblig, Sicht, Dunst, Sichtweite, diesig, Waschküche
  glosses: en/thick = dick | es/espesa = dick | fr/épais = dick
  en: Nebel ist im Englischen «thick», dick, wie eine Suppe oder Mauer. Dünner Nebel heißt "mist" und hat mit Mist nichts zu tun.
  tr: «Yoğun» beschreibt auch dichten Verkehr und einen vollen Tag. Sein ğ hört man kaum.
  es: «Espesa» heißt dick wie eine Soße. Ein dickes Buch oder eine dicke Mauer ist "grueso".
  de: Im Deutschen ist Nebel «dicht», wie im Türkischen und Italienischen. Englisch, Spanisch und Französisch nennen ihn "dick".
  fr: «Brouillard» ist mit "brouiller" verwandt, verwischen oder verrühren. Leichter Dunst heißt "brume".
  it: «Fitta» richtet sich nach der weiblichen «nebbia». «Molto» bleibt im Sinn von "sehr" unverändert.
  pt: In Brasilien ist Nebel oft "stark", wie der Regen. In Portugal heißt Nebel meist "nevoeiro".
  ja: «濃い» heißt "ist konzentriert" und beschreibt auch starken Kaffee und satte Farben.
sun-sets:
  from: fc2bd6
  labels: wann | die | Sonne | untergehen
  keywords: Sonnenuntergang, Dämmerung, Abend, Uhrzeit, dunkel, Abendrot
  glosses: at = um | what = welche | what-hour = welche-Stunde | fr/il = er
  en: «Set» hat sonst meist ein Objekt, bei der Sonne steht es ohne und heißt "untergehen". Dieselben zwei Wörter ergeben das Nomen "sunset".
  tr: «Kaçta», um wie viel, fragt nach der Uhrzeit. Vom Verb "sinken" kommt auch "batı", der Westen.
  es: Die Sonne "legt sich". Für eine Uhrzeit ist «a qué hora» üblicher als "cuándo".
  de: Erst «unter» am Ende verrät, dass nicht der Aufgang gemeint ist. Das Englische hat dafür zwei verschiedene Verben, "rise" und "set".
  fr: Die Sonne geht zu Bett, mit demselben Verb wie ein Mensch. «Il» greift das männliche «soleil» auf, um die Frage zu bilden.
  it: 'In «tramonta» steckt "monte": Die Sonne verschwindet hinter den Bergen. Das Subjekt kommt zuletzt.'
  pt: Das Portugiesische fragt "welche Stunden", im Plural. Gepflegt beginnt man mit "a que horas".
  ja: Die Sonne sinkt. «何時» bleibt in der Mitte, genau dort, wo in der Antwort die Uhrzeit steht.
summers-humid:
  from: f66f74
  labels: die | Sommer | hier | sein | schwül
  keywords: feucht, drückend, Luftfeuchtigkeit, Klima, stickig, Hitze
  glosses: passes = verläuft | es/húmedos = feucht | fr/humides = feucht | it/umide = feucht | pt/úmidos = feucht
  en: Ein bloßer Plural macht eine allgemeine Aussage. «Humid» gilt für warme Luft, kalte feuchte ist "damp".
  tr: Eine Jahreszeit "verläuft" auf bestimmte Weise. Die Endung von «geçer» zeigt, was gewöhnlich geschieht.
  es: «Son» sagt, wie die Sommer im Allgemeinen sind. Für einen einzelnen schwülen Tag stünde "está".
  de: «Schwül» heißt heiß und feucht zugleich, wie das japanische Wort. Türkisch und die romanischen Sprachen sagen hier nur "feucht".
  fr: Für die Sommer im Allgemeinen steht «les». «Humides» kann auch Regen meinen, ein schwüler Tag ist "lourd", schwer.
  it: «Estati» endet auf i, ist aber weiblich, wie «le» und «umide» zeigen. Die Schwüle hat einen eigenen Namen, "afa".
  pt: Der Singular "verão" wird im Plural zu «verões». In Portugal schreibt man "húmidos", mit stummem h.
  ja: «蒸し暑い» verbindet "Dampf" und "heiß". «ここ» wirkt wie ein Nomen, du sagst also "der Sommer von hier".
dark-early:
  from: a22756
  labels: es | werden | dunkel | früh | in | Winter
  keywords: Dämmerung, Tageslicht, Sonnenuntergang, kurze Tage, Dunkelheit, finster
  en: «Gets» heißt vor einem Adjektiv "wird". «In winter» geht mit und ohne "the".
  tr: Der Himmel dunkelt, mit einem Verb aus "kara", schwarz. «Kışın» hat eine besondere Zeitendung, ebenso "yazın", im Sommer.
  es: Die Endung «-ece» macht aus "oscuro", dunkel, "wird dunkel". Wie ein Wetterverb hat es kein Subjekt.
  de: Das Deutsche braucht «wird», «es» und «dunkel». Spanisch und Portugiesisch packen alle drei in ein Verb.
  fr: Das Französische sagt, es "macht Nacht". Drei Jahreszeiten stehen mit «en», "im Frühling" heißt aber "au printemps".
  it: «D'inverno» heißt wörtlich "des Winters". «Presto» kann früh, bald oder schnell bedeuten.
  pt: «No» ist keine Verneinung. Es verschmilzt "em" und "o", genau wie unser "im".
  ja: Der Winter ist das Thema und braucht darum kein "im". "Hayai" und "kurai" ändern vor dem Verb beide ihre Endung zu «-く».
cannot-stand-heat:
  from: f67934
  labels: ich | können | nicht | aushalten | die | Hitze
  keywords: heiß, ertragen, unerträglich, schwitzen, aushalten, brütend
  glosses: stand = ausstehen
  en: Nach «can't» heißt «stand» "ertragen", wie in "nicht ausstehen können". Sonst heißt es meist "stehen".
  tr: «Dayan-» heißt auch "sich anlehnen", und was du erträgst, steht im Dativ. Im Verb bedeutet «-amı-» "nicht können".
  es: «Soporto» heißt "ich ertrage" und braucht kein "können". Jemanden unterstützen ist "apoyar".
  de: Das Deutsche kommt hier ohne "können" aus, anders als die englische, türkische und japanische Zeile. «Nicht» steht spät, direkt vor dem abgetrennten «aus».
  fr: «Supporte» heißt "ertrage". Der Satz passt, wenn du Hitze hasst, und auch, wenn sie dir nicht bekommt.
  it: «Il» macht aus dem Adjektiv "heiß" das Nomen "Hitze". Ein Vokal trennt «sopporto» von "supporto", ich unterstütze.
  pt: «Aguento» heißt schon, etwas aushalten zu können. Sein u wird gesprochen.
  ja: «-さ» macht aus "heiß" "Hitze". Das Verb reiht dann «-られ-», können, und «-ない», nicht.
sea-calm:
  from: 48ff7c
  labels: das | Meer | war | ruhig
  keywords: See, Ozean, Wellen, Strand, still, spiegelglatt
  en: Das l in «calm» ist meist stumm. «Sea» ist das Meer, der See heißt "lake". Am Strand sagt man in den USA oft "ocean".
  tr: Die Endung «-di», war, hängt direkt am Adjektiv. Ein spiegelglattes Meer ist "çarşaf gibi", wie ein Bettlaken.
  es: '«Estaba» malt die Szene, wie sie damals war. Seeleute und Dichter machen das Meer oft weiblich: "la mar".'
  de: Dem Deutschen genügt ein «war». Spanisch und Portugiesisch unterscheiden mit zwei Verben, ob das Meer gerade ruhig war oder im Allgemeinen.
  fr: «Mer» ist weiblich und klingt genau wie "mère", Mutter. «Était» ist die Vergangenheit für Beschreibungen.
  it: «Mare» verrät mit seinem e kein Geschlecht, aber «il» und «calmo» zeigen, dass es männlich ist. Raue See ist "mosso", bewegt.
  pt: «Estava» beschreibt, wie es an jenem Tag war. "Era calmo" hieße, dass das Meer dort im Allgemeinen ruhig war.
  ja: «穏やか» gehört zu den Adjektiven, die keine Zeit zeigen, darum trägt «でした» die Vergangenheit. Es passt auch zu einem sanften Menschen.
wear-sunscreen:
  from: a20805
  labels: nicht | vergessen | die | Sonne | Creme
  keywords: Sonnenschutz, Sonnenmilch, eincremen, Sonnenbrand, Strand, Lichtschutzfaktor
  glosses: do-not = tu-nicht | solar = solar | tr/unutma = vergiss-nicht | es/olvides = vergiss | fr/oublie = vergiss | pt/esquece = vergiss | ja/忘れないで = vergiss-nicht | en/the = der | es/el = der | pt/o = der
  en: '«Sunscreen» ist nach dem benannt, was es tut: Es schirmt dich vor der Sonne ab. In Großbritannien heißt es oft "sun cream".'
  tr: Liegt die Betonung direkt vor «-ma», heißt diese Endung "nicht". Betonst du «-ma» selbst, ist das Wort das Nomen "Vergessen".
  es: Ein verneinter Befehl steht im Subjuntivo, darum wird "olvida" zu «olvides». In vielen Ländern sagt man auch "bloqueador".
  de: «Nicht» kommt ganz zuletzt, bis dahin klingt der Satz wie das Gegenteil. Englisch und die romanischen Sprachen verneinen hier gleich am Anfang.
  fr: Die Sonne erscheint als Adjektiv, «solaire», hinter dem Nomen. Die Du-Befehlsform «oublie» hat kein s am Ende.
  it: Einem Freund verbietest du etwas mit «non» und dem Infinitiv.
  pt: «Não esquece» sagt man in Brasilien unter Freunden. Geschrieben heißt es "não esqueça".
  ja: Sonnencreme ist ein "Sonnenbrandstopper". Die Endung «-ないで» bittet darum, etwas nicht zu tun.
see-stars:
  from: a329a3
  labels: man | können | sehen | die | Sterne
  keywords: Nacht, Sternenhimmel, sternklar, sichtbar, Himmel, Sternschnuppe
  glosses: one = man
  en: Dieses «you» entspricht unserem "man". Bei Verben des Sehens und Hörens steht im Englischen gern «can».
  tr: Die Sterne sind das Subjekt. «-ün-» an «gör-», sehen, ergibt "sichtbar sein", darum wird kein Betrachter genannt.
  es: «Se ven» heißt "werden gesehen" oder "man sieht". Das Verb steht im Plural, weil die Sterne sein Subjekt sind.
  de: Mit «man» bleibt ein Betrachter das Subjekt, wie im Französischen. Im Türkischen, Spanischen und Italienischen sind hier die Sterne das Subjekt.
  fr: «On» ist "man", im Gespräch auch "wir". Ein Wort für "können" ist hier nicht nötig.
  it: Mit «si» bleibt offen, wer sieht, und das Verb richtet sich nach den Sternen. Beim Mond heißt es "si vede la luna".
  pt: Mit «dá para», wörtlich "es gibt für", sagt man im Alltag, dass etwas möglich ist.
  ja: «見える» gilt für das, was ohne Zutun ins Blickfeld kommt. Absichtlich hinschauen heißt "miru".
depends-on-weather:
  from: 988bda
  labels: es | abhängen | von | das | Wetter
  keywords: kommt darauf an, vielleicht, Vorhersage, wetterabhängig, je nachdem, Pläne
  glosses: 'to = an | from-the = von-dem | en/on = auf | de/vom = vom : von + dem'
  en: Zu «depends» gehört «on», nicht "of" oder "from". "It depends" ist auch allein eine ganze Antwort.
  tr: Der Plan ist ans Wetter "gebunden". «Bağlı» ist ein Adjektiv, der Satz hat also kein Verb.
  es: Etwas hängt wie bei uns "von" etwas ab, und "de" plus "el" verschmilzt zu «del». In Spanien sagt man "depende del tiempo".
  de: '"Abhängen" ist dasselbe Bild wie das lateinische Wort hinter "depend" und "depende". Das Deutsche trennt sein Verb aber und stellt «ab» ans Ende.'
  fr: «Météo» ist der Wetterbericht und im Alltag das Wetter selbst. "Du temps" geht auch, kann aber die Zeit meinen.
  it: Etwas hängt "von" etwas ab, wobei "da" und "il" zu «dal» werden. Nur der Zusammenhang zeigt, dass «tempo» nicht die Zeit ist.
  pt: «Do» ist "de" und "o" in einem Wort. In den meisten Teilen Brasiliens klingt die letzte Silbe von «depende» wie "dschi".
  ja: Setze «によります» hinter ein Nomen, und es wird zum entscheidenden Faktor. "Hito ni yorimasu" heißt "das hängt von der Person ab".
think-will-rain:
  from: 9aa88f
  labels: ich | glauben | dass | es | regnen
  keywords: Regen, wahrscheinlich, Vorhersage, vermuten, Schauer, Regenschirm
  glosses: will = wird | tr/yağmur = Regen | ja/雨 = Regen
  en: Der Gedanke folgt direkt auf «I think», ohne Komma. Ein verbindendes "that" ist möglich, fällt gesprochen aber meist weg.
  tr: «Sanırım» wirkt wie "vermutlich". Es kann den Satz eröffnen, und eine einfache Aussage folgt ohne Bindewort.
  es: Das Bindewort «que» darf hier nicht fehlen. Für Vermutungen nimmt man wie bei uns öfter «creo», ich glaube, als "pienso".
  de: Ein Komma genügt als Verbindung, und «wird» bleibt an zweiter Stelle. Die romanischen Sprachen setzen hier ihr "dass".
  fr: Das Bindewort "que" darf nicht fehlen, schrumpft vor einem Vokal aber zu «qu'». «Va» bildet die nahe Zukunft.
  it: 'Auf «penso che» folgt meist der Konjunktiv. Eine Vorhersage darf aber im einfachen Futur stehen: «pioverà».'
  pt: «Acho que» ist das alltägliche "ich glaube", vom Verb "achar", finden. Das Bindewort «que» muss bleiben.
  ja: Der Gedanke kommt zuerst, «と» schließt ihn wie ein Anführungszeichen, und "denken" steht zuletzt. Nur dieses letzte Verb ist höflich.
sunny-but-cold:
  from: 37f79e
  labels: sein (sonnig) | sonnig | aber | sein (kalt) | kalt
  keywords: frisch, Sonne, Sonnenschein, frostig, kühl, klar
  glosses: it/C' = da | it/è = ist | pt/está = ist | ja/晴れてる = aufgeklart-ist | it/il = die
  en: «But» verbindet zwei ganze Sätze, jeder mit seinem leeren «it». Kurz heißt es "it's sunny but cold".
  tr: «Hava» ist das Subjekt beider Hälften und steht darum nur einmal. «Ama» steht dazwischen und braucht kein Komma.
  es: «Pero» bringt einen Gegensatz und hat wie "aber" ein Komma vor sich. Das Wetter "macht" sowohl Sonne als auch Kälte.
  de: «Aber» ändert die Wortstellung nicht, und «es ist» passt für beide Hälften. Italienisch und Portugiesisch nehmen hier zwei verschiedene Verben.
  fr: «Mais» verbindet zwei ganze Sätze, ohne etwas umzustellen. Mit «il fait beau» sagt man meist, dass die Sonne scheint.
  it: Die Hälften links und rechts von «ma» haben hier verschiedene Verben. Die Sonne "gibt es", aber kalt "macht es".
  pt: «Mas» heißt "aber". Viele in Brasilien sprechen es genau wie "mais", mehr, nur die Schreibung trennt beide.
  ja: «けど», aber, hängt am Ende der ersten Hälfte. Die Pause kommt also danach und nicht davor.
stayed-because-snowed:
  from: d9f753
  labels: wir | bleiben | weil | es | schneien
  keywords: Schnee, eingeschneit, festsitzen, Schneesturm, Grund, dableiben
  glosses: en:stayed = blieben | pt:stayed = blieben | ja:stayed = blieben | en:snowed = schneite | es:snowed = schneite | pt:snowed = schneite | one = man | tr/Kar = Schnee | ja/雪 = Schnee
  en: «Because» leitet einen ganzen Teilsatz mit eigenem Subjekt ein. Vor einem bloßen Nomen steht "because of", wegen.
  tr: 'Der Grund kommt zuerst, und «için» schließt ihn ab. Wörtlich: "Für das Fallen des Schnees blieben wir."'
  es: Nach «porque» ist «nevó» allein ein ganzer Teilsatz. Es zeigt auch, dass «quedamos», im Präsens gleichlautend, hier Vergangenheit ist.
  de: 'Das Deutsche mischt ohne Weiteres Perfekt und Präteritum: «sind geblieben», «schneite». Französisch und Italienisch nehmen hier zweimal das Perfekt.'
  fr: '"Parce que" verliert vor «il» seinen letzten Vokal. «On» ist das alltägliche "wir" und steht mit dem Singular «est».'
  it: «Perché» nennt den Grund, und dasselbe Wort fragt "warum". Eine Gruppe von Frauen sagt "rimaste".
  pt: Nach «porque» ist «nevou» allein ein ganzer Teilsatz. In Brasilien heißt «ficamos» "wir bleiben" und "wir blieben".
  ja: Der Grund kommt zuerst, mit «ので», weil, an seinem Ende. Das klingt weicher und höflicher als "kara".
