help-me:
  from: 369b20
  labels: bitte | helfen | mir
  keywords: Hilfe, Notfall, SOS, Rettung, Gefahr, Notruf
  glosses: me = mir | en/help = helfen-Sie | tr/yardım = Hilfe | tr/edin = tun-Sie | fr/Aidez = helfen-Sie | it/aiuti = helfen-Sie | pt/ajude = helfen-Sie
  en: Das bloße Verb ist die Befehlsform. In echter Gefahr rufst du nur «help».
  tr: 'Man "macht" jemandem Hilfe, im Dativ wie bei uns: «bana». Der Ruf in echter Gefahr ist "imdat".'
  es: «-me» hängt an der Befehlsform. An alle in Hörweite rufst du "¡auxilio!" oder "¡socorro!".
  de: «Helfen» verlangt den Dativ «mir», wie im Türkischen. Im Englischen, Französischen und Italienischen ist die Person direktes Objekt.
  fr: Nach der bejahten Befehlsform wird hier "me" zu «moi» und folgt einem Bindestrich. In Gefahr rufst du "au secours".
  it: Bei der höflichen Befehlsform steht «mi» vorn, zu Freunden sagst du "aiutami". Der Hilferuf in einem Wort ist "aiuto".
  pt: In Brasilien steht «me» vor der Befehlsform, in Portugal heißt es "ajude-me". In Gefahr rufst du "socorro".
  ja: «助けて» bittet um Rettung, und man kann es allein rufen. Für Hilfe bei einer Arbeit heißt es "tetsudatte".
call-ambulance:
  from: 2f0f67
  labels: rufen | ein | Krankenwagen
  keywords: 112, Notarzt, Rettungswagen, Notruf, Rettung, Sanitäter, verletzt
  glosses: an = einen | en/Call = rufen-Sie | tr/çağırın = rufen-Sie | es/Llame = rufen-Sie | fr/Appelez = rufen-Sie | it/Chiami = rufen-Sie | pt/Chame = rufen-Sie
  en: Der Artikel heißt «an», weil ein Vokal folgt. In den USA sagt man oft nur "call 911".
  tr: «Çağırın» heißt herbeirufen, nicht zum Plaudern anrufen. Das bloße Nomen davor braucht kein "einen".
  es: Dieses «a» zeigt, wer gerufen wird, und ist kein Artikel. Zu mehreren sagst du "llamen".
  de: Das Deutsche sagt «Krankenwagen», wo Englisch, Türkisch und die romanischen Sprachen "Ambulanz" sagen. Bei uns ist das meist eine Abteilung der Klinik.
  fr: «Appelez» passt für einen Fremden wie für eine ganze Menge. In Frankreich nennt man oft den Rettungsdienst, "le SAMU".
  it: Der Apostroph in «un'» zeigt, dass das Nomen weiblich ist. Zu mehreren sagst du "chiamate".
  pt: «Chame» bittet darum, jemanden herbeizurufen. Eine Nummer wählen ist ein anderes Verb, "ligar".
  ja: «救急車» schreibt sich "retten", "dringend", "Wagen". Selbst im Notfall sagt man zu Fremden «ください».
wallet-stolen:
  from: bb7351
  labels: mein | Geldbeutel | stehlen
  keywords: Portemonnaie, Brieftasche, Taschendieb, Diebstahl, geklaut, Geldbörse
  glosses: one = man | wallet-my = Geldbeutel-mein
  en: Das Passiv mit «was» lässt den Dieb weg. Eine Sache ist «stolen», gestohlen, ein Mensch "robbed", bestohlen.
  tr: «Çal-» heißt "stehlen", und «-ın-» bildet das Passiv ohne Hilfsverb.
  es: Das Verb steht im unbestimmten Plural, "sie stahlen", auch wenn es nur ein Dieb war. In Mexiko und Spanien heißt der Geldbeutel "cartera".
  de: Das Deutsche nimmt das Passiv mit «wurde». Die romanischen Sprachen bleiben hier im Aktiv und nehmen ein unbestimmtes "man" oder "sie".
  fr: «On», man, ist der unbekannte Dieb. Du kommst zweimal vor, als Opfer in «m'» und als Besitzer in «mon».
  it: «Hanno», "sie haben", lässt offen, wer es war. «Mi» nennt das Opfer, darum braucht der Geldbeutel kein "mein".
  pt: Ein Verb im Plural ohne Subjekt heißt "irgendwer war es". Mit "eles" wären bestimmte Leute gemeint.
  ja: Das Verb steht im Passiv, und doch bleibt der Geldbeutel sein Objekt. Das ungenannte Subjekt bist du, der Bestohlene.
cannot-breathe:
  from: 613a04
  labels: ich | können | nicht | atmen
  keywords: Atemnot, Asthma, atmen, ersticken, kurzatmig, Notfall
  glosses: fr:manage = schaffe
  en: «Can't» meint genau diesen Moment, denn "can" hat keine Verlaufsform. Das Verb «breathe» hat einen langen Vokal, anders als das Nomen "breath".
  tr: Atmen heißt "Atem nehmen". Der eine Vokal «-a-» vor «-mı-» macht aus "nicht" "nicht können".
  es: «No» steht vor beiden Verben. Bist du nur kurzatmig, sag "me falta el aire", mir fehlt die Luft.
  de: Im Deutschen bekommt man «keine Luft», ganz ohne "können" und "atmen". Englisch und Spanisch sagen dagegen "ich kann nicht atmen".
  fr: «Arrive» mit «à» heißt etwas schaffen. Es zeigt, dass du es versuchst und es nicht geht.
  it: «Riesco» ist das "können" der Anstrengung. "Non posso" klänge, als ob etwas es verbietet oder verhindert.
  pt: «Consigo» steht für das, was du schaffst, "posso" eher für das, was du darfst.
  ja: Der Atem ist das Subjekt, und er ist nicht machbar. Fällt das Atmen nur schwer, sag "iki ga kurushii desu".
was-accident:
  from: 226d3f
  labels: es | gab | ein | Unfall
  keywords: Autounfall, Zusammenstoß, Verkehrsunfall, Crash, Straße, Unglück
  glosses: tr:happened = passierte | fr/y = da | it/C' = da
  en: «There's» ist hier kurz für "there has". Das Perfekt stellt es als Neuigkeit dar.
  tr: Für Ereignisse steht «oldu», geschah oder wurde. "Kaza var" meldet einen Unfall, der gerade da ist.
  es: «Hubo» ist die Vergangenheit von "hay" und steht für Ereignisse. In Spanien sagt man für eben Geschehenes "ha habido".
  de: Im Deutschen «gab» es etwas, und der Unfall ist Objekt, daher «einen». Im Englischen, Türkischen und Italienischen ist er das Subjekt.
  fr: «Il y a» ist mit "haben" gebildet. Seine Vergangenheit heißt darum wörtlich "es hat dort gehabt".
  it: «Incidente» ist das normale Wort für einen Unfall, egal wie schwer. "Accidente" hört man vor allem in Flüchen.
  pt: «Houve» klingt genau wie "ouve", hört. Locker sagt man in Brasilien "teve um acidente".
  ja: Das Verb für Dinge, die es gibt, dient auch für Ereignisse. «が» stellt den Unfall als Neuigkeit vor.
house-on-fire:
  from: 14a905
  labels: das | Haus | sein | in Brand
  keywords: Feuer, Brand, Rauch, Flammen, Feuerwehr, 112
  en: «On fire» ist eine feste Wendung für einen Brand, den niemand wollte. Alarm schlägst du mit «fire».
  tr: Ein Verb genügt, und wie bei uns "brennt" damit auch eine Lampe. Der Alarmruf ist "yangın var".
  es: Diese «llamas» sind Flammen, keine Tiere. Alarm schlägst du mit "¡fuego!".
  de: Das Verb «brennt» genügt, wie im Türkischen. Die übrigen Zeilen haben eine Wendung mit "Feuer" oder "Flammen".
  fr: 'Das Haus ist "in" Feuer. Der Alarmruf hat eine andere Präposition: "au feu".'
  it: Ein brennendes Haus "geht zu Feuer". Mit "è" hieße «a fuoco», dass es scharf gestellt ist.
  pt: Wörtlich "fängt" das Haus gerade Feuer, gemeint ist in Brasilien aber einfach, dass es brennt. In Portugal sagt man "está a arder".
  ja: «火事» ist ein Brand, der Schaden anrichtet, kein Lagerfeuer. Der Alarmruf ist "kaji da".
take-to-hospital:
  from: 6056fb
  labels: bringen | mich | zu | das | Krankenhaus
  keywords: Notaufnahme, Klinik, Spital, Arzt, Taxi, Notfall
  glosses: "en/Take = bringen-Sie | tr/götürün = bringen-Sie | fr/Emmenez = bringen-Sie | it/porti = bringen-Sie | pt/leve = bringen-Sie | es/al = zum : zu + dem | it/all' = zum : zu + dem"
  en: In den USA heißt es «the hospital», auch wenn jedes recht ist. In Großbritannien fehlt bei Patienten der Artikel.
  tr: «Hastane-» ist wie bei uns das Haus für "hasta", Kranke. «Götürün» bringt jemanden von hier weg, "getirin" bringt ihn her.
  es: «Al» ist "a" und "el", verschmolzen. Das h von «hospital» ist stumm, und die Betonung liegt am Ende.
  de: «Ins» legt nahe, dass du als Patient hineinkommst, "zum" nennt nur das Fahrtziel. Die anderen Zeilen sagen einfach "zu".
  fr: Mit «emmenez» nimmt man Menschen mit, mit "emportez" Dinge. Der Akzent in «hôpital» steht für ein verlorenes s.
  it: «Porti» gilt wie "bringen" für beide Richtungen, hinbringen und herbringen. «All'» ist "a", vor einem Vokal mit dem Artikel verbunden.
  pt: Gesprochen kann ein Satz in Brasilien mit «me» beginnen, in Portugal heißt es "leve-me". Die Notaufnahme ist der "pronto-socorro".
  ja: Jemanden hinbringen heißt "führen und gehen". Verwechsle «病院» nicht mit "biyōin", dem Schönheitssalon.
anyone-hurt:
  from: 05a6cf
  labels: sein | jemand | verletzt
  keywords: Verletzte, verwundet, Unfall, Erste Hilfe, alles in Ordnung, Verletzung
  en: In Fragen steht lieber «anyone» als "someone". «Hurt» ist hier ein Adjektiv und heißt "verletzt".
  tr: «Yaralı» ist «yara-» (Wunde) plus «-lı» (mit). Allein stehend meint es einen Verletzten.
  es: «Herido» bleibt nach «alguien» männlich, egal wer es am Ende ist.
  de: «Jemand» passt in Aussagen und Fragen, das Englische nimmt in Fragen meist "anyone" statt "someone". Türkisch und Japanisch fragen hier, ob es Verletzte gibt.
  fr: «Blessé» heißt "verletzt" und steckt in unserer "Blessur". Mit Blässe hat es nichts zu tun.
  it: Mit fallender Stimme melden dieselben Wörter, dass jemand verletzt ist. Rettungskräfte fragen oft "ci sono feriti?".
  pt: «Ferido» klingt nach einer echten Verletzung. Nach einem kleinen Sturz fragt man in Brasilien "alguém se machucou?".
  ja: Du fragst, ob eine "Verletzungsperson" existiert. «います» ist das "es gibt" für Lebewesen.
daughter-missing:
  from: 35cc5e
  labels: meine | Tochter | verschwinden
  keywords: vermisst, Kind, verloren, weg, suchen, nicht finden
  glosses: my = meine | es:disappeared = verschwand
  en: «Missing» beschreibt die Person, die nicht zu finden ist. Mit Objekt, wie in "missing me", ist es ein Gefühl.
  tr: «Kız-» ist jedes Mädchen. Mit «-ım», mein, wird sie deine Tochter.
  es: Das Spanische meldet das Ereignis, in der Vergangenheit. Hat sie sich nur im Laden verlaufen, sag "se perdió".
  de: «Ist verschwunden» meldet das Ereignis und den Zustand zugleich. Das Englische nennt hier nur den Zustand, Türkisch und Spanisch nur das Ereignis.
  fr: «Fille» heißt "Mädchen" und "Tochter". Mit «ma» ist hier deine Tochter gemeint.
  it: Bei einem Verwandtschaftswort im Singular steht vor «mia» meist kein Artikel. Für einen Sohn sagst du "mio figlio è scomparso".
  pt: «Sumiu» ist das brasilianische Alltagswort. Im Polizeibericht und in Portugal hieße es "desapareceu".
  ja: Sie ist "nicht da geworden". Das bloße «娘» ist die eigene Tochter, die von anderen heißt "musumesan".
borrow-phone:
  from: ff1e31
  labels: können | ich | benutzen | Ihr | Telefon
  keywords: Handy, ausleihen, anrufen, telefonieren, Smartphone, leihen
  glosses: your = Ihr | the = das
  en: «Use» klingt nach einem kurzen Anruf an Ort und Stelle. "Borrow" könnte heißen, dass du das Telefon mitnimmst.
  tr: 'Beide Personen sind Endungen: «-unuz-» ist das höfliche "Ihr", «-yim» an der Fragepartikel heißt "ich".'
  es: «Su» ist das höfliche "Ihr" und auch "sein" oder "ihr". Viele würden fragen "¿me presta su teléfono?", leihen Sie es mir?
  de: Nur der Großbuchstabe trennt «Ihr» von "ihr". Auch Spanisch und Italienisch borgen die Höflichkeitsform bei der dritten Person.
  fr: Benutzen heißt «utiliser». Mit dem kürzeren "user" würdest du das Telefon abnutzen.
  it: Das höfliche "Ihr" ist das Wort für "sein" oder "ihr". Es ist männlich wie «telefono», egal wem das gehört.
  pt: «Telefone» ist jedes Telefon. Das Handy heißt in Brasilien "celular", in Portugal "telemóvel".
  ja: Im Japanischen "leiht" man sogar, was an seinem Platz bleibt, etwa eine Toilette. Das bescheidene «お借り» zeigt, dass du es dir leihst.
leave-me-alone:
  from: 3da3f8
  labels: lassen | mich | in Ruhe
  keywords: geh weg, hau ab, aufhören, Belästigung, nerven, verschwinde
  glosses: en/Leave = lass | tr/bırak = lass | fr/Laisse = lass | pt/deixa = lass | ja/ほっといて = lass-in-Ruhe
  en: «Alone» heißt hier "unbehelligt", nicht "allein". Du kannst das mitten in einer Menge sagen.
  tr: «Rahat» heißt "bequem" oder "ungestört". Mit "yalnız", allein, würdest du um Zeit für dich bitten.
  es: Du willst "in Frieden" gelassen werden. "Déjame solo" oder "sola" bittet nur um Zeit für dich.
  de: Im Deutschen lässt man jemanden in «Ruhe», im Spanischen, Italienischen und Portugiesischen "in Frieden". Das Englische sagt "allein" und meint dasselbe.
  fr: «Tranquille» lautet für Mann und Frau gleich. Anders als in "fille" klingt sein Doppel-l wie l.
  it: «-mi» hängt an der Du-Befehlsform. Allein heißt «lasciami» "lass mich los".
  pt: Mit «me» zu beginnen, ist typisch für die gesprochene Sprache Brasiliens. In Portugal heißt es "deixa-me em paz".
  ja: Das ist "hōtte oite", wirf es hin und lass es liegen, zusammengezogen. Belästigt dich jemand, ruf "yamete".
police-on-way:
  from: dcb5ab
  labels: die | Polizei | sein | unterwegs
  keywords: Polizisten, kommt, Streife, Streifenwagen, Hilfe, auf dem Weg
  glosses: en/their = ihrem
  en: «Police» hat keine Pluralendung, gilt aber als Plural. Darum stehen «are» und «their».
  tr: «Yol-» heißt "Weg" und «-da» "auf". «Polis» kann die ganze Polizei sein oder ein Polizist.
  es: «La policía» ist die Polizei, mit dem Verb im Singular. "El policía" ist ein einzelner Polizist.
  de: Die «Polizei» ist ein Singular, im Englischen aber ein Plural. «Unterwegs» packt in ein Wort, was etwa Englisch und Spanisch "auf dem Weg" nennen.
  fr: «En route» heißt "auf dem Weg", ohne Artikel. Auf dem Land kommen in Frankreich "les gendarmes".
  it: Das Italienische schaut auf die Ankunft, nicht auf den Weg. Mit demselben «in arrivo» kündigt der Bahnhof einen Zug an.
  pt: Das erste «a» ist der Artikel, das zweite eine Präposition. "No caminho" hieße "am Weg" oder "im Weg".
  ja: Das Verb heißt sich einem Ort zuwenden oder auf ihn zusteuern. Dass sie hierher kommt, versteht sich von selbst.
he-fainted:
  from: 0343c9
  labels: er | plötzlich | ohnmächtig werden
  keywords: bewusstlos, umgekippt, Ohnmacht, zusammengebrochen, Kollaps, Kreislauf
  glosses: en:fainted = wurde-ohnmächtig | tr:fainted = wurde-ohnmächtig | pt:fainted = wurde-ohnmächtig | fr:fainted = ohnmächtig | it:fainted = ohnmächtig | lost = verlor
  en: «Suddenly» kann vorn, hinten oder vor dem Verb stehen. Im Gespräch sagt man oft "passed out".
  tr: Ohne Personalendung meint das Verb "er" oder "sie". Mit einer Sache, wie in "buna bayıldı", heißt es, dass er sie toll fand.
  es: Ohnmächtig werden ist ein reflexives Verb, und der Satz passt auch zu einer Frau. «De repente» heißt "plötzlich".
  de: Das Deutsche nimmt hier «wurde» und das Adjektiv «ohnmächtig». Englisch, Türkisch und die romanischen Sprachen haben ein eigenes Verb.
  fr: Das Verb ist reflexiv, darum steht das Perfekt mit «est». Es heißt auch "entschwinden", wie uns die Sinne schwinden.
  it: Das «-o» am Ende von «svenuto» zeigt, dass es ein Mann war. Bei einer Frau heißt es "svenuta".
  pt: Das Verb ist nicht reflexiv. Gesprochen kann «de repente» in Brasilien auch "vielleicht" heißen.
  ja: Ohnmächtig werden heißt sein «気» verlieren, den Geist oder das Bewusstsein. Wieder zu sich kommen ist "ki ga tsuku".
bleeding-a-lot:
  from: 769477
  labels: sie | bluten | stark
  keywords: Blut, Wunde, Schnitt, Verletzung, Erste Hilfe, Blutung
  glosses: a = eine | tr/Çok = viel | es/mucho = viel | fr/beaucoup = viel | it/molto = viel | pt/muito = viel | ja/たくさん = viel
  en: Das Verb "bleed" kommt vom Nomen "blood", mit anderem Vokal, so wie "feed" von "food". Für "stark" steht «a lot», viel.
  tr: Von einem Menschen sagt man, er verliere Blut. "Kanıyor" (blutet) gilt meist für die Wunde. Nichts verrät hier das Geschlecht.
  es: «Sangrando» kommt von "sangre", Blut. Der Satz lautet für Mann und Frau gleich.
  de: Im Deutschen blutet man «stark». Alle anderen Zeilen sagen stattdessen "viel".
  fr: «Beaucoup» folgt dem Verb. Vom selben Verb kommt "saignant", das Wort für ein blutiges Steak.
  it: Das Italienische spricht meist vom Blutverlieren, darum gehört «molto» zum Nomen. Das einzelne Verb heißt "sanguinare".
  pt: «Muito» heißt nach einem Verb "viel", vor einem Adjektiv "sehr". In Portugal sagt man "está a sangrar".
  ja: Das Blut ist das Subjekt, und es tritt aus. Ein Arzt nähme das Nomen "shukketsu", Blutung.
dont-move:
  from: 21b71f
  labels: nicht | bewegen | bleiben | ruhig
  keywords: stillhalten, Ruhe bewahren, keine Panik, Erste Hilfe, verletzt, liegen bleiben
  glosses: the = die | en/stay = bleiben-Sie | tr/olun = seien-Sie | es/mantenga = halten-Sie | es/calma = Ruhe | fr/restez = bleiben-Sie | it/stia = bleiben-Sie | pt/fique = bleiben-Sie
  en: «Stay» mit einem Adjektiv entspricht unserem "bleiben". Das l in «calm» ist bei den meisten stumm.
  tr: Die Verneinung «-ma-» sitzt in der Befehlsform, vor der höflichen Endung. Das Verb meint schon die kleinste Regung.
  es: Ohne «se» würdest du etwas anderes bewegen. Die Ruhe ist hier ein Nomen, wie in "Ruhe bewahren".
  de: 'Dringende Anweisungen stehen im Deutschen oft im Infinitiv: «nicht bewegen». Die anderen Zeilen nehmen zweimal eine Befehls- oder Bittform.'
  fr: «Restez» heißt "bleiben Sie". «Calme» steht im Singular, weil die Höflichkeitsform nur eine Person anspricht.
  it: «Stia» ist die höfliche Befehlsform von "stare". Zu einer Frau sagst du "stia calma".
  pt: Mit «mexa» rührt man auch im Topf, darum ist «se» nötig. Zu einer Frau sagst du "fique calma".
  ja: Ruhig werden ist ein Verb aus "fallen" und "ankommen". Ein «ください» am Ende genügt für beide Bitten.
what-happened:
  from: 8647aa
  labels: was | passieren | zu | Ihnen
  keywords: geschehen, was ist los, verletzt, Problem, zugestoßen, alles in Ordnung
  glosses: 'en:happened = passierte | tr:happened = passierte | es:happened = passierte | pt:happened = passierte | to-you = Ihnen | the = das | de/Ihnen = Ihnen | tr/Size = Ihnen : Sie + zu'
  en: «What» ist das Subjekt, darum braucht diese Frage kein "did".
  tr: «Ne» bleibt direkt vor dem Verb. Gesprochen verschmilzt «ne oldu» zu "n'oldu".
  es: Dinge "passieren" einem wie bei uns. «Le» ist das höfliche "Ihnen" und kann auch "ihm" oder "ihr" heißen.
  de: Der Dativ «Ihnen» genügt, wo Englisch und Portugiesisch hier eine Präposition haben. Das Perfekt steht mit «ist», wie im Französischen und Italienischen.
  fr: Ereignisse "kommen" bei einem "an". «Il» ist ein leeres Subjekt und heißt nicht "er".
  it: «Successo» heißt hier "passiert", als Nomen aber "Erfolg". «Le» ist das höfliche "Ihnen".
  pt: In Brasilien passieren Dinge "mit" einem. «O que» sind zwei Wörter, die wie eines wirken.
  ja: Wörtlich "Wie haben Sie gemacht?". Mit dieser Frage beginnen Ärzte, Polizisten und Passanten.
car-broke-down:
  from: d18a55
  labels: mein | Auto | kaputtgehen
  keywords: Abschleppdienst, Werkstatt, Motor, Pannenhilfe, liegen geblieben, kaputt
  glosses: down = nieder | on-me = mir | the = das
  en: Mit «down» muss nichts in Stücken sein. Das Auto funktioniert einfach nicht mehr.
  tr: «Bozuldu» sagt man von Maschinen, die versagen, und von Essen, das verdirbt. Der eine Buchstabe «-m» heißt "mein".
  es: «Se me» stellt es als Missgeschick dar, wie in "mir ist das Auto kaputtgegangen". In Spanien sagt man "se me ha averiado el coche".
  de: 'Das Deutsche nennt den Zustand: Das Auto «hat» eine «Panne». Alle anderen Zeilen melden das Ereignis in der Vergangenheit.'
  fr: Eine Maschine "fällt in Panne", daher unser Wort. «Tombée» ist weiblich wie «voiture».
  it: «Macchina», Maschine, ist das Alltagswort für Auto. «Mi» zeigt, wessen Pech es ist.
  pt: In Brasilien "zerbricht" ein Auto, mit demselben Verb wie ein Glas. In Portugal sagt man "avariou".
  ja: «故障» ist ein Nomen für einen technischen Defekt, und «しました», machte, macht ein Verb daraus.
smell-gas:
  from: 2a5751
  labels: es | riechen | nach | Gas
  keywords: Gasleck, Geruch, Gasgeruch, Herd, Gefahr, stinkt
  glosses: the = das | it/odore = Geruch | it/C' = da | en/like = wie
  en: «It» ist einfach die Luft um dich herum, und es riecht "wie" etwas. Im amerikanischen Englisch kann «gas» auch Benzin sein.
  tr: Was du riechst, steht direkt vor dem Verb, ohne Endung und ohne ein Wort für "nach".
  es: Etwas riecht "zu" etwas. «Huele» ist eine Form von "oler", die ein stummes h bekommt.
  de: Im Deutschen riecht es «nach» etwas, im Englischen "wie", im Spanischen "zu". Das Türkische kommt ganz ohne Bindeglied aus.
  fr: Eine Präposition ist nicht nötig, nur der Artikel. Mit einem Menschen als Subjekt heißt «sent» auch "fühlt".
  it: Das Italienische nimmt ein Nomen und sagt, dass es einen Geruch gibt. Echter Gestank heißt "puzza".
  pt: Dieses «a» ist eine Präposition, kein Artikel. In Brasilien sagt man auch "que cheiro de gás", was für ein Gasgeruch.
  ja: «臭い», stinkend, verbindet sich mit einem Nomen zu einem neuen Adjektiv. Dieses eine Wort ist der ganze Satz.
leave-building:
  from: d044c6
  labels: verlassen | aus | das | Gebäude | jetzt
  keywords: evakuieren, raus, Notausgang, Feueralarm, Räumung, fliehen
  glosses: "right-now = sofort | en/Leave = verlassen-Sie | tr/çıkın = gehen-Sie-raus | es/Salga = gehen-Sie-raus | fr/Sortez = gehen-Sie-raus | it/Esca = gehen-Sie-raus | pt/Saia = gehen-Sie-raus | ja/出て = hinausgehen | es/del = aus-dem : aus + dem | fr/du = aus-dem : aus + dem | it/dall' = aus-dem : aus + dem | pt/do = aus-dem : aus + dem"
  en: «Leave» nimmt den Ort direkt, wie "verlassen". Am Ende eines Befehls macht «now» Druck.
  tr: «-dan» nennt den Ort, aus dem du herauskommst. Vom selben Verb kommt "çıkış", das Wort auf Ausgangsschildern.
  es: «Salga» braucht vor dem Ort "de". Such über dem Ausgang nach dem verwandten Wort "salida".
  de: «Verlassen» nimmt das Gebäude direkt, wie im Englischen. In den übrigen Zeilen geht man "aus dem Gebäude".
  fr: «Du» ist "de" und "le", verschmolzen. Vom Verb kommt "sortie", das Wort auf Ausgangsschildern.
  it: «Esca» ist die höfliche Befehlsform des unregelmäßigen "uscire". Zu einer Gruppe sagst du "uscite".
  pt: «Saia» heißt hier "gehen Sie hinaus", dieselbe Schreibung bedeutet aber auch "Rock". Zu einer Gruppe sagst du "saiam".
  ja: «今すぐ» verbindet "jetzt" und "sofort". Mit dem Zeichen «出» beginnt auch "deguchi", das Wort über den Ausgängen.
being-followed:
  from: a23983
  labels: ein | Mann | verfolgen | mich
  keywords: Stalker, folgen, unsicher, Angst, Belästigung, bedroht
  glosses: by = von
  en: «Is following» sagt, dass es gerade geschieht. "Follows me" wäre eine Gewohnheit oder ein soziales Netzwerk.
  tr: Das Nomen «takip» braucht das Hilfsverb «ediyor», um zum Verb zu werden. «Adam» heißt einfach "Mann" und ist hier kein Name.
  es: «Me» kann vor beiden Verben stehen oder am letzten hängen, wie in "siguiéndome", aber nicht dazwischen.
  de: Die Vorsilbe «ver-» macht das Folgen bedrohlich. Englisch und die romanischen Sprachen nehmen hier ihr neutrales Verb.
  fr: «Suit» kommt von "suivre", folgen. Es klingt genau wie das "suis" in "je suis", ich bin.
  it: «Un» hat vor einem männlichen Nomen keinen Apostroph. «Sta seguendo» betont, dass es gerade jetzt geschieht.
  pt: In Brasilien führt man einen Unbekannten mit «tem» ein, "es hat" im Sinn von "es gibt", und sagt dann, was er tut.
  ja: Das Japanische nimmt die Sicht des Opfers ein und wählt das Passiv. Der Mann bekommt «に», von.
stuck-in-elevator:
  from: f9435c
  labels: ich | sein | stecken geblieben | in | der | Aufzug
  keywords: Fahrstuhl, Lift, eingesperrt, stecken geblieben, eingeschlossen, Notruf
  glosses: "was = wurde | shut-in-was = eingesperrt | de/im = im : in + dem | it/nell' = in-dem : in + dem | pt/no = in-dem : in + dem | es/atrapado = gefangen | pt/preso = gefangen | it/bloccato = blockiert | fr/coincé = eingeklemmt"
  en: «Stuck» kommt vom Verb "stick", als wärst du festgeklebt. In Großbritannien steckst du im "lift".
  tr: Das Türkische sagt nur "ich bin im Aufzug geblieben". Jeder versteht, dass es nicht freiwillig war.
  es: Eine Frau sagt "atrapada". In Mexiko heißt der Aufzug "el elevador".
  de: Die beiden Teile von "feststecken" umklammern den Ort. Englisch und die romanischen Sprachen nehmen hier "bin" mit einem Partizip.
  fr: «Coincé» sagt man auch von klemmenden Türen und Reißverschlüssen. Eine Frau schreibt "coincée", was gleich klingt.
  it: «Nell'» ist "in", verschmolzen mit dem Artikel, wie unser "im". Eine Frau sagt "bloccata".
  pt: «Preso» heißt auch "verhaftet", der Ort ist also wichtig. Eine Frau sagt "presa".
  ja: Ein langes Verb verbindet "schließen" und "hineintun". Seine Passivendung «-られました» übernimmt die Rolle von "wurde".
contact-embassy:
  from: 540488
  labels: kontaktieren | mit | meine | Botschaft
  keywords: Konsulat, anrufen, verhaftet, Reisepass, Diplomat, verständigen
  glosses: my = meine | the = die | en/Contact = kontaktieren-Sie | tr/geçin = treten-Sie | fr/Contactez = kontaktieren-Sie | it/Contatti = kontaktieren-Sie | pt/Entre = treten-Sie | pt/contato = Kontakt
  en: 'Das Verb «contact» hat keine Präposition. Das Nomen braucht eine: "get in contact with".'
  tr: Das erste Wort reiht «büyük-» (groß), «-elçi-» (Gesandter), «-liğ-» (Amt), «-im-» (mein) und «-le» (mit).
  es: In Lateinamerika "setzt man sich in Verbindung", mit einem reflexiven Verb. In Spanien sagt man lieber "póngase en contacto".
  de: «Kontaktieren» nimmt die «Botschaft» direkt als Objekt. In der türkischen, spanischen und portugiesischen Zeile tritt man "mit" ihr in Verbindung.
  fr: «Ambassade» ist weiblich, aber "ma" wird vor einem Vokal zu «mon».
  it: «Contatti» ist hier eine höfliche Befehlsform. Dasselbe Wort heißt in deinem Handy "Kontakte".
  pt: Man "tritt in Kontakt" mit jemandem, wie bei uns. In Portugal schreibt und spricht man "contacto", mit c.
  ja: «大使館» ist die Halle des Botschafters. Setze den Namen deines Landes direkt davor, wie in "Doitsu taishikan".
want-lawyer:
  from: 99f601
  labels: ich | wollen | ein | Anwalt
  keywords: Rechtsanwalt, Anwältin, verhaftet, Rechte, Verteidiger, Rechtsbeistand
  en: Das direkte «want» ist hier richtig, denn du forderst ein Recht ein. In den USA sagt man auch "attorney".
  tr: Ein bloßes Nomen vor dem Verb meint irgendeinen Anwalt. Mit "avukatımı" verlangtest du deinen eigenen.
  es: Setze kein "a" vor «un». "Quiero a un abogado" kann heißen, dass du einen liebst.
  de: «Will» fordert, wo "möchte" bittet, und bildet anders als das englische "will" kein Futur. Das Japanische bleibt selbst hier bei einer Bitte.
  fr: «Avocat» ist der Anwalt und auch die Avocado. «Veux» fordert, wo "voudrais" bitten würde.
  it: «Avvocato» ist mit unserem "Advokat" verwandt. Mit einem v und mit d ist "avocado" die Frucht.
  pt: In Brasilien schiebt man nach dem ersten d von «advogado» einen kurzen Vokal ein. So hat es fünf Silben.
  ja: Um einen Anwalt bittest du mit denselben Worten wie um einen Kaffee. Das wörtliche "hoshii", wollen, gilt meist für Dinge.
battery-dead:
  from: 5ff515
  labels: mein | Akku | sein | leer
  keywords: Handy, Batterie, Ladegerät, aufladen, Strom, Ladekabel
  glosses: on-me = mir
  en: Ein leerer Akku ist «dead», tot, auch wenn er nur geladen werden muss. In Großbritannien ist er oft "flat".
  tr: Zu Ende ist dein «şarj-», deine Ladung, ein Wort aus dem Französischen. Der Akku selbst heißt "batarya" oder "pil".
  es: Der Akku ist "mir" ausgegangen, niemand ist also schuld. «Batería» ist auch das Schlagzeug.
  de: Das Deutsche sagt «Akku», wo Englisch und die romanischen Sprachen "Batterie" sagen. Er ist «leer», im Englischen "tot".
  fr: «À plat» beschreibt auch einen platten Reifen oder einen erschöpften Menschen. Beim Handy sagt man oft "je n'ai plus de batterie".
  it: '"Carica" heißt "geladen", und das s am Anfang von «scarica» kehrt es um, wie unser "ent-".'
  pt: Der Akku ist "zu Ende". «Bateria» ist der Akku, eine kleine Einwegbatterie heißt "pilha".
  ja: Es ist die Ladung, die "abreißt". Dasselbe Verb gilt, wenn Vorräte ausgehen oder ein Visum abläuft.
cannot-swim:
  from: a61dfb
  labels: das | Kind | können | nicht | schwimmen
  keywords: ertrinken, Nichtschwimmer, Rettungsschwimmer, Bademeister, Wasser, Schwimmbad
  glosses: that = jenes
  en: «Can't» gilt wie "kann nicht" für nie Gelerntes und für das, was gerade unmöglich ist.
  tr: Das Kind "weiß" das Schwimmen nicht. Das «-me» von «yüzme» bildet ein Nomen, die Verneinung ist «-mi-».
  es: Für Gelerntes steht «sabe», weiß, und nicht "kann". Bei einem Mädchen sagst du "la niña".
  de: «Kann» gilt auch für Gelerntes, wofür Türkisch und die romanischen Sprachen "wissen" nehmen. «Das Kind» lässt das Geschlecht offen.
  fr: «Sait», weiß, sagt, dass das Kind es nie gelernt hat. "Ne peut pas" hieße, dass etwas es daran hindert.
  it: Fertigkeiten "weiß" man, darum heißt das Verb «sa». Bei einem Mädchen sagst du "la bambina".
  pt: «Criança» ist immer weiblich, auch bei einem Jungen. Schwimmen ist etwas, das man "weiß".
  ja: Für "können" ändert sich nur ein Vokal. "Oyogimasen" heißt "schwimmt nicht", «泳げません» "kann nicht schwimmen".
block-card:
  from: deb953
  labels: ich | müssen | sperren | meine | Karte
  keywords: Kreditkarte, Bank, gestohlen, Betrug, Kartensperre, EC-Karte
  glosses: 'my = meine | the = die | fr:must = muss | stop = stoppen | tr:my = mein | en/need = brauche | es/Necesito = ich-brauche : brauchen + ich | pt/Preciso = ich-brauche : brauchen + ich'
  en: «Need» braucht vor einem weiteren Verb «to». Für eine vorübergehende Sperre sagen Banken in den USA auch "freeze" oder "lock".
  tr: Wörtlich "mein Schließenlassen ist nötig". «-tır-» zeigt wie unser "lassen", dass es jemand anderes tut, die Bank.
  es: Auf «necesito» folgt das nächste Verb direkt. Eine Karte ist eine «tarjeta», "carta" dagegen ein Brief.
  de: «Lassen» zeigt, dass die Bank es für dich tut. Von den anderen Zeilen sagt das nur die türkische, mit einem Suffix.
  fr: «Bloquer» ist das schlichte Wort. Eine französische Bank nennt es "faire opposition".
  it: «Devo» heißt "ich muss". «Carta» ist auch Papier, du kannst also "di credito" ergänzen.
  pt: In Brasilien steht nach «preciso» vor einem Nomen "de", vor einem Verb meist nicht. «Cartão» ist männlich.
  ja: '"Müssen" entsteht aus zwei Verneinungen: Wenn du die Karte nicht stoppst, geht es nicht.'
saw-nothing:
  from: e4f1c7
  labels: ich | nicht | sehen | etwas
  keywords: Zeuge, Polizei, Aussage, bemerkt, beobachtet, sehen
  glosses: have = habe | any = keine
  en: Standardenglisch erlaubt nur eine Verneinung, darum folgt auf «didn't» «anything». "I saw nothing" klingt nachdrücklicher.
  tr: «Hiçbir şey» heißt "keine einzige Sache". Das Verb muss trotzdem seine eigene Verneinung tragen, «-me-».
  es: «No» und «nada» stützen einander. Die zwei Buchstaben von «vi» enthalten "ich", "sehen" und die Vergangenheit.
  de: «Nichts» genügt als einzige Verneinung. Türkisch, Japanisch und die romanischen Sprachen verneinen hier zusätzlich das Verb.
  fr: «Rien» tritt an die Stelle von "pas" und steht darum vor «vu», anders als ein gewöhnliches Objekt.
  it: Weil «niente» hinter dem Verb steht, ist «non» hier nötig. "Nulla" ist ein ebenso gutes Wort für "nichts".
  pt: 'Zwei Verneinungen sind die Regel. Zum Nachdruck kommt in Brasilien sogar eine dritte dazu: "não vi nada, não".'
  ja: Ein Zeuge nimmt die Zustandsform, "habe nicht gesehen", statt der Vergangenheit. «何» heißt "was", und «-も» mit Verneinung macht "nichts" daraus.
we-are-safe:
  from: bf2d14
  labels: wir | sein | alle | in Sicherheit
  keywords: unverletzt, wohlauf, sicher, außer Gefahr, gerettet, es geht uns gut
  glosses: one = man | at-the = in-dem | es/salvo = Sicherheit | it/sicuro = Sicheren
  en: «All» gehört zu "we", folgt aber wie bei uns dem Verb. «Safe» beschreibt Menschen außer Gefahr und harmlose Dinge.
  tr: 'Das Türkische sagt "wir" zweimal: mit «-imiz» an "alle" und mit «-yiz» an "in Sicherheit".'
  es: «A salvo» ist unveränderlich. "Estamos seguros" heißt oft "wir sind uns sicher".
  de: Das Deutsche nimmt das Nomen, «in Sicherheit», denn "sicher" könnte auch "gewiss" heißen. Das Englische trennt "safe" und "sure" und nimmt hier das Adjektiv.
  fr: «On» steht mit dem Verb im Singular, aber mit dem Plural «tous». Dessen s wird hier gesprochen.
  it: «Al sicuro» heißt außer Gefahr. Ohne «al» bedeutet "siamo sicuri", dass wir uns sicher sind.
  pt: «Segurança» ist die Sicherheit und auch der Wachdienst. Eine Gruppe von Frauen sagt "todas".
  ja: «無事» schreibt sich "kein" und "Vorfall". Es ist das Wort dafür, eine Gefahr heil überstanden zu haben.
was-earthquake:
  from: 748aab
  labels: war | das | ein | Erdbeben
  keywords: Beben, Erdstoß, Erschütterung, Katastrophe, Nachbeben, wackeln
  glosses: happened = passierte
  en: «That» verweist auf das, was du eben gespürt hast. Wo es viele gibt, sagt man nur "quake", Beben.
  tr: «Mi» folgt dem Wort, das in Frage steht. Etwas ist passiert, und du fragst, ob es ein Erdbeben war.
  es: In Lateinamerika ist ein gewöhnliches Beben ein «temblor». "Terremoto" sagt man dort meist erst bei einem schweren Beben.
  de: «Erdbeben» ist gebaut wie das englische Wort, mit der Erde vorn. Das Französische nimmt hier drei Wörter und nennt die Erde zuletzt.
  fr: Das Französische sagt ausführlich "Zittern der Erde". In den Nachrichten steht das kürzere "séisme".
  it: «Terremoto» ist "Erde" plus "Bewegung". Ein einzelner Stoß ist eine "scossa".
  pt: «Foi» ist die Vergangenheit von "sein" und von "gehen". In Portugal sagt man "terramoto" oder "sismo".
  ja: Das Japanische zeigt in die Zeit statt in den Raum. «今の» heißt "das von eben".
stay-with-me:
  from: 91f379
  labels: bleiben | bei | mir
  keywords: geh nicht, nicht weggehen, Angst, allein, dableiben, Gesellschaft
  glosses: 'me = mir | at = an | en/Stay = bleib | en/with = mit | tr/kal = bleib | fr/Reste = bleib | fr/avec = mit | it/Resta = bleib | it/con = mit | pt/Fica = bleib | ja/いて = sei | es/conmigo = mit-mir : mit + mir | pt/comigo = mit-mir : mit + mir'
  en: Zu einem Schwerverletzten gesagt, heißt das auch "bleib wach". «With» deckt "mit" und "bei" ab.
  tr: Du bittest jemanden, an deiner Seite zu bleiben. "Mein" sitzt mitten in «yanımda», zwischen "Seite" und "an".
  es: Statt "con mí" sagt man «conmigo», eine Sonderform für "mit mir".
  de: Das Deutsche trennt «bei» für die Nähe von "mit" fürs gemeinsame Tun. Englisch und die romanischen Sprachen sagen hier "mit".
  fr: «Reste» heißt "bleib". Nach der Präposition steht die betonte Form «moi».
  it: Nach einer Präposition wird "mi" zum betonten «me». "Rimani con me" heißt dasselbe.
  pt: «Comigo» ist "mit mir" in einem Wort. Auf einer Party in Brasilien kann "ficar com" auch heißen, mit jemandem zu knutschen.
  ja: Du bittest jemanden, an deiner Seite zu sein. Dieses «そば» hat mit den Soba-Nudeln nichts zu tun.
report-theft:
  from: 375049
  labels: ich | wollen | anzeigen | ein | Diebstahl
  keywords: Polizeiwache, gestohlen, Raub, Anzeige, Versicherung, bestohlen
  en: Der Diebstahl heißt «theft» und der Dieb "thief". Das Verb dazu ist aber "steal", ein ganz anderes Wort.
  tr: «Hırsız-» ist der Dieb, und «-lık» nennt die Tat. «Bildirmek» kommt von «bil-», wissen.
  es: «Denunciar» ist das neutrale Wort fürs Anzeigen, ohne den Beiklang von "denunzieren". Das Papier, das du bekommst, ist die "denuncia".
  de: «Anzeigen» heißt hier "bei der Polizei melden" und steht am Ende. Englisch und Türkisch sagen einfach "melden".
  fr: «Vol» ist der Diebstahl und auch der Flug. Förmlich Anzeige erstatten heißt "porter plainte".
  it: Ein «furto» geschieht heimlich. Mit Gewalt oder Drohung wird daraus eine "rapina", ein Raub.
  pt: In Brasilien lässt du die Tat "registrieren" und bekommst ein "boletim de ocorrência". Mit Gewalt oder Drohung ist es ein "roubo".
  ja: Du reichst ein Formular ein, das «盗難届». "Wollen" ist kein eigenes Verb, sondern die Endung «-たい».
call-police:
  from: 5f3cb6
  labels: rufen | die | Polizei
  keywords: 110, Notruf, Dieb, Verbrechen, Überfall, Notfall
  glosses: en/Call = rufen-Sie | tr/arayın = rufen-Sie-an | es/Llame = rufen-Sie | fr/Appelez = rufen-Sie | it/Chiami = rufen-Sie | pt/Chame = rufen-Sie
  en: «Police» steht hier mit «the» und meint die ganze Polizei. Ein einzelner Polizist ist "a police officer".
  tr: «Arayın» heißt "rufen Sie an" und "suchen Sie". Die Endung «-i» zeigt ein bestimmtes Objekt und ersetzt so den Artikel.
  es: «A» zeigt, wer gerufen wird, denn die Polizei besteht aus Menschen. Zu mehreren sagst du "llamen".
  de: «Rufen» holt die Polizei her, "anrufen" wäre nur das Telefonat. Englisch, Französisch und Italienisch haben ein Verb für beides.
  fr: «Appelez» nimmt sein Objekt direkt, ohne "à". Das andere Verb fürs Anrufen, "téléphoner", braucht dagegen "à".
  it: «Chiami» ist die höfliche Befehlsform, auch wenn es wie "du rufst" aussieht. In Italien ruft man auch "i carabinieri", eine zweite Polizei.
  pt: Dieses «a» ist der Artikel, keine Präposition. In Brasilien ist «polícia» die Polizei, ein Polizist ein "policial".
  ja: «呼んで» bittet, jemanden herbeizurufen, und folgt seinem Objekt. Man nennt auch die Nummer, "hyakutōban", wie bei uns die 110.
watch-out:
  from: 5fd548
  labels: aufpassen
  keywords: Vorsicht, Achtung, Gefahr, Warnung, Obacht, aufpassen
  glosses: do = mach | care = Vorsicht
  en: '«Out» macht aus dem Schauen eine Warnung und nennt keine Richtung. Die Gefahr nennst du mit "for": "watch out for the car".'
  tr: Du forderst jemanden auf, "Achtung zu machen". «Dikkat» allein taugt auch als Ruf und steht auf Warnschildern.
  es: 'Das Nomen «cuidado», Vorsicht, ist die ganze Warnung. Die Gefahr nennst du mit "con": "cuidado con el perro".'
  de: «Pass auf» ist ein Befehl und legt sich aufs Du fest. Spanisch, Französisch und Portugiesisch rufen ein Nomen, das zu allen passt.
  fr: «Attention» allein warnt wie "Achtung" vor Gefahr. Als Nomen passt es für Freunde wie für Fremde.
  it: '«Attento» ist ein Adjektiv: Eine Frau hört "attenta", eine Gruppe "attenti". Das Nomen "attenzione" passt für alle.'
  pt: '«Cuidado» ist das Nomen "Vorsicht" und bleibt darum gleich, egal wen du warnst. In Brasilien zeigt man auch auf die Gefahr: "olha o carro!".'
  ja: Das Japanische ruft statt eines Befehls das Adjektiv "gefährlich". "Ki o tsukete", sei vorsichtig, ist ein Rat im Voraus.
think-needs-help:
  from: 0dd865
  labels: ich | glauben | dass | er | brauchen | Hilfe
  keywords: helfen, Notfall, in Not, Erste Hilfe, unwohl, Passant
  glosses: 'it:has = habe | tr/ihtiyacı = Bedarf-dessen : Bedarf + dessen | fr/besoin = Bedarf | it/bisogno = Bedarf'
  en: «That» verbindet nur die Teilsätze und fällt gesprochen oft weg. Anders als nach "dass" ändert sich die Wortstellung nicht.
  tr: «Sanırım» eröffnet einen gewöhnlichen Satz, ohne Bindewort. Der Rest sagt, dass sein oder ihr Bedarf an Hilfe existiert.
  es: Anders als unser "dass" fällt «que» hier nicht weg. Für eine Meinung steht meist «creo», ich glaube, und «necesita» passt auch zu einer Frau.
  de: «Dass» schickt «braucht» ans Ende, hinter die «Hilfe». Englisch und die romanischen Sprachen stellen hier im Nebensatz nichts um.
  fr: '"Que" darf nicht fehlen und wird vor einem Vokal zu «qu''». Brauchen heißt "Bedarf haben an".'
  it: Eine Meinung nach «credo che» steht im Konjunktiv, darum wird "ha" zu «abbia». Der Satz passt auch zu einer Frau.
  pt: Mit «acho que», wörtlich "ich finde, dass", äußert man im Alltag eine Meinung. «Que» darf hier nicht fehlen.
  ja: Der Gedanke kommt zuerst, «と» schließt ihn, und "denken" steht zuletzt. Nur dieses Verb ist höflich, davor bleibt das einfache «だ».
