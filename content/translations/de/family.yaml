have-children:
  from: 0d2da4
  labels: Sie | haben | Kinder
  keywords: Sohn, Tochter, Eltern, Nachwuchs, Familie, Kind
  glosses: your = Ihr | you-have = Sie-haben | some = einige
  en: «Do» zeigt nur die Frage an. Du fragst mit dem Plural «children», auch wenn die Antwort "eins" sein kann.
  tr: Das Türkische hat kein Alltagsverb für "haben" und fragt, ob "Ihr Kind" existiert. Der Singular deckt jede Anzahl ab.
  es: «Hijos», "Söhne", schließt Töchter ein, in jedem Alter. "Niños" sind kleine Kinder, egal von wem.
  de: «Kinder» meint im Deutschen den Nachwuchs und auch kleine Menschen. Spanisch, Italienisch und Portugiesisch haben dafür zwei Wörter.
  fr: Wo bei uns kein Artikel steht, bekommt das Nomen hier «des». «Enfants» gilt wie "Kinder" für jedes Alter.
  it: «Figli» sind Söhne und Töchter, auch erwachsene. Das höfliche «ha» ist dieselbe Form wie "er hat" oder "sie hat".
  pt: Der männliche Plural «filhos» schließt Töchter ein. "Crianças" sind Kinder allgemein, nicht der eigene Nachwuchs.
  ja: Du fragst, ob es Kinder gibt. «お子さん» sagt man nur von den Kindern anderer, darum ersetzt es das "Ihre".
my-wife:
  from: c4eaca
  labels: das | sein | meine | Ehefrau
  keywords: Ehefrau, vorstellen, Partnerin, verheiratet, Gattin, Ehepartner
  glosses: my = meine | the = die | spouse-my = Partnerin-meine
  en: Eine Vorstellung beginnt üblicherweise mit «this», nicht mit "she", auch wenn die Person direkt danebensteht. «Wife» ist nur die Ehefrau.
  tr: «Eşim» gilt für die Ehefrau wie für den Ehemann. "Karım" heißt nur "meine Frau" und ist weniger förmlich.
  es: In Spanien sagt man oft "mi mujer", genau wie "meine Frau". Der Plural von «esposa» heißt auch "Handschellen".
  de: Erst «meine» macht die «Frau» zur Ehefrau, wie im Französischen. Englisch und Italienisch haben dafür ein eigenes Wort.
  fr: «Voici», aus "sieh hier", steht für "das ist". «Femme» heißt wie bei uns "Frau" und "Ehefrau".
  it: Vor «mia» steht sonst meist "la", bei einem Verwandtschaftswort im Singular wie hier aber nicht.
  pt: «Esta», «a» und «minha» sind alle passend weiblich. Ebenso üblich ist "minha mulher", meine Frau.
  ja: «妻» ist das Wort für die eigene Ehefrau, ein "meine" ist darum unnötig. Die eines anderen heißt "okusan".
two-sisters:
  from: 9bd22c
  labels: ich | haben | zwei | Schwestern
  keywords: Geschwister, Bruder, Familie, Schwester, wie viele
  glosses: it/Ho = ich-habe
  en: «Sisters» sagt nichts über das Alter. Zur Unterscheidung ergänzt man "older" oder "younger".
  tr: Eine Schwester ist ein "Mädchen-Geschwister", und nach «iki» bleibt das Nomen im Singular. Eine ältere Schwester ist eine "abla".
  es: Das «-as» sagt, dass beide Frauen sind. "Dos hermanos" können zwei Brüder sein oder Bruder und Schwester.
  de: «Schwestern» verrät nicht, ob sie älter oder jünger sind. Das Japanische sagt das meist dazu.
  fr: Das o und das e von «sœurs» schreibt man als ein Zeichen. Das Plural-s ist stumm, die Mehrzahl hört man nur an «deux».
  it: Der Singular "sorella" bildet den Plural, indem er seinen letzten Vokal zu «-e» ändert.
  pt: Die Zahl Zwei hat ein Geschlecht. Bei Schwestern heißt sie «duas», bei Brüdern "dois".
  ja: 'Das Japanische unterscheidet meist nach dem Alter: «姉» ist eine ältere Schwester, eine jüngere heißt "imōto". «二人» zählt nur Menschen.'
not-married:
  from: 57ef37
  labels: ich | sein | nicht | verheiratet
  keywords: ledig, Single, unverheiratet, Familienstand, Ehe, alleinstehend
  glosses: ja/結婚していません = verheiratet-bin-nicht
  en: «Not» folgt direkt auf "am". Das Verb "be" braucht zum Verneinen kein "do".
  tr: «Evli» heißt wörtlich "mit Haus". Adjektive verneint man mit «değil-», das die Endung für "ich" trägt.
  es: «Casada» geht auf "casa", Haus, zurück. Ein Mann sagt "casado", und statt «estoy» hört man auch "soy".
  de: «Verheiratet» verrät nicht, ob eine Frau oder ein Mann spricht. In allen vier romanischen Sprachen steht hier die weibliche Form.
  fr: Ein Mann schreibt "marié", was gleich klingt. Als Nomen ist "la mariée" die Braut.
  it: «Sposata» kommt von "sposare", heiraten, und zeigt, dass eine Frau spricht. Ein Mann sagt "sposato".
  pt: Für den Familienstand steht meist «sou». "Estou casada" gilt für eine Dauer, etwa "seit zehn Jahren". Ein Mann sagt "casado".
  ja: «-ていません» verneint einen gegenwärtigen Zustand. Ohne «-てい-» sagst du, dass du nicht heiraten wirst.
live-with-parents:
  from: 8a9a1e
  labels: ich | wohnen | bei | meine | Eltern
  keywords: zu Hause, Mutter, Vater, Mama, Papa, Elternhaus
  glosses: 'my = meine | the = die | en/with = mit | es/con = mit | it/con = mit | pt/com = mit | ja/と = mit | tr/Ailemle = Familie-meine-mit : Familie + meine + mit'
  en: Das einfache «live» stellt es als Dauerzustand dar. "I'm living with my parents" klingt nach Übergang. Für "bei" steht «with».
  tr: Man sagt "meine Familie" und meint die Eltern. «-m-» (mein) und «-le» (mit) sind beide Endungen am Nomen.
  es: Der Plural von "Vater" meint beide Eltern. In Lateinamerika ist "mis papás" ebenso üblich.
  de: «Bei» sagt, dass es ihre Wohnung ist, wie das französische "chez". Alle anderen Zeilen sagen einfach "mit".
  fr: '«Chez» entspricht unserem "bei" und meint hier: bei jemandem zu Hause.'
  it: Gesprochen fällt «genitori» oft weg, denn «i miei», "die Meinen", sind schon die Eltern.
  pt: «Pais» ist der Plural von "pai", Vater. Mit Akzent ist "país" ein Land.
  ja: «と», mit, folgt seinem Nomen. «両親» schreibt sich "beide" plus "Elternteil".
daughter-five:
  from: ea77df
  labels: meine | Tochter | sein | fünf | Jahre
  keywords: Alter, alt, Kind, Mädchen, Jahre, fünfjährig
  glosses: my = meine
  en: Die Zahl allein nennt das Alter. Ausführlich heißt es "five years old", nicht bloß "five years".
  tr: Sie ist "im Alter fünf". «Yaş-» zählt Lebensjahre, Kalenderjahre heißen "yıl".
  es: Das Alter hat man. Vergiss die Tilde auf «años» nicht, ohne sie wird das Wort unanständig.
  de: Im Deutschen «ist» man sein Alter, und die Zahl genügt, wie im Englischen. In den romanischen Sprachen "hat" man Jahre.
  fr: Sie "hat" fünf Jahre, und «ans» darf nicht fehlen. «Fille» heißt "Mädchen" und, wie hier nach «ma», "Tochter".
  it: Im Italienischen hat man seine Jahre, mit «ha». Halte das Doppel-n in «anni» lang, mit einem n wird das Wort unanständig.
  pt: 'Jahre "hat" man, mit «tem», und am Geburtstag "macht" man sie: "fazer anos".'
  ja: «-歳» ist ein Zählwort nur fürs Alter. Das bloße «娘» ist die eigene Tochter, die von anderen bekommt "-san".
look-like-father:
  from: 474124
  labels: du | ähneln | zu | dein | Vater
  keywords: Papa, ähneln, Ähnlichkeit, gleichen, aussehen wie, Ebenbild
  glosses: look = aussehen | like = wie | yourself = dich | pt/parece = scheinst | de/deinem = deinem
  en: «Look like» meint nur das Aussehen. "You take after your father" schließt den Charakter ein.
  tr: Wie bei "ähneln" steht der Dativ. In «babana» bedeuten die letzten zwei Buchstaben "dein" und den Fall.
  es: «Pareces» allein heißt "du scheinst". Das reflexive «te» und «a» machen daraus "du ähnelst".
  de: «Siehst» und «ähnlich» umklammern den Vater. Der Dativ «deinem» genügt, wo die romanischen Zeilen eine Präposition haben.
  fr: Wo bei uns der Dativ steht, folgt auf «ressembles» ein «à». Beachte das Doppel-s.
  it: «Assomigli» gilt für Aussehen und Charakter. Zum Ebenbild sagst du "sei tutto tuo padre", du bist ganz der Vater.
  pt: Im Portugiesischen ähnelt man "mit" jemandem. In Brasilien sagt man auch "você é a cara do seu pai", du bist sein Gesicht.
  ja: Ähnlichkeit ist ein dauerhafter Zustand, darum steht «-てる». Selbst der Vater eines engen Freundes bekommt «お-» und «-さん».
brother-taller:
  from: 5e6808
  labels: mein | Bruder | sein | größer | als | ich
  keywords: Größe, Körpergröße, Vergleich, Geschwister, kleiner, groß
  glosses: big-brother-my = Bruder-mein | ja/私 = ich | fr/moi = ich
  en: Die Körpergröße heißt "tall", nicht "big", und wird mit «-er» gesteigert. «Than me» ist Alltagssprache, "than I" förmlich.
  tr: Er ist "von mir aus groß", und «-den» drückt den Vergleich allein aus. «Abim» ist ein älterer Bruder, "kardeşim" ein jüngerer.
  es: «Más» übernimmt die Rolle unseres "-er". Nach «que» steht wie bei uns die Subjektform «yo», nicht "mí".
  de: «Größer» gilt im Deutschen für jede Art von Größe. Englisch, Spanisch und Italienisch haben für die Körpergröße ein anderes Wort.
  fr: Nach dem Verb meint «grand» die Körpergröße. Vor dem Nomen, in "mon grand frère", heißt es wie bei uns "älter".
  it: Für "als" steht hier vor dem Pronomen «di». "Più grande" würde meist bedeuten, dass er älter ist.
  pt: «Alto» heißt "groß", "hoch" und auch "laut". "Als" kann «que» sein oder das vollere "do que".
  ja: Das Adjektiv ändert sich nicht, «より» vergleicht allein. «兄» ist ein älterer Bruder, ein jüngerer heißt "otōto".
only-child:
  from: dc57ce
  labels: ich | sein | einzig | Kind
  keywords: Geschwister, keine Geschwister, Bruder, Schwester, Familie
  en: Als Adjektiv folgt «only» sonst auf "the" oder "my", in dieser festen Wendung aber auf «an». Sie gilt auch für Erwachsene.
  tr: Die Endung «-um» heißt hier "ich bin", sonst aber auch "mein". Dieselben zwei Wörter können "mein einziges Kind" bedeuten.
  es: Eine Frau ist "einzige Tochter", ohne Artikel. Ein Mann sagt "hijo único".
  de: «Einzelkind» verrät kein Geschlecht und steht wie ein Beruf ohne Artikel. Die romanischen Zeilen wählen zwischen Tochter und Sohn.
  fr: «Unique» ist hier keine Prahlerei, es heißt einfach "einzig". Ein Mann sagt "fils unique".
  it: Eine «figlia unica» hat keine Geschwister, "l'unica figlia" kann Brüder haben. Ein Mann sagt "figlio unico".
  pt: Beide Wörter zeigen, dass eine Frau spricht, und das Adjektiv steht hinten. Ein Mann sagt "filho único".
  ja: «一人» heißt "eine Person" oder "allein". «-っ子» nennt eine Art von Kind, wie in "suekko", Nesthäkchen.
expecting-baby:
  from: 54f36c
  labels: wir | erwarten | ein | Baby
  keywords: schwanger, Schwangerschaft, Nachwuchs, Geburt, Kind, Geburtstermin
  en: «We're expecting» genügt schon allein. Ohne Objekt denkt jeder an ein Baby.
  tr: Das bloße Nomen steht ohne "ein" direkt vor dem Verb. Die Endung «-uz» macht es zur Neuigkeit beider Eltern.
  es: «Esperando» ist Warten, Hoffen und Erwarten zugleich. Betone «bebé» hinten, denn "bebe" heißt "trinkt".
  de: Die Vorsilbe «er-» trennt das Erwarten vom Warten. Im Türkischen und in den romanischen Sprachen genügt ein Verb für beides.
  fr: Mit demselben Verb wartet man auf den Bus. Das s von «nous» wird stimmhaft hinübergezogen.
  it: Das männliche «bambino» steht für beide Geschlechter, solange man es nicht weiß. Bei einem Mädchen sagst du "una bambina".
  pt: In Brasilien schreibt man «bebê», mit geschlossenem e am Ende. In Portugal heißt es "bebé", mit offenem.
  ja: Die Eltern bleiben ungenannt. Ein Baby soll geboren werden, mit «予定», dem Wort für jeden Plan oder Termin.
husband-cooks:
  from: f46a6b
  labels: mein | Ehemann | kochen | gut
  keywords: Ehemann, Partner, Küche, Essen, Koch, kochen
  en: 'Beim Verb wird das Adjektiv "good" zu «well». Gern nimmt man auch ein Nomen: "he''s a good cook".'
  tr: Kochen heißt "Essen machen". Die Endung «-ar» zeigt eine Gewohnheit oder Fertigkeit, nicht, was er gerade tut.
  es: «Cocina» heißt "kocht" und "Küche". In Spanien ist "marido" üblicher als «esposo».
  de: «Mann» heißt im Deutschen auch Ehemann. Die anderen Zeilen haben ein eigenes Wort für den Ehemann. «Gut» dient unverändert als Adverb.
  fr: «Cuisine» ist hier ein Verb, heißt aber auch Küche. "Cuire" ist das, was das Essen im Topf tut.
  it: Gekocht wird «bene», mit dem Adverb. Das Gericht, das dabei herauskommt, ist dagegen "buono".
  pt: Das Verb «cozinha» schreibt sich wie das Wort für "Küche". Sein nh klingt wie das gn in "Champagner".
  ja: 'Wörtlich: "Was den Ehemann betrifft, ist das Kochen geschickt." «は» setzt das Thema, «が» nennt, worin er gut ist.'
marry-in-june:
  from: c6f9e8
  labels: wir | heiraten | in | Juni
  keywords: Hochzeit, verlobt, Ehe, Trauung, Termin, Verlobung
  glosses: one = man
  en: Die Form auf "-ing" dient für eine Zukunft, die schon feststeht. «Getting», werden, zeigt den Übergang zum Verheiratetsein.
  tr: «Evlen-» kommt von «ev-», Haus. Heiraten heißt also zu einem Zuhause kommen.
  es: «Nos casamos» ist auch die Vergangenheit. Nur der Zusammenhang sagt, ob dieser Juni bevorsteht oder vorbei ist.
  de: «Heiraten» kommt ohne "uns" aus, das die romanischen Sprachen hier setzen. Dafür hat der Monat einen Artikel, versteckt in «im».
  fr: «On» ist das gesprochene "wir", mit dem Verb im Singular. Ohne «se» würdet ihr jemand anderen verheiraten.
  it: Ein fester Plan steht im Präsens. Vor Monaten steht meist «a», und man schreibt sie klein.
  pt: «Vamos» mit Infinitiv ist die Zukunft des Alltags. Gesprochen fällt «nos» in Brasilien oft weg.
  ja: Die Monate sind gezählt, der Juni ist «六月», Monat sechs. «んだ» gibt den Ton einer persönlichen Neuigkeit.
grandma-taught:
  from: f2a62f
  labels: meine | Oma | beibringen | mir | das
  keywords: Großmutter, Omi, gelernt, Rezept, Tradition, beibringen
  glosses: my = meine | me = mir | fr:taught = gelehrt | it:taught = gelehrt | by = von
  en: «Taught» nimmt zwei Objekte hintereinander, erst die Person, dann den Stoff. Ein "to" steht nicht dazwischen.
  tr: «Anneanne-» heißt "Mutter-Mutter", die Mutter des Vaters ist "babaanne". Das Wort steht direkt vor dem Verb und ist damit betont.
  es: «Enseñó» heißt "lehrte" und "zeigte". Verschiebst du die Betonung, ist "enseño" "ich lehre".
  de: Das Objekt «das» eröffnet den Satz, und das Subjekt kommt spät, ähnlich wie im Türkischen. Im Englischen steht die Oma vorn.
  fr: «Appris» heißt "gelernt" und "beigebracht", und «m'» zeigt, wem. «Mamie» ist die Oma, nicht die Mami.
  it: Die Oma ist die Neuigkeit und kommt darum zuletzt. Vor einem weiteren Pronomen wird "mi" zu «me».
  pt: «Avó», mit offenem o, ist die Großmutter. Mit geschlossenem ist "avô" der Großvater.
  ja: «教わった» heißt "bekam beigebracht", du bist also das ungenannte Subjekt. Sprich das a lang, denn "obachan" ist eine Tante.
father-retired:
  from: 0cebd0
  labels: mein | Vater | sein | im Ruhestand
  keywords: Papa, Rentner, Ruhestand, pensioniert, Pension, Pensionist
  en: «Is retired» beschreibt sein Leben jetzt. Ohne «is» berichtet der Satz von dem Tag, an dem er aufhörte.
  tr: «Emekli» kommt von «emek-», Arbeit oder Mühe. Es meint jemanden, der seine Arbeit geleistet hat.
  es: «Jubilado» ist mit "Jubiläum" verwandt. Es heißt aber schlicht "im Ruhestand".
  de: «In Rente» benennt den Ruhestand nach dem Geld, das man bekommt, wie im Italienischen. Die englische Zeile sagt dagegen "zurückgezogen".
  fr: «Retraite» ist der Ruhestand, die Rente dazu und auch ein Rückzug.
  it: 'Man ist "in Pension" wie an einem Ort und geht auch dorthin: "andare in pensione". Das gilt für alle, nicht nur für Beamte.'
  pt: «É» behandelt «aposentado» wie einen Beruf. In Portugal ist ein Rentner "reformado".
  ja: Gegenüber Außenstehenden ist dein Vater schlicht «父». Zu Hause nennst du ihn "otōsan".
how-met:
  from: 44b05a
  labels: wie | ihr | zwei | kennenlernen
  keywords: Paar, begegnet, Beziehung, Liebesgeschichte, getroffen, kennenlernen
  glosses: did = tatet | are = seid | you-are = ihr-seid | pt:met = kennenlernten | two-people = die-zwei | how-doing = wie
  en: «You» hat keine eigene Form für "ihr", darum zeigt «two», dass du das Paar meinst. Das "euch" wird mitgedacht.
  tr: «Tanı-» heißt "kennen", und «-ş-» ergänzt "einander". Die Endung «-nız» ist hier ein echter Plural, keine Höflichkeit.
  es: In dieser Vergangenheitsform heißt "kennen" kennenlernen. In Spanien fragt man Freunde "¿cómo os conocisteis?".
  de: Das Deutsche "lernt kennen", wo den romanischen Zeilen "sich kennen" in einer Vergangenheitsform genügt. Und «ihr» zeigt schon, dass mehrere gemeint sind.
  fr: Im lockeren Gespräch kann das Fragewort am Ende stehen. Das erste «vous» ist das Paar, das zweite heißt "einander".
  it: «Vi» macht es gegenseitig, und solche Verben bilden das Perfekt mit "sein". Bei zwei Frauen heißt es "conosciute".
  pt: '"Você" bekommt in «vocês» einfach ein Plural-s. «Conheceram» ist das Kennenlernen, sich treffen heißt "se encontrar".'
  ja: «二人», zwei Personen, steht für "ihr". «知り合った» verbindet "kennen" mit einem Verb, das "einander" ergänzt.
baby-sleeping:
  from: 55b3b3
  labels: das | Baby | schlafen
  keywords: Säugling, Mittagsschlaf, leise, Kind, eingeschlafen, Ruhe
  en: Für das, was gerade geschieht, nimmt das Englische hier «is» und «-ing». "The baby sleeps" beschriebe eine Gewohnheit.
  tr: Ein bloßes Subjekt versteht man als "das" Baby. «Bebek» heißt auch die Puppe.
  es: Das o von "dormir" wird in «durmiendo» zu u. Ein Mädchen ist "la bebé".
  de: «Das Baby» ist sächlich, ob Junge oder Mädchen. Die romanischen Sprachen haben kein sächliches Nomen und nehmen hier die männliche Form.
  fr: «Bébé» ist auch bei einem Mädchen männlich. «Dort» heißt "schläft" und hat mit unserem "dort" nichts zu tun.
  it: Die Verlaufsform bildet man mit «sta», nicht mit "è". Ein «bambino» bleibt man, bis man etwa zehn ist.
  pt: Gesprochen schrumpft «está» zu "tá". In Brasilien heißt ein Baby auch "neném".
  ja: «赤ちゃん» ist "rot" plus das zärtliche «-ちゃん», nach der Hautfarbe eines Neugeborenen.
family-big:
  from: 5e226f
  labels: unsere | Familie | sein | groß
  keywords: Großfamilie, Verwandte, viele, Geschwister, kinderreich
  glosses: our = unsere | the = die
  en: «Big» meint hier die Zahl der Mitglieder. In Großbritannien kann «family» auch mit einem Verb im Plural stehen.
  tr: Eine Familie mit vielen Mitgliedern ist «kalabalık», voller Menschen, wie eine belebte Straße.
  es: «Grande» meint hier die Größe. Vor dem Nomen wird es zu "gran" gekürzt und heißt eher "großartig".
  de: «Unsere» richtet sich nach «Familie», «groß» hinter dem Verb aber nicht. Französisch und Italienisch gleichen hier auch das Adjektiv an.
  fr: «Grande» kann alle Cousins einschließen. Eine "famille nombreuse" hat drei oder mehr Kinder.
  it: Eine große Familie ist "zahlreich". Wörter wie "madre" verlieren beim Possessivpronomen den Artikel, «famiglia» behält ihn.
  pt: «Nossa» ist weiblich wie «família», egal wer "wir" sind. Allein ausgerufen heißt es "wow".
  ja: '«うち», Zuhause, steht für "wir". "Groß" ist die Vorsilbe «大-», der Satz sagt also: Wir sind eine Großfamilie.'
who-is-oldest:
  from: c53b0f
  labels: wer | sein | der | am meisten | alt
  keywords: Erstgeborener, Alter, Geschwister, älter, alt, Jüngste
  glosses: en/oldest = Älteste
  en: Die Endung «-est» bildet wie bei uns den Superlativ. In der Familie hörst du auch "eldest".
  tr: Für "der Älteste" sagt man "der Größte". «En» setzt das Adjektiv in den Superlativ, und das «-ü» am Ende ergänzt "von ihnen".
  es: «Mayor» heißt "älter", und «el» macht daraus "der Älteste". Unter Schwestern fragst du nach "la mayor".
  de: «Älteste» kommt direkt von "alt". Türkisch und Italienisch fragen nach dem "Größten", das Japanische nach dem "Obersten".
  fr: Für den Erstgeborenen gibt es ein eigenes Nomen, «aîné». Auch der Jüngste hat eins, "benjamin".
  it: Unter Geschwistern meint «grande» das Alter. «Più» heißt "mehr", und der Artikel davor macht den Superlativ daraus.
  pt: «Mais velho» passt auch für ein kleines Kind. Das Nesthäkchen hat in Brasilien einen eigenen Namen, "caçula".
  ja: Geschwister werden von oben nach unten gereiht. Der Älteste ist also "Nummer eins oben".
grandfather-died:
  from: 1bf639
  labels: mein | Großvater | versterben
  keywords: gestorben, Tod, Opa, Beerdigung, Trauer, Beileid
  en: '«Passed away» ist die schonende Art, "starb" zu sagen. Vorsicht: "Passed out" heißt "wurde ohnmächtig".'
  tr: «Vefat», aus dem Arabischen, ist respektvoller als "öldü", starb. Man antwortet mit "başınız sağ olsun".
  es: «Falleció» sagt man vor allem von Menschen. Es ist respektvoller als "murió", das auch zu einer Pflanze passt.
  de: Die Vorsilbe macht «verstorben» feierlicher als "gestorben". Die anderen Zeilen ersetzen ihr gewöhnliches Verb für "sterben" durch einen anderen Ausdruck.
  fr: «Est décédé» ist wie bei uns ein Perfekt mit "sein". Es klingt zurückhaltender als "est mort".
  it: Das schonende «è mancato» nimmt das Verb "fehlen", dasselbe wie in "mi manchi", du fehlst mir.
  pt: «Faleceu» ist sanfter als "morreu", starb. Die übliche Antwort ist "meus sentimentos", mein Beileid.
  ja: Das Verb klingt wie "verschwinden" und meidet das harte "shinu", sterben. «祖父» sagst du von deinem eigenen Großvater.
they-divorced:
  from: 303d93
  labels: sie | sich scheiden lassen | das | letztes | Jahr
  keywords: Scheidung, getrennt, Trennung, Ehe, Ex, scheiden lassen
  glosses: got = wurden | past = vergangen | pt:divorced = schieden | tr:past = Vergangenheit | gone-year = Vorjahr | gone = vorig
  en: «Last year» steht wie bei uns ohne Artikel und Präposition. "In the last year" hieße in den letzten zwölf Monaten.
  tr: Das Verb kommt von «boş-», leer oder frei. «-lar», die Pluralendung der Nomen, heißt hier "sie".
  es: Das Paar scheidet "sich" selbst, mit «se». "Letztes Jahr" heißt wörtlich "das vergangene Jahr", mit Artikel und nachgestelltem Adjektiv.
  de: Im Deutschen scheidet das Gericht, darum steht das Passiv «wurden». Die romanischen Zeilen stehen im Aktiv.
  fr: Heiraten ist im Französischen reflexiv, sich scheiden lassen aber nicht. Hinter dem Nomen heißt «dernier» "vorig".
  it: «Hanno» und «anno» klingen genau gleich. Nur das stumme h unterscheidet "sie haben" von "Jahr".
  pt: «Eles» umfasst Mann und Frau zusammen. In Brasilien sagt man oft nur "se separaram", sie haben sich getrennt.
  ja: Für das Paar steht hier «二人», die zwei, statt eines Pronomens. «離婚» schreibt sich "trennen" plus "Ehe".
pick-up-kids:
  from: 7d4d19
  labels: ich | abholen | die | Kinder
  keywords: Schule, Kita, Kindergarten, abholen, Kind, Hort
  glosses: pick = aufnehmen | fr:go = gehe | it:go = gehe
  en: '«Pick up» heißt hier "abholen". «Up» kann auch auf «the kids» folgen, und einem Pronomen muss es folgen: "pick them up".'
  tr: «Ben» direkt vor dem Verb sagt, dass du es übernimmst. Die Zeitform von «alırım» dient auch für Angebote.
  es: Das Präsens macht das Angebot, und mit «yo» meldest du dich dafür. Menschen als Objekt bekommen «a».
  de: '"Abholen" wird getrennt, und «ab» steht am Satzende. Französisch, Italienisch und Japanisch nehmen hier zwei Verben, eines davon "gehen".'
  fr: «Chercher» allein heißt "suchen". Nach "gehen" bedeutet es "abholen".
  it: Abholen heißt "nehmen gehen". «Io» hinter dem Verb sagt "überlass das mir".
  pt: «Crianças» ist immer weiblich, auch bei lauter Jungen. «Busco» heißt hier "ich hole ab", nicht "ich suche".
  ja: Du gehst ihnen entgegen. «私が» darf hier nicht fehlen, denn es geht darum, wer geht.
have-boyfriend:
  from: 507fe6
  labels: du | haben | ein | fester Freund
  keywords: Single, Partner, Beziehung, vergeben, Freundin, fester Freund
  glosses: it/Hai = du-hast
  en: Ein «boyfriend» ist der feste Freund, in jedem Alter. Jeder andere Freund ist einfach ein "friend".
  tr: Einen "männlichen Freund" versteht man als festen Freund. "Sevgilin var mı?" fragt dasselbe, ohne ein Geschlecht zu nennen.
  es: Fragst du nach dem Beziehungsstand, steht kein Artikel. «Novio» ist auch der Bräutigam.
  de: «Freund» ist im Deutschen doppeldeutig, wie das französische "copain". Englisch, Spanisch und Portugiesisch haben ein eindeutiges Wort.
  fr: «Copain» ist ein Kumpel, doch wer einen "hat", hat einen festen Freund. Unter Freunden genügt zum Fragen die steigende Stimme.
  it: «Ragazzo» heißt "Junge", nach "haben" aber meist "fester Freund". Man sagt auch "fidanzato", mit oder ohne Verlobung.
  pt: In «namorado» steckt "amor". Es gibt auch ein Verb, du kannst also einfach "você namora?" fragen.
  ja: Zwei Wörter und eine steigende Stimme genügen. «彼氏» kommt von «彼», er, das auch allein den festen Freund meinen kann.
visit-aunt:
  from: 06894f
  labels: wir | besuchen | meine | Tante
  keywords: Verwandte, Besuch, Onkel, Familie, vorbeischauen, Verwandtschaft
  glosses: my = meine | one = man | tr/ziyaret = Besuch | fr/visite = Besuch
  en: Das kann gerade geschehen oder ein Plan sein. Ein Wort, «aunt», gilt wie bei uns für beide Seiten der Familie.
  tr: «Teyze-» ist die Schwester der Mutter. Die des Vaters heißt "hala", die Frau eines Onkels "yenge".
  es: Das erste «a» gehört zur Zukunftsform. Das zweite kennzeichnet eine Person als Objekt, ein Museum bekäme es nicht.
  de: «Be-» macht aus dem Suchen einen Besuch, im Italienischen geht man jemanden "finden". «Tante» lässt die Seite der Familie offen, anders als im Türkischen.
  fr: Einer Person stattet man einen Besuch ab, mit «rend visite à». Das Verb "visiter" gilt für Orte.
  it: Jemanden besuchen heißt ihn "finden gehen". Bei Menschen heißt "visitare" meist ärztlich untersuchen, wie bei der Visite.
  pt: Zwischen «vamos» und dem Infinitiv steht nichts. Kinder in Brasilien nennen auch Lehrerinnen und Mütter von Freunden «tia».
  ja: Das erste «に» nennt, wen du triffst, das zweite, wozu du gehst. «おば» ohne "-san" ist die eigene Tante.
sons-twins:
  from: 64af24
  labels: unsere | Söhne | sein | Zwillinge
  keywords: Jungen, Kinder, eineiig, Brüder, Sohn, Buben
  glosses: our = unsere | the = die
  en: «Twins» ist mit "two" verwandt, wie "Zwillinge" mit "zwei". Ob sie eineiig sind, sagt es nicht.
  tr: «İkiz» kommt von «iki-», zwei, und braucht hier keine Pluralendung. Drillinge sind "üçüz", von "üç", drei.
  es: «Gemelos» sind meist eineiig, zweieiige heißen "mellizos". «Son» heißt "sind", nicht "Sohn".
  de: «Söhne» sind eindeutig Jungen. Im Spanischen, Italienischen und Portugiesischen könnte auch eine Tochter dabei sein.
  fr: «Fils» lautet für einen Sohn und mehrere gleich, mit stummem l. Zwillingsmädchen sind "jumelles", wie das Fernglas.
  it: Ein Sohn ist "nostro figlio", im Plural kehrt der Artikel «i» zurück. «Gemelli» ist wie bei uns auch das Sternzeichen.
  pt: Die männlichen Formen «filhos» und «gêmeos» passen auch zu Junge und Mädchen. Zwei Mädchen sind "gêmeas".
  ja: Nomen haben keinen Plural, aber «-たち» kennzeichnet eine Gruppe von Menschen. «双子» schreibt sich "Paar" plus "Kind".
listen-to-mom:
  from: 9e4618
  labels: hören | auf | deine | Mama
  keywords: Mutter, gehorchen, brav, folgen, Erziehung, Mutti
  glosses: your = deine | the = die | en/Listen = hör | tr/dinle = hör | fr/Écoute = hör | it/Ascolta = hör | pt/Escuta = hör | ja/聞いて = hör
  en: «Listen to» heißt "zuhören" und hier "auf jemanden hören". In Großbritannien steht "mum" statt «mom».
  tr: Der eine Buchstabe «-n-» heißt "deine". Die Mutter ist direktes Objekt, ein "auf" gibt es nicht.
  es: «Hazle caso» ist Hören im Sinn von Gehorchen. «-le» weist auf «tu mamá» voraus, sie kommt also zweimal vor.
  de: Erst «auf» macht aus dem Hören ein Gehorchen. Türkisch, Französisch und Italienisch nehmen hier einfach ihr Verb für "zuhören".
  fr: «Écoute» braucht kein "auf". Als Befehlsform verliert es das s von "tu écoutes".
  it: In der Familie ist sie «la mamma», die Mama, und niemand muss sagen, wessen.
  pt: Gesprochen mischt man in Brasilien «escuta», die Befehlsform zu "tu", mit «sua», das zu "você" gehört. Im Lehrbuch steht "escute".
  ja: Du hörst auf die Dinge, die sie sagt. Mit «言うことを聞いて» fordert man ein Kind zum Gehorchen auf.
get-along:
  from: 559c31
  labels: wir | sich verstehen | gut
  keywords: auskommen, Verhältnis, Beziehung, vertragen, befreundet, Geschwister
  glosses: get = kommen | one = man | the = die
  en: Weder «get» noch «along» verrät allein die Bedeutung, ähnlich wie bei "auskommen". Britisch heißt es "get on".
  tr: «Anla-» heißt "verstehen", und «-ş-» macht es gegenseitig. Das ist genau unser "sich verstehen".
  es: Ihr "tragt euch" gut, fast wie in "sich vertragen". Wenn nicht, ersetze «bien» durch "mal".
  de: Im Deutschen «verstehen» sich Freunde, wie im Türkischen. Im Französischen "hören" sie sich, im Spanischen "tragen" sie sich.
  fr: Ihr "hört" euch gut. Das Verb hieß früher "verstehen", ein Sinn, der in "Entente" weiterlebt.
  it: Ihr "geht im Einklang", und das sagt schon, dass es gut läuft. Mit "siamo" seid ihr euch nur in einer Sache einig.
  pt: «A gente», "die Leute", ist das alltägliche "wir", mit dem Verb im Singular. Sich verstehen heißt "sich gut geben".
  ja: «仲» ist, wie es zwischen Menschen steht, und hier steht es gut. Enge Freunde sind "nakayoshi".
uncles-car:
  from: e84596
  labels: das (dort) | sein | das (Auto) | mein | Onkel | Auto
  keywords: wessen, gehören, Besitzer, Wagen, Verwandter, Fahrzeug
  en: Das erste «-'s» ist kurz für "is". Das zweite zeigt wie unser Genitiv-s den Besitzer und lässt keinen Platz für "the".
  tr: Besitzer und Besitz sind beide gekennzeichnet, mit «-ın» und «-sı». «Amca-» ist der Bruder des Vaters, ein Bruder der Mutter heißt "dayı".
  es: Erst kommt die Sache, dann nach «de» ihr Besitzer. In Spanien ist ein «carro» ein Karren, das Auto heißt dort "coche".
  de: Gesprochenes Deutsch nimmt «von» statt des Genitivs und baut den Satz so wie die romanischen Sprachen. Englisch, Türkisch und Japanisch nennen den Onkel zuerst.
  fr: Einen Genitiv gibt es nicht, der Besitzer folgt mit «de», von. Ein französischer "car" ist ein Reisebus.
  it: «Auto» endet auf o, ist aber weiblich, als Kurzform von "automobile". Darum heißt es «quella».
  pt: «Aquele» ist von euch beiden weit weg, "esse" nah beim Gegenüber. «Do» verschmilzt "de" mit einem Artikel.
  ja: «の» wirkt wie unser Genitiv-s, mit dem Besitzer vorn. «あれ» zeigt auf etwas, das von euch beiden entfernt ist.
became-grandmother:
  from: 57c91d
  labels: ich | werden | Großmutter
  keywords: Großmutter, Enkel, Enkelkind, Großeltern, Geburt, Opa
  glosses: a = eine | turn = verwandeln | ja:into = zu | fr/devenue = geworden | it/diventata = geworden
  en: «Became» heißt "wurde", nicht "bekam", und vor «grandmother» steht anders als bei uns «a». Jede weitere Generation bringt ein "great", wie unser "Ur-".
  tr: «Babaanne», Mutter des Vaters, zeigt, dass es das Kind deines Sohnes ist. Bei dem einer Tochter wirst du "anneanne".
  es: Ein allgemeines Verb für "werden" fehlt dem Spanischen, hier "verwandelst" du dich. Ein Mann sagt "abuelo".
  de: «Bin» und «geworden» umklammern die neue Rolle. «Oma» lässt offen, von welcher Seite, was das Türkische hier sagt.
  fr: «Devenue» bekommt ein weibliches e, «grand» in «grand-mère» aber nicht. Ein Mann ist "devenu grand-père".
  it: Mit «sono» richtet sich das Partizip nach der Sprecherin. Ein Mann sagt "sono diventato nonno". Eine «nonna» ist keine Nonne.
  pt: «Virei», "ich drehte", ist in Brasilien das alltägliche "ich wurde". Ein Mann sagt "avô".
  ja: «に» nennt, wozu du wirst. Viele würden sagen "mago ga umaremashita", ein Enkelkind wurde geboren.
cousin-abroad:
  from: 4abb0c
  labels: mein | Cousin | studieren | im Ausland
  keywords: Auslandsstudium, Universität, Austausch, Student, Vetter, Cousine
  glosses: the = dem | at-the = in-dem
  en: «Cousin» verrät kein Geschlecht. «Abroad» braucht kein "in" oder "to" davor.
  tr: «Okuyor» heißt auch "liest". Im Ausland ist «yurt dışında», außerhalb der Heimat.
  es: Das Ausland ist "das Fremde", und «extranjero» heißt auch Ausländer. Eine Cousine ist eine "prima".
  de: «Cousin» ist eindeutig ein Mann, was Englisch, Türkisch und Japanisch offenlassen. Dem Japanischen genügt für «studiert im Ausland» ein Verb.
  fr: «Étranger» ist der Fremde, der Ausländer und das Ausland. Die weibliche Form ist wie bei uns "cousine".
  it: «All'estero» heißt "im Ausland" und "ins Ausland". Eine Cousine ist eine "cugina".
  pt: In Brasilien ist der Rest der Welt das «exterior», das Äußere. In Portugal sagt man "no estrangeiro".
  ja: «留学» ist ein Wort für das Auslandsstudium, ein eigenes "im Ausland" ist darum unnötig.
never-argue:
  from: 51bb7c
  labels: sie | nie | streiten
  keywords: Streit, zanken, Krach, Paar, niemals, harmonisch
  en: «Never» steht vor dem Verb und genügt als Verneinung. Ein "don't" gibt es darum nicht.
  tr: «Hiç» und das verneinte Verb ergeben hier zusammen "nie". «-mez-» ist die Verneinung für Gewohnheiten.
  es: «Discuten» sieht aus wie "diskutieren", meint aber meist Streit. Steht «nunca» vorn, ist kein "no" nötig.
  de: «Nie» folgt dem Verb, das hier an zweiter Stelle steht, und verneint allein. Türkisch, Französisch und Italienisch brauchen hier zwei Teile.
  fr: «Jamais» ersetzt "pas" als Partner von «ne». Das «-ent» von «disputent» ist stumm.
  it: «Non» und «mai» ergeben zusammen eine Verneinung. «Litigano» ist ganz normales Streiten, ohne ein "sich".
  pt: «Brigam» reicht vom Zank bis zur Schlägerei. Bei zwei Frauen nimmst du "elas".
  ja: «全然» und die Verneinung «-ない» ergeben "überhaupt nicht". «あの二人», die zwei, klingt natürlicher als ein Pronomen.
marry-me:
  from: 51a1b0
  labels: wollen | du | heiraten | mit | mich
  keywords: Heiratsantrag, Antrag, Verlobung, Hochzeit, Liebe, Ehe
  glosses: will = willst | Q-you = Q-du
  en: «Will» behält hier seinen alten Sinn, unser "willst". Man heiratet jemanden direkt, ohne "with".
  tr: Man heiratet "mit" jemandem. «-ir» mit «misin» dahinter ist eine Bitte, ein Verb für "wollen" ist unnötig.
  es: Man verheiratet sich "mit" jemandem. "Con" und "mí" verschmelzen zu «conmigo».
  de: 'Im Deutschen heiratet man jemanden direkt: «mich». Im Türkischen, Spanischen und Portugiesischen heiratet man hier "mit" jemandem.'
  fr: «Épouser» nimmt ein direktes Objekt, anders als das alltägliche "se marier avec". Die Umstellung «veux-tu» passt zum feierlichen Moment.
  it: «Mi» gehört zu «sposare», darf aber vor beide Verben springen. "Vuoi sposarmi?" ist ebenso gut.
  pt: «Comigo» ist "mit mir" in einem Wort. Die Schulgrammatik setzt "se" zu «casar», beim Antrag fehlt es aber meist.
  ja: «くれる» erbittet die Handlung als Gefallen für den, der spricht. Damit sind "du" und "mich" schon klar.
brother-who-lives-here:
  from: 0c6c3c
  labels: ich | haben | Bruder | der | wohnen | hier
  keywords: Geschwister, Verwandter, Familie, Besuch, vor Ort, leben
  glosses: a = einen | big-brother-my = Bruder-mein | it/Ho = ich-habe
  en: Der Relativsatz folgt ohne Komma auf «brother». «Who» eröffnet ihn und darf als Subjekt von «lives» nicht fehlen.
  tr: Die Beschreibung steht vor dem Nomen, wie in "ein hier lebender Bruder". Die Endung «-yan» ersetzt das Relativpronomen.
  es: «Que» eröffnet den Relativsatz, bei Menschen wie bei Dingen. "Quien" kann es hier nicht ersetzen.
  de: «Der» richtet sich nach «Bruder» und schickt «wohnt» ans Ende. Türkisch und Japanisch stellen den ganzen Relativsatz vor das Nomen.
  fr: «Qui» ist das Subjekt des Relativsatzes, bei Menschen wie bei Dingen. Anders als "que" behält es vor «habite» seinen Vokal.
  it: «Che» eröffnet den Relativsatz und ändert sich weder nach Geschlecht noch nach Zahl. Das fragende "wer" ist ein anderes Wort, "chi".
  pt: «Que» folgt dem Nomen und steht für "der", "die" und "das". Das fragende "wer", "quem", passt hier nicht.
  ja: Ein Relativpronomen ist nicht nötig. Der ganze Teilsatz «ここに住んでいる» steht wie ein Adjektiv vor «兄», dem älteren Bruder.
moved-when-little:
  from: 4146a4
  labels: wir | umziehen | als | ich | war | klein
  keywords: Kindheit, Kind, Umzug, aufgewachsen, früher, umziehen
  glosses: en:moved = zogen-um | ja:moved = zog-um | one = man
  en: «When» heißt "wenn" und auch "als". Sein Teilsatz kann vorn oder hinten stehen, ohne umgestellt zu werden. «Moved» allein meint den Umzug.
  tr: Der Zeitsatz kommt zuerst, und die Endung «-ken» heißt "als", ganz ohne "war". «Ben» zeigt, dass nur du klein warst.
  es: Als Bindewort hat «cuando» keinen Akzent. «Yo» steht da, weil «era» auch "sie war" heißen könnte. Ein Mann sagt "niño".
  de: Für Einmaliges in der Vergangenheit hat das Deutsche «als» statt "wenn". Das Wort der englischen und der romanischen Zeilen deckt beides ab.
  fr: «Quand» verbindet ein Ereignis, «a déménagé», mit einem Zustand in einer anderen Vergangenheit, «étais». Ein Mann sagt "petit".
  it: Nach «quando» zeigt allein die Form «ero» den Wechsel von "wir" zu "ich". Ein Mann sagt "piccolo".
  pt: «Mudamos» kann Gegenwart oder Vergangenheit sein, der Teilsatz mit «quando» und «era» klärt das. Ein Mann sagt "pequeno".
  ja: Der Zeitsatz kommt zuerst und endet auf das Nomen «時», Zeit, das unser "als" ersetzt. Nur das letzte Verb zeigt die Vergangenheit.
mom-says-coming:
  from: b986b7
  labels: Mama | sagen | dass | sie | kommen
  keywords: Mutter, Mutti, unterwegs, ausrichten, Nachricht, gesagt
  glosses: the = die | come-that-will-her-OBJ = Kommen-ihr-OBJ | her = ihr
  en: '«That» leitet ohne Komma das Gesagte ein. Gesprochen fällt es oft weg: "Mom says she''s coming".'
  tr: Was sie sagt, wird ein Wort, "ihr künftiges Kommen", und steht vor «söylüyor». «-eceğ-» steht für "dass" und "wird" zugleich.
  es: «Que» darf hier nicht wegfallen, anders als unser "dass". «Viene» braucht kein Pronomen, denn es geht weiter um «mamá».
  de: Vor «dass» ist das Komma Pflicht, Englisch und die romanischen Sprachen setzen hier keins. Spanisch, Italienisch und Portugiesisch lassen auch das «sie» weg.
  fr: Das Bindewort "que" darf nicht fehlen und schrumpft vor dem Vokal von «elle» zu «qu'».
  it: «Che» leitet das Gesagte ein und darf hier nicht fehlen. Ein zusätzliches "lei" würde betonen, dass sie selbst kommt.
  pt: «Que» darf hier nicht fehlen. In Brasilien nennt man Pronomen meist, doch "ela" darf fehlen, wenn beide Verben dasselbe Subjekt haben.
  ja: Das Gesagte kommt zuerst und endet mit «って», einem lockeren Zitatwort wie "dass". Das Verb des Sagens steht zuletzt.
