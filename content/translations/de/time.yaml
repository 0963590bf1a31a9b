what-time:
  from: 9d0cd8
  labels: welche | Uhrzeit | sein | es
  keywords: Uhrzeit, Uhr, wie viel Uhr, Zeit, Stunde
  glosses: what-hour = welche-Stunde
  en: «It» verweist auf nichts. «Time» ist im Englischen die Uhrzeit und auch die Zeit allgemein.
  tr: Wörtlich "Uhr wie viel". Vertauschst du die Wörter zu "kaç saat", fragst du, wie viele Stunden.
  es: Die Uhrzeit ist «hora», nicht "tiempo". Die Frage steht im Singular, die meisten Antworten beginnen aber mit dem Plural "son las".
  de: Das Deutsche fragt, wie «spät» es ist, selbst am frühen Morgen. Alle anderen Zeilen fragen nach der Stunde oder der Zeit.
  fr: Die Uhrzeit ist «heure». Mit "quel temps" würdest du nach dem Wetter fragen.
  it: Das Italienische fragt im Plural, welche Stunden es sind. Der Singular "che ora è?" ist auch richtig.
  pt: Die Stunden sind das Subjekt, darum steht der Plural «são». Um eins wechselt die Antwort zu "é uma hora".
  ja: Die Frage beginnt meist mit «今», jetzt. Ersetze «何-» durch eine Zahl, und du hast die Uhrzeit.
no-time:
  from: 1d2886
  labels: ich | nicht | haben | Zeit
  keywords: beschäftigt, Eile, eilig, Stress, Zeitdruck, geht nicht
  glosses: my = meine | the = die | it/ho = ich-habe
  en: «Time» steht hier ohne Artikel. "I have no time" entspricht "keine Zeit" und klingt etwas stärker.
  tr: Du sagst, dass deine Zeit nicht existiert, und «yok» trägt die ganze Verneinung. "Vakit" verliert vor «-im» sein i.
  es: «Tiempo» ist die Zeit als Menge und auch das Wetter. Die Uhrzeit heißt "hora".
  de: Das Deutsche verneint mit «keine» das Nomen. Englisch und die romanischen Sprachen verneinen hier das Verb.
  fr: Im Französischen fehlt einem "die" Zeit, nämlich die dafür nötige. Schnell gesprochen wird daraus "j'ai pas le temps".
  it: «Tempo» ist hier die Zeit, nicht die Geschwindigkeit. Nach «non ho» braucht es keinen Artikel.
  pt: Wer gerade viel zu tun hat, sagt in Brasilien auch "estou sem tempo", wörtlich "ich bin ohne Zeit".
  ja: Die Zeit ist das Subjekt, und es gibt sie nicht. «ない» ist die unregelmäßige Verneinung von "aru", es gibt.
back-in-five:
  from: 13aae0
  labels: ich | zurück sein | in | fünf | Minuten
  keywords: gleich, zurückkommen, bald, kurz weg, warten, wieder da
  glosses: back = zurück | return = zurückkehren | return-will-I = zurückkehren-werde-ich | come-back = komme-zurück
  en: «Be back» nennt wie "zurück sein" das Ergebnis, steht hier aber im Futur. «In» zählt von jetzt an.
  tr: Die Endung «-ya», sonst "zu", nennt die Zeit, bis zu der du zurück bist. «-er-» gibt den Ton eines Versprechens.
  es: Das Präsens dient für die nahe Zukunft. «Vuelvo» kommt von "volver", dessen o zu ue wird, wenn es betont ist.
  de: Das Deutsche sagt «bin» und überlässt die Zukunft der Zeitangabe. Die romanischen Zeilen nehmen ein Verb wie "zurückkehren".
  fr: «Dans» heißt in fünf Minuten von jetzt an. "En cinq minutes" sagt, wie lange etwas dauert.
  it: Für die Zeit von jetzt an steht «tra», das sonst "zwischen" heißt. "Fra" bedeutet genau dasselbe.
  pt: Das Präsens «volto» genügt für ein Versprechen. Statt «em» geht auch "daqui a", wörtlich "von hier bis".
  ja: «で» folgt der Zeit, die du brauchst. «戻る» heißt dorthin zurückkommen, wo du warst, heimgehen ist "kaeru".
half-past-three:
  from: 3d8dbc
  labels: es | sein | halb | nach | drei | Uhr
  keywords: 15:30, 3:30, dreißig, Uhrzeit, Nachmittag, fünfzehn Uhr dreißig
  glosses: the = die
  en: 'Das Englische zählt von der vergangenen Stunde: «half past three» ist halb vier. "O''clock" steht dabei nicht. In den USA sagt man öfter "three thirty".'
  tr: '"Drei einhalb" ist unser halb vier. «Buçuk» ist das "halb" nach einer Zahl, eine Hälfte allein heißt "yarım".'
  es: '"Drei und halb" ist unser halb vier. «Son» und «las» stehen im Plural, weil "horas" mitgedacht wird, und «y» hängt die halbe Stunde an.'
  de: 'Das Deutsche zählt auf die nächste Stunde zu: «halb vier». Alle anderen sieben Sprachen nennen die Drei.'
  fr: '"Drei Uhr und halb" ist unser halb vier, und «heures» darf nicht fehlen. Im Fahrplan steht nachmittags "quinze heures trente".'
  it: «Le» steht für "le ore", die Stunden, darum ist das Verb im Plural. "E mezzo" ist so richtig wie «e mezza». Gezählt wird von der Drei aus.
  pt: Vor der Stunde steht kein Artikel. «Meia» ist kurz für "meia hora", eine halbe Stunde, die zur Drei dazukommt.
  ja: «半», halb, folgt direkt auf die vergangene Stunde. Kein Wort für "nach" oder "und" steht dazwischen.
how-long-takes:
  from: 2be19d
  labels: wie | lange | es | dauern
  keywords: Dauer, Zeit, Fahrzeit, Wartezeit, Minuten, brauchen
  glosses: ja/かかります = dauert
  en: «Long» misst hier die Zeit, wie "lange". Eine Sache "nimmt" mit «take» die Minuten, die sie braucht.
  tr: «Ne kadar» allein fragt "wie viel", etwa nach dem Preis. Erst das Verb «sürer», dauert, zeigt, dass du Zeit meinst.
  es: Das Spanische fragt "wie viel Zeit". «Tarda» ist ein eigenes Verb fürs Zeitbrauchen, verwandt mit "tarde", spät.
  de: Mit «dauert» hat das Deutsche ein eigenes Verb, wie das Türkische. Englisch, Französisch und Portugiesisch sagen hier, dass etwas Zeit "nimmt".
  fr: «Combien» braucht vor einem Nomen «de». «Prend» ist das gewöhnliche Verb "nehmen", wie in "Zeit in Anspruch nehmen".
  it: «Ci vuole» heißt "ist nötig", und die Zeit ist das Subjekt. Bei mehreren Stunden wird daraus "ci vogliono".
  pt: Mit «leva» bringt man auch etwas irgendwohin. "Demora" geht hier ebenfalls und kann nach Warten klingen.
  ja: «かかります» gilt für Zeit und für Geld. In anderem Zusammenhang fragt der Satz also, was etwas kostet.
free-saturday:
  from: d1db6f
  labels: sein | du | frei | an | Samstag
  keywords: Wochenende, Sonnabend, Pläne, verabreden, einladen, frei
  glosses: are = bist | Q-you = Q-du
  en: Vor Wochentagen steht «on», das in den USA oft wegfällt. «Free» heißt hier, dass man nichts vorhat.
  tr: Unter Freunden fragt man, ob du «boş» bist, leer. Der Tag braucht keine Endung, und sein Name bedeutet "Tag nach dem Freitag".
  es: Ein Wochentag bekommt den Artikel «el» und keine Präposition. "Los sábados" hieße samstags.
  de: Das Deutsche fragt, ob du «Zeit» hast. Englisch und die romanischen Sprachen fragen hier, ob du "frei" bist.
  fr: Ein bloßes «samedi» ist der kommende Samstag. Mit Artikel heißt "le samedi" samstags.
  it: Der Tag steht allein, ohne Präposition, und wird kleingeschrieben. «Libera» sagt man zu einer Frau, "libero" zu einem Mann.
  pt: «No» verschmilzt "in" und "dem". «Sábado» ist männlich, Montag bis Freitag sind weiblich und bekommen "na".
  ja: Du fragst, ob der Samstag frei ist, wie bei einem Sitzplatz. «土曜日» ist der Tag des Saturn, der im Japanischen "Erdstern" heißt.
what-day:
  from: e69aeb
  labels: welcher | Tag | sein | heute
  keywords: Datum, Wochentag, Kalender, Woche, der Wievielte
  glosses: one = man | en/What = was | tr/ne = was | es/Qué = was | it/Che = was | pt/Que = was
  en: Das fragt nach dem Wochentag. Für das Datum sagst du "what's the date?".
  tr: Wörtlich "heute, von den Tagen, was?". «Bugün» selbst ist "bu" (dieser) plus "gün" (Tag).
  es: «Día» ist trotz des a am Ende männlich. Die Antwort kann der Wochentag oder das Datum sein.
  de: Das Deutsche fragt «welcher», und «-er» richtet sich nach «Tag». Englisch, Spanisch und Italienisch fragen hier mit ihrem Wort für "was".
  fr: 'Wörtlich fragst du "Wir sind welcher Tag?", mit «on» als gesprochenem "wir". Die Antwort geht genauso: "on est lundi".'
  it: Darauf hörst du meist den Wochentag. Nach dem Datum fragt man "quanti ne abbiamo?", den Wievielten haben wir?
  pt: 'Das kann nach Datum oder Wochentag fragen. Die Werktage sind gezählt: Montag ist "segunda" (zweiter), Dienstag "terça" (dritter).'
  ja: «何曜日» fragt nur nach dem Wochentag. Für den Tag des Monats gibt es ein eigenes Fragewort, "nannichi".
wait-moment:
  from: 63b6bb
  labels: warten | ein | Moment | bitte
  keywords: Augenblick, Sekunde, Minute, Geduld, gleich, kurz
  glosses: en/Wait = warten-Sie | tr/bekleyin = warten-Sie | es/Espere = warten-Sie | fr/Attendez = warten-Sie | it/Aspetti = warten-Sie | pt/Aguarde = warten-Sie | tr/Bir = eine
  en: «Wait» braucht vor einer Zeitdauer kein "for". Sanfter klingt "one moment, please".
  tr: Das Türkische bittet um eine Minute, und «bir dakika» allein heißt "Moment mal". «-yin» macht die Aufforderung höflich.
  es: '"Esperar" heißt "warten" und "hoffen". Ein freundliches "momentito", Momentchen, lässt die Wartezeit kürzer klingen.'
  de: «Bitte» steht mitten im Satz, in den anderen Zeilen am Ende. Die Zeitdauer steht im Akkusativ, daher «einen».
  fr: «Attendez» heißt "warten Sie", ohne eigenes Pronomen. «Un instant» verspricht eine kürzere Wartezeit als "un moment".
  it: «Un attimo» ist das alltägliche "einen Augenblick". «Aspetti» ist die höfliche Befehlsform, zu Freunden sagst du "aspetta".
  pt: «Aguarde» ist das "warten Sie" am Schalter und am Telefon. Freunde sagen "espera aí", oft gekürzt zu "peraí".
  ja: So spricht das Personal mit Kunden. «少々» ist ein förmliches "ein wenig", und «々» wiederholt das Zeichen davor.
get-up-early:
  from: b000d8
  labels: ich | immer | aufstehen | früh
  keywords: aufwachen, morgens, Frühaufsteher, Gewohnheit, aufstehen, zeitig
  glosses: get = komme | up = auf | fr:raise = erhebe
  en: «Always» steht vor dem Verb, «early» dahinter. «Get up» heißt aufstehen, "wake up" nur aufwachen.
  tr: «-ar-» zeigt, was du gewöhnlich tust. Dasselbe Verb gilt, wenn ein Bus oder Flugzeug startet.
  es: Aufstehen heißt sich erheben. Für sehr frühes Aufstehen hat das Spanische ein eigenes Verb, "madrugar".
  de: '"Aufstehen" wird getrennt, und beide Adverbien stehen zwischen «stehe» und «auf». Das englische "get up" bleibt beisammen.'
  fr: «Me lève» heißt wörtlich "erhebe mich". «Toujours» folgt wie unser "immer" dem Verb.
  it: «Presto» heißt hier "früh", sonst auch "bald" oder "schnell". Ohne «mi» hebst du mit «alzo» etwas anderes hoch.
  pt: 'Gesprochen fehlt bei «levanto» in Brasilien oft das Reflexivpronomen. In Portugal bleibt es: "levanto-me sempre cedo".'
  ja: «起きる» heißt aufwachen und aufstehen. «早く» ist das Adverb zu "hayai", früh.
hurry-late:
  from: e9a077
  labels: sich beeilen | es | sein | spät
  keywords: schnell, Eile, los, mach schon, Tempo, beeilen
  glosses: yourself = dich | hurry = eil | up = auf | do = mach | ja/急いで = beeil-dich
  en: «Up» macht Druck und nennt keine Richtung. «It's late» meint die Uhrzeit, "we're late" eure Verspätung.
  tr: Man "macht Eile", denn es "ist spät geworden". «Et» ist die Befehlsform von "etmek", tun.
  es: «Apúrate» ist lateinamerikanisch, in Spanien sagt man "date prisa". Als Nomen ist «tarde» der Nachmittag.
  de: Im Deutschen beeilt man sich, mit «dich», wie in der spanischen, französischen und italienischen Zeile. Das Englische braucht kein Pronomen.
  fr: Das Verb ist reflexiv wie bei uns und braucht «toi». «Tard» meint die Uhrzeit, wer sich verspätet, ist "en retard".
  it: Das reflexive «-ti» hängt an der Befehlsform, und die Betonung bleibt auf der ersten Silbe von «sbrigati».
  pt: «Anda logo», "geh sofort", treibt jemanden an, egal wobei. In Portugal sagt man "despacha-te".
  ja: «遅い» heißt "spät" und "langsam". «時間» bezieht es auf die Uhr, denn "mō osoi" allein heißt meist "es ist zu spät".
starts-at-eight:
  from: b8984b
  labels: das | Konzert | beginnen | um | acht | Uhr
  keywords: anfangen, Beginn, Vorstellung, Auftritt, Programm, 20 Uhr
  glosses: the = die | at-the = um-die | show = Show
  en: Für ein angesetztes Ereignis steht das einfache Präsens, auch wenn es bevorsteht. "O'clock" kann fehlen.
  tr: «-de» gilt für Uhrzeiten wie für Orte. Vor die Zahl kannst du "saat" setzen, Uhr.
  es: 'Uhrzeiten bekommen den weiblichen Plural «las», kurz für "las horas". Nur bei "ein Uhr" steht der Singular: "a la una".'
  de: «Um» nennt bei Uhrzeiten den genauen Punkt. Das Deutsche sagt dazu «Uhr», wo das Französische "Stunden" zählt.
  fr: Bei der Uhrzeit folgt auf die Zahl «heures». Auf dem Plakat für einen Abend stünde "20 h".
  it: «Alle» verschmilzt "a" (um) mit "le" (die). Das steht im Plural, weil "ore", Stunden, mitgedacht wird.
  pt: Ein Popkonzert ist in Brasilien ein «show», "concerto" ist Klassik. Der Akzent auf «às» zeigt, dass Präposition und Artikel verschmolzen sind.
  ja: «に» folgt einer Uhrzeit. «始まります» gilt für etwas, das beginnt. Beginnst du es selbst, heißt es "hajimemasu".
arrived-hour-ago:
  from: 16e4a5
  labels: ich | ankommen | eine | Stunde | vor
  keywords: Ankunft, eingetroffen, vorhin, ankommen, warten, seit
  glosses: an = eine | one = eine | en:arrived = kam-an | pt:arrived = kam-an | ja:arrived = kam-an
  en: «Ago» folgt der Zeitspanne, anders als "vor". Es heißt «an» statt "a", weil das h von «hour» stumm ist.
  tr: «Önce» heißt "vor" und folgt der Zeitspanne. Dort ankommen, wo du jetzt bist, heißt einfach "kommen".
  es: Für "vor" nimmt das Spanische ein Verb, «hace», es macht, und stellt es vor die Zeitspanne.
  de: «Vor» ist im Deutschen eine gewöhnliche Präposition. Die romanischen Zeilen nehmen dafür ein Verb, "es macht" oder "es gibt".
  fr: «Il y a», es gibt, heißt vor einer Zeitspanne "vor". Ein Mann schreibt "arrivé".
  it: «Fa», wörtlich "macht", folgt der Zeitspanne und heißt dann "vor". Ein Mann sagt "arrivato".
  pt: Bei einem Verb in der Vergangenheit heißt «há» "vor". Gesprochen hörst du auch "faz uma hora" und "uma hora atrás".
  ja: «一時間» ist eine Stunde als Dauer, "ichiji" dagegen ein Uhr. «前» gilt wie "vor" auch für den Ort.
nine-to-five:
  from: 05e360
  labels: ich | arbeiten | von | neun | bis | fünf
  keywords: Arbeitszeit, Bürozeiten, Schicht, Job, Dienstplan, 17 Uhr
  glosses: to-the = zu-den
  en: Für Uhrzeiten genügen die bloßen Zahlen. "A nine-to-five" ist zum Namen für jeden geregelten Bürojob geworden.
  tr: «-dan» heißt "von". Der Endpunkt braucht zwei Teile, die Endung «-e» und das Wort «kadar».
  es: Beim Paar «de» und «a» verlieren die Uhrzeiten ihr übliches "las". In "desde las nueve hasta las cinco" kehrt es zurück.
  de: Nach «von» und «bis» genügen die bloßen Zahlen. Italienisch und Portugiesisch setzen hier vor beide Uhrzeiten einen Artikel.
  fr: 'Ein «heures» kann für beide Zahlen reichen, viele wiederholen es aber. Auch gesprochen zählt man oft bis 24: "de neuf heures à dix-sept heures".'
  it: Jede Uhrzeit behält ihren Artikel. Er verschmilzt mit "da" zu «dalle» und mit "a" zu «alle».
  pt: In «das» und «às» steckt je ein Artikel im Plural. Er vertritt die ungesagten "horas".
  ja: «から» und «まで» folgen jeweils ihrer Uhrzeit. Neun heißt meist "kyū", neun Uhr aber "kuji".
birthday-in-may:
  from: 78fefe
  labels: mein | Geburtstag | sein | in | Mai
  keywords: geboren, Monat, Datum, feiern, Party, Geburtsdatum
  en: Vor einem Monat steht «in», ohne Artikel. Ein genaues Datum bekommt "on", wie in "on May third".
  tr: Das "mein" hängt an der zweiten Hälfte von "Geburts-Tag". Die Endung für "in" verhärtet sich nach s von "-da" zu «-ta».
  es: «Cumpleaños» heißt wörtlich "vollendet Jahre". Es endet auf s, ist hier aber ein Singular.
  de: Im Deutschen "hat" man Geburtstag, in allen anderen Zeilen ist er das Subjekt. Und nur in dieser Zeile hat der Monat einen Artikel, versteckt in «im».
  fr: «Anniversaire» allein ist der Geburtstag. Für den Hochzeitstag ergänzt du "de mariage".
  it: Vor Monaten steht oft «a». Man sagt auch "compio gli anni a maggio", ich vollende die Jahre im Mai.
  pt: «Aniversário» ist in erster Linie der Geburtstag. In Portugal sagt man oft "faço anos", ich mache Jahre.
  ja: Die Monate sind gezählt, «五月» ist "Monat fünf". Der Geburtstag "ist" einfach Mai, ohne ein "im".
watch-slow:
  from: e99a64
  labels: meine | Uhr | sein | zurück (hinter der Zeit)
  keywords: Armbanduhr, nachgehen, falsche Zeit, Verspätung, stellen, Uhrzeit
  glosses: my = meine | the = die | en/slow = langsam
  en: Eine Uhr, die nachgeht, ist «slow», langsam, auch wenn sie im richtigen Takt tickt.
  tr: Die Uhr "bleibt zurück". «Saat-» heißt "Uhr" und auch "Stunde".
  es: Die Uhr ist «atrasado», zurück, nicht "lento". Geht sie vor, ist sie "adelantado".
  de: Im Deutschen «geht» die Uhr, und erst «nach» am Ende sagt, wie. Englisch, Spanisch und Italienisch nehmen "ist" mit einer Ergänzung.
  fr: Ein Verb, «retarde», sagt, dass sie nachgeht. Geht sie vor, heißt es "ma montre avance".
  it: Die Uhr ist «indietro», zurück, oder "avanti", voraus. «Orologio» ist wie "Uhr" auch die an der Wand.
  pt: Die Uhr ist «atrasado», mit demselben Wort wie ein verspäteter Mensch oder Bus.
  ja: «遅れてる» ist ein Verb, "ist zurückgefallen", und gilt auch für verspätete Züge. «時計» ist jede Art von Uhr.
every-ten-minutes:
  from: 60655d
  labels: er (der Bus) | fahren | alle | zehn | Minuten
  keywords: Bus, wie oft, Takt, Fahrplan, Abstand, verkehrt
  glosses: the = die | en/every = jede | es/cada = jede | it/ogni = jede | pt/cada = jede
  en: Ein Bus "läuft" mit «runs», wenn er verkehrt. «Every» steht sonst mit dem Singular, mit einer Zahl geht aber «minutes».
  tr: Der Takt heißt "einmal in zehn Minuten", gebildet mit «-da bir». Das türkische «on» ist die Zahl Zehn.
  es: Vom Bus heißt es hier wörtlich, er "kommt vorbei". «Cada» ändert sich weder nach Geschlecht noch nach Zahl.
  de: Für den Takt sagt das Deutsche «alle», wie das Französische. Englisch, Spanisch und Italienisch sagen "jede".
  fr: Das Französische sagt "alle die zehn Minuten". «Toutes» ist weiblich wie «minutes».
  it: Der Bus "kommt vorbei". «Ogni» ist unveränderlich und steht meist vor dem Singular, mit einer Zahl wie hier aber vor dem Plural.
  pt: Für "alle zehn Minuten" steht «a» vor «cada». In Brasilien sagt man auch "de dez em dez minutos", von zehn zu zehn Minuten.
  ja: «おきに» folgt dem Abstand. Liest man «十分» nicht "juppun", sondern "jūbun", heißt es "genug".
not-ready:
  from: f3f3cb
  labels: ich | sein | nicht | fertig | noch
  keywords: bereit, so weit, warten, Moment, mehr Zeit, startklar
  en: «Yet» steht am Ende und verspricht, dass sich das ändert. "Still not ready" klänge ungeduldig, wie "immer noch nicht".
  tr: Ein Adjektiv wird mit dem eigenen Wort «değil-» verneint, das dann die Endung für "ich" trägt.
  es: Mit «estoy» heißt «listo» "fertig", mit "soy" aber "schlau". Eine Frau sagt "lista".
  de: «Fertig» heißt im Deutschen "bereit" und "zu Ende", was das Englische in "ready" und "finished" trennt. «Noch nicht» steht als Paar davor.
  fr: «Pas encore» heißt "noch nicht" und kann eine ganze Antwort sein. Eine Frau sagt "prête", mit hörbarem t.
  it: «Pronto» heißt "fertig", nicht "schnell", und so meldet man sich auch am Telefon. Eine Frau sagt "pronta".
  pt: «Ainda não», noch nicht, eröffnet den Satz. Eine Frau sagt "pronta".
  ja: Nicht fertig ist hier die Vorbereitung. «まだ» mit «-てない» ist das übliche lockere "noch nicht".
since-when:
  from: 0a32c6
  labels: seit | wann | du | wissen | es
  keywords: wie lange, erfahren, Neuigkeit, Geheimnis, Bescheid wissen
  glosses: have = hast | you-know = du-weißt
  en: Für einen Zustand, der früher begann und andauert, steht «have» mit «known», nicht das Präsens. «Since when» klingt überrascht, neutral fragt man "how long".
  tr: «Beri», seit, folgt seiner Wortgruppe und verlangt an ihr die Endung «-dan». "Wann" heißt wörtlich "welche Zeit".
  es: Das Wissen dauert an, darum steht «sabes» wie bei uns im Präsens. «Lo» vertritt die Neuigkeit.
  de: Zu «seit» gehört das Präsens, wie in den romanischen Sprachen. Das Englische braucht hier das Perfekt.
  fr: Lockeres Französisch bildet eine Aussage und setzt «depuis quand» ans Ende. Das Verb bleibt im Präsens.
  it: «Da» mit dem Präsens reicht wie "seit" von früher bis jetzt. «Lo», es, steht vor dem Verb.
  pt: Man weiß "von" einer Neuigkeit, und «disso» verschmilzt "de" mit "isso", wie "davon". Das Verb steht im Präsens.
  ja: «から» heißt "von" und "seit". Die Vergangenheit «知ってた» deutet an, dass der andere es vor dir wusste.
come-before-noon:
  from: 033684
  labels: kommen | vor | Mittag
  keywords: Mittag, vormittags, Vormittag, früh, Termin, 12 Uhr
  glosses: en/Come = kommen-Sie | tr/gelin = kommen-Sie | es/Venga = kommen-Sie | fr/Venez = kommen-Sie | it/Venga = kommen-Sie | pt/Venha = kommen-Sie
  en: «Noon» ist Punkt zwölf und steht ohne Artikel. "By noon" würde zwölf Uhr noch einschließen.
  tr: «Önce» folgt seinem Nomen, das «-den» bekommt, von. «Gelin» ist die höfliche Befehlsform und auch das Wort für Braut.
  es: «Antes» braucht "de", das mit "el" zu «del» verschmilzt. «Venga» ist die höfliche Befehlsform von "venir".
  de: Das Deutsche nennt mit «zwölf» die Zahl, weil "Mittag" auch die ganze Mittagszeit meinen kann. Im Englischen und Französischen ist der Mittag eine genaue Uhrzeit.
  fr: «Midi» wirkt wie eine Uhrzeit und hat keinen Artikel. «Avant» ist das "vor" der Zeit, "devant" das des Ortes.
  it: «Prima» braucht vor einem Nomen «di». «Mezzogiorno», die Mitte des Tages, ist auch ein Name für Süditalien.
  pt: «Meio-dia» ist die Mitte des Tages und behält seinen Artikel, der mit "de" zu «do» verschmilzt.
  ja: «前» folgt der Zeit, auf die es sich bezieht. «お昼» ist der Mittag und das Mittagessen, Punkt zwölf heißt "shōgo".
talk-after-dinner:
  from: f832b5
  labels: wir | reden | nach | das | Abendessen
  keywords: später, sprechen, besprechen, Abendessen, Abendbrot, unterhalten
  glosses: one = man
  en: Das «'s» von «let's» steht für "us", uns. Mahlzeiten haben normalerweise keinen Artikel.
  tr: «-alım» heißt "lass uns". «Yemek-» ist wie "Essen" jede Mahlzeit, "akşam", Abend, kommt nur im Zweifel dazu.
  es: Ein Vokal macht aus "hablamos", wir reden, den Vorschlag «hablemos». «Después» braucht vor einem Nomen «de».
  de: «Essen» genügt für die nächste Mahlzeit, wie im Türkischen. «Reden» steht am Schluss, anders als im Englischen und in den romanischen Sprachen.
  fr: Freunde machen Vorschläge mit «on» und dem Präsens. In Québec und Belgien ist «dîner» das Mittagessen.
  it: «Parliamo» heißt "wir reden" und "lass uns reden". «Dopo cena» ist eine feste Wendung ohne Artikel.
  pt: «Vamos», wörtlich "wir gehen", macht den Vorschlag. «Jantar» heißt "Abendessen" und "zu Abend essen".
  ja: «後» ist ein Nomen, ihr redet also im "Danach des Abendessens". Das lange ō von «話そう» ist das lockere "lass uns".
time-flies:
  from: ed6b16
  labels: die | Zeit | vergehen | so | schnell
  keywords: rast, verfliegt, wie im Flug, vorbei, rasch, vergehen
  glosses: by = vorbei | is-passing = vergeht | passes = vergeht | right = nicht-wahr | the-act = dass
  en: Die Zeit im Allgemeinen steht ohne "the". «Fast» heißt "schnell", nicht "fast", und bleibt auch als Adverb ohne "-ly".
  tr: «Ne», was, wird vor «çabuk» zum ausrufenden "wie". Das Verb bleibt am Ende.
  es: Der Ausruf beginnt mit «qué rápido» und schickt das Subjekt «el tiempo» ganz ans Ende.
  de: «Ver-» gibt «-geht» den Sinn von "weg". Auch die Zeit allgemein hat den Artikel «die», anders als im Englischen.
  fr: «Si» bedeutet hier "so", nicht "falls". «Temps» steht wie bei uns mit Artikel.
  it: Die Zeit vergeht «in fretta», in Eile. Kurz heißt es "il tempo vola", die Zeit fliegt.
  pt: Das Adjektiv «rápido» dient auch als Adverb. «Tão» ist das "so" für Eigenschaften, "tanto" das für Mengen.
  ja: «の» macht aus "die Zeit vergeht" ein Nomen, und dieses Vergehen ist schnell. Das Gefühl trägt «ね».
two-days-left:
  from: 778aca
  labels: nur | zwei | Tage | übrig sein
  keywords: übrig, Countdown, Frist, bald, verbleiben, übermorgen
  glosses: left = übrig | but = als
  en: «Left» kommt vom Verb "leave" und heißt "übrig". Mit "links" hat es hier nichts zu tun.
  tr: Was übrig ist, "ist geblieben", in der Vergangenheit. «Gün» bekommt nach einer Zahl keine Pluralendung.
  es: «Quedan» steht im Plural, weil die Tage das Subjekt sind, auch wenn sie dahinter stehen.
  de: «Es» füllt nur den ersten Platz, und «bleiben» richtet sich nach «Tage». Im Französischen bleibt das Verb nach dem leeren Subjekt im Singular.
  fr: «Ne» und «que» heißen zusammen "nur" und verneinen nichts. «Reste» bleibt nach dem leeren «il» im Singular.
  it: Beim Countdown "fehlen" die Tage, ähnlich wie in "es fehlen noch zwei Tage".
  pt: Die restlichen Tage "fehlen". «Dois» ist männlich wie «dias», bei Wochen hieße es "duas".
  ja: 'Für "nur" steht «しか» mit einer Verneinung: "Es gibt nichts als noch zwei Tage." «二日» hat die unregelmäßige Lesung "futsuka".'
tomorrow-holiday:
  from: 2d779d
  labels: morgen | sein | ein | Feiertag
  keywords: frei, arbeitsfrei, geschlossen, Festtag, gesetzlich, Ruhetag
  en: In den USA ist «a holiday» ein Feiertag. In Großbritannien kann es auch ein Urlaub sein.
  tr: «Tatil» ist jede freie Zeit, auch der Urlaub. «Resmî», amtlich, macht daraus einen Feiertag.
  es: «Feriado» braucht keinen Artikel. In Spanien und Kolumbien sagt man "festivo".
  de: Das Deutsche trennt «Feiertag» und Urlaub. Dem Türkischen und dem britischen Englisch genügt ein Wort für beides.
  fr: «Férié» ist das Adjektiv für gesetzliche Feiertage. Gesprochen nennt man den Tag und greift ihn mit «c'est» wieder auf.
  it: Ohne Artikel heißt «è festa», dass Feiertag ist. "Una festa" klänge nach einer Party.
  pt: «Feriado» ist ein Feiertag, das ähnliche "férias" sind die Ferien. Ein Artikel steht nicht.
  ja: «祝日» ist ein nationaler Feiertag. Das Zeichen «日», Tag, steht hier zweimal und wird jedes Mal anders gelesen.
train-on-time:
  from: 63dd84
  labels: der | Zug | ankommen | pünktlich
  keywords: planmäßig, Fahrplan, Verspätung, Bahn, rechtzeitig, Ankunft
  glosses: en:arrived = kam-an | es:arrived = kam-an | pt:arrived = kam-an | ja:arrived = kam-an | the = die | at = zu
  en: «On time» heißt pünktlich, "in time" dagegen rechtzeitig für etwas anderes.
  tr: «Zamanında» heißt "zu seiner Zeit", aus «zaman-» (Zeit), «-ın-» (seine) und «-da» (zu).
  es: «A tiempo» heißt "pünktlich" und "rechtzeitig". Das betonte «-ó» zeigt die Vergangenheit, "llego" hieße "ich komme an".
  de: «Pünktlich» ist ein Wort und kommt vom Punkt. Englisch und die romanischen Sprachen bilden hier eine Wendung mit Zeit, Stunde oder Fahrplan.
  fr: Pünktlich heißt «à l'heure», zur Stunde. "À temps" bedeutet dagegen rechtzeitig.
  it: «Orario» ist der Fahrplan, der Zug ist also "im Fahrplan". Ein verspäteter ist "in ritardo".
  pt: «No horário» heißt "im Fahrplan". In Portugal ist der Zug ein "comboio" und kommt "a horas".
  ja: «-通り» nach einem Nomen heißt "wie festgelegt", hier von der Zeit. «電車» heißt wörtlich "elektrischer Wagen".
slept-all-day:
  from: 97d351
  labels: ich | schlafen | ganz | der | Tag
  keywords: müde, Nickerchen, Bett, ausschlafen, Jetlag, verschlafen
  glosses: en:slept = schlief | pt:slept = schlief | have = habe
  en: «All day» braucht weder "the" noch "for". Es meint einen ganzen Tag, anders als "every day".
  tr: «Bütün gün» braucht für die Dauer keine Endung. Mit "her" statt «bütün» hieße es "jeden Tag".
  es: Der Artikel folgt auf «todo». Im Plural heißt "todos los días" "jeden Tag".
  de: «Den ganzen Tag» steht im Akkusativ, der ohne Präposition die Dauer zeigt. Spanisch, Französisch und Italienisch setzen "ganz" vor den Artikel.
  fr: «Journée» ist der Tag als Zeitspanne, "jour" der Tag, den man zählt.
  it: «Tutto» steht vor dem Artikel. «Ho dormito» ist die Vergangenheit des Alltags, ob heute oder vor Jahren.
  pt: 'Auf die Reihenfolge kommt es an: «O dia todo» ist der ganze Tag, "todo dia" jeder Tag.'
  ja: «-中», gelesen "jū", heißt "hindurch". «寝てた» kann auch heißen, dass du nur im Bett gelegen hast.
next-week-better:
  from: e2e6c2
  labels: die | nächste | Woche | sein | besser
  keywords: verschieben, Termin, später, kommende Woche, lieber, verlegen
  glosses: that = die
  en: «Next week» zählt von jetzt an und steht wie bei uns ohne Artikel. "The next week" zählt von einem anderen Zeitpunkt aus.
  tr: «Gelecek» heißt wörtlich "kommen werdend". "Besser" ist ein regelmäßiges "mehr gut", und «olur» macht daraus einen Vorschlag.
  es: «Próxima» braucht hier den Artikel. Ebenso üblich ist "la semana que viene", die Woche, die kommt.
  de: Im Deutschen «passt» ein Termin. Englisch und die romanischen Sprachen sagen nur, er "ist" besser.
  fr: «Prochaine» folgt auf «semaine». Eine Lage ist «mieux», eine bessere Sache dagegen "meilleur".
  it: Das Urteil «è meglio» kommt zuerst. Die vorgeschlagene Zeit bekommt den betonten Platz am Ende.
  pt: Nächste Woche ist die "Woche, die kommt". Gesprochen fällt der Artikel davor in Brasilien oft weg.
  ja: Adjektive haben keine Steigerungsform. «のほうが» wählt eine Seite, und du sagst, dass diese Seite gut ist.
come-anytime:
  from: feb6b8
  labels: kommen | wann immer | du | wollen
  keywords: jederzeit, Besuch, einladen, willkommen, vorbeikommen, egal wann
  glosses: when = wann | that = die | you-may-want = du-willst | may-want = willst | en/Come = komm | tr/gel = komm | es/Ven = komm | fr/Viens = komm | it/Vieni = komm | pt/Vem = komm | ja/来て = komm
  en: «-ever» öffnet "when" für jede Zeit, wie "wann immer". «Want» bleibt im Präsens, obwohl der Besuch bevorsteht.
  tr: Wörtlich "deine gewollte Zeit, komm". «-diğin» macht aus "du willst" eine Beschreibung von «zaman».
  es: Der Subjuntivo «quieras» lässt die Zeit offen. So bekommt das einfache «cuando» den Sinn von "wann immer".
  de: Nur ein Vokal trennt «wann du willst» von "wenn du willst". Das Englische sagt dafür "whenever" und "if".
  fr: 'Ein einfaches «quand» genügt für "wann immer". Gepflegtes Französisch nimmt auch das Futur: "quand tu voudras".'
  it: '«Quando vuoi» ist auch allein eine Antwort: "jederzeit" oder "ich bin so weit, wenn du es bist".'
  pt: «Quiser» ist der Konjunktiv Futur. Ihn nimmt das Portugiesische nach «quando» für eine Zeit, die noch kommt.
  ja: Du lädst ein, zu einer "lieben Zeit" zu kommen. «ね» macht aus der Bitte eine Einladung.
set-alarm:
  from: 0e263b
  labels: du | stellen | der | Wecker
  keywords: Alarm, aufwachen, morgens, verschlafen, Weckzeit, stellen
  glosses: did = tatest | have = hast | es:put = stellen | pt:put = stellte | ja/かけた = gestellt
  en: «Did» trägt die Vergangenheit. «Set» könnte sie ohnehin nicht zeigen, denn es lautet dort ebenfalls «set».
  tr: Mit "kurmak" zieht man auch eine Uhr auf. In der Vergangenheit bleibt "du" am Verb, und «mu» steht ohne Endung.
  es: Einen Wecker "stellt" man wie bei uns. «Pusiste» ist die unregelmäßige Vergangenheit von "poner".
  de: Das Deutsche trennt den «Wecker» vom Alarm, wie das Italienische. Englisch, Türkisch und Spanisch nehmen hier dasselbe Wort für beides.
  fr: «Réveil» ist das Aufwachen und auch die Uhr, die dafür sorgt. «Mis» kommt von "mettre", stellen.
  it: «Sveglia» ist der Wecker, von "svegliare", wecken. Ein "allarme" warnt vor Einbrechern oder Feuer.
  pt: «Despertador» kommt von "despertar", wecken. Auf dem Handy heißt er auch "alarme".
  ja: «目覚まし» ist ein "Augenwecker", kurz für "mezamashi-dokei". In lockerer Rede fehlt dahinter die Objektpartikel.
first-time:
  from: 3a051b
  labels: es | sein | das | mein | erstes | Mal
  keywords: neu, noch nie, Anfänger, erstmals, Premiere, zum ersten Mal
  glosses: time-my = Mal-mein
  en: «Time» ist hier das zählbare "Mal". Anders als wir hat das Englische dafür kein eigenes Wort neben "Zeit".
  tr: «Benim» und die Endung «-im» heißen beide "mein". «Sefer-» ist ein Mal und auch eine Fahrt im Fahrplan.
  es: Ein Mal ist eine «vez», nicht "tiempo". Das Wort ist weiblich, daher «primera».
  de: Das Deutsche trennt «Mal» und "Zeit", wie die romanischen Sprachen. Dem Englischen genügt "time" für beides.
  fr: Das Französische sagt meist "das" erste Mal. «Fois» hat sein s auch im Singular.
  it: '«Volta», ursprünglich eine Wendung, zählt die Male. Es eröffnet auch Märchen: "c''era una volta", es war einmal.'
  pt: «Vez» heißt auch, dass jemand an der Reihe ist. Ohne «primeira» sagst du "ich bin dran".
  ja: «初めて» heißt allein schon "zum ersten Mal", ohne ein Wort für "Mal". Es ist mit dem Gruß "hajimemashite" verwandt.
almost-midnight:
  from: 52d0fe
  labels: es | sein | fast | Mitternacht
  keywords: beinahe, spät, zwölf, Nacht, null Uhr, Schlafenszeit
  en: «Midnight» ist Punkt zwölf. Unser "fast" heißt «almost», denn das englische "fast" bedeutet "schnell".
  tr: Mitternacht ist "die Hälfte der Nacht". «Neredeyse» kommt von "nerede", wo, heißt aber "fast".
  es: «Medianoche» steht mit dem Singular «es», anders als "son las doce". «Ya» ergänzt, dass es unbemerkt spät geworden ist.
  de: Das Deutsche braucht auch für die Uhrzeit ein leeres «es», wie Englisch und Französisch. Das Türkische kommt hier sogar ohne «ist» aus.
  fr: Für die Uhrzeit steht üblicherweise «il est», nicht "c'est". «Minuit» ersetzt die Zahl und das Wort "heures".
  it: Die meisten Uhrzeiten stehen mit dem Plural "sono", «mezzanotte» aber im Singular. «Quasi» ist das alltägliche "fast".
  pt: «Meia» ist weiblich wie «noite». Der Mittag ist dagegen das männliche "meio-dia".
  ja: Das Japanische sagt, dass es bald zwölf Uhr nachts ist. "Mayonaka" ist eher die tiefe Nacht als eine Uhrzeit.
until-when:
  from: 8988e2
  labels: bis | wann | Sie | bleiben
  keywords: wie lange, Abreise, Aufenthalt, Dauer, Besuch, abreisen
  glosses: ja/いらっしゃいます = EHR-da-sein
  en: Das Englische fragt nach der Dauer, auch wenn es ein Datum erwartet. "Until when" versteht man, es klingt aber steif.
  tr: «Kadar» heißt "bis", wenn das Wort davor auf «-a» endet, zu. «Ne zaman-» ist wörtlich "welche Zeit".
  es: Irgendwo bleiben ist das reflexive "quedarse". Ohne «se» heißt «queda» "ist übrig" oder "liegt".
  de: «Bis wann» gilt als ein Satzglied, das Verb steht also an zweiter Stelle. Das Englische fragt lieber "wie lange".
  fr: «Restez» heißt "bleiben", nicht "rasten". «Jusqu'à» ist "jusque" plus "à", und beide wirken wie ein Wort.
  it: Ein Besucher "hält sich auf", mit dem reflexiven «si ferma». "Bis" besteht aus zwei Wörtern, «fino a».
  pt: Das Präsens «fica» genügt für einen Plan. «Até» ist dasselbe "bis" wie im Abschiedsgruß "até logo".
  ja: «いらっしゃいます» ist das respektvolle Verb für "da sein". Von sich selbst sagt man es nicht, darum ist kein "Sie" nötig.
when-museum-opens:
  from: 6878de
  labels: wann | das | Museum | öffnen
  keywords: Öffnungszeiten, aufmachen, geöffnet, Galerie, Ausstellung, Uhrzeit
  glosses: what-hour = was-Uhr | at = um
  en: «Does» bildet die Frage und übernimmt das s, darum bleibt «open» ohne Endung. "When is it open?" fragt nach den ganzen Öffnungszeiten.
  tr: «Kaçta», wörtlich "um wie viel", fragt nach der Uhrzeit. «-ıl-» zeigt, dass das Museum aufgeht und nicht selbst etwas öffnet.
  es: Das Verb folgt direkt auf «cuándo», das Museum kommt zuletzt. Nach der genauen Uhrzeit fragst du mit "¿a qué hora abre?".
  de: Das Verb folgt direkt auf «wann», wie im Spanischen, Französischen und Italienischen. Im Englischen folgt an dieser Stelle ein Hilfsverb.
  fr: Nach «quand» darf ein Nomen als Subjekt dem Verb folgen. «Musée» ist männlich, obwohl es auf «-ée» endet.
  it: Das Subjekt kommt zuletzt, und «quando» bleibt beim Verb. Nach der genauen Uhrzeit fragst du mit "a che ora apre?".
  pt: In Brasilien bleibt das Subjekt auch nach «quando» vor dem Verb. Für die genaue Uhrzeit beginnst du mit "que horas".
  ja: «何時に» fragt nach der Uhrzeit und steht, wo die Antwort stehen wird. Ein Kunstmuseum hat ein eigenes Wort, "bijutsukan".
wait-until-back:
  from: ee79b6
  labels: warten | bis | ich | zurückkommen
  keywords: wiederkommen, hierbleiben, Rückkehr, gleich wieder da, warten
  glosses: come = komme | back = zurück | that = dass | en/Wait = warte | tr/bekle = warte | es/Espera = warte | fr/Attends = warte | it/Aspetta = warte | pt/Espera = warte
  en: Nach «until» bleibt das Verb im Präsens, obwohl die Rückkehr bevorsteht. Gesprochen wird «until» oft zu "till".
  tr: Der Teilsatz mit "bis" steht vorn und endet auf «-ene kadar». Diese Form hat keine Personalendung, darum sagt «ben», wer zurückkommt.
  es: «Hasta» braucht vor einem Teilsatz mit gebeugtem Verb «que». Die Rückkehr steht noch aus, darum ist «vuelva» Subjuntivo. Im Zweifel ergänzt du "yo".
  de: «Bis» leitet allein den Nebensatz ein, wo das Spanische hier noch ein "dass" hat. Am Ende bleiben «zurück-» und «-komme» beisammen.
  fr: Nach «attends» genügt ein einfaches «que» für "bis" und verlangt den Subjonctif. Das volle "jusqu'à ce que" ist schwerfälliger.
  it: Dieses «non» verneint nichts. «Finché» kann auch "solange" heißen, und mit «non» bedeutet es hier "bis".
  pt: Auf «até» folgt der Infinitiv «voltar», der sein eigenes Subjekt hat, «eu». Ein Wort für "dass" ist nicht nötig.
  ja: «まで» folgt dem Verb seines Teilsatzes, und der steht ganz vor der Bitte. «待ってて» bittet darum, weiter zu warten.
come-if-time:
  from: ade5cf
  labels: ich (kommen) | kommen | falls | ich (haben) | haben | Zeit
  keywords: vielleicht, Einladung, mitkommen, falls, kommt darauf an, eventuell
  glosses: my = meine | will-come = werde-kommen | the = die | pt:go = gehe
  en: Nur der Hauptsatz bekommt "will". Nach «if» steht das Präsens «have» für die Zukunft.
  tr: '"Falls" ist die Endung «-sa», und ihr Teilsatz steht vorn. Wörtlich: "Falls meine Zeit entsteht, komme ich."'
  es: Nach «si» steht hier das Präsens, nicht das Futur. Wer sich zum Gegenüber bewegt, "geht" im Spanischen, daher «iré».
  de: «Wenn» schickt «habe» ans Ende. Das Deutsche sagt «komme», wo Spanisch, Portugiesisch und Japanisch zum Gegenüber "gehen".
  fr: «Viendrai» ist Futur, die Bedingung mit «si» bleibt aber im Präsens. Es heißt also «j'ai» und nicht "j'aurai".
  it: 'Gesprochen steht oft auf beiden Seiten von «se» das Präsens. Erlaubt ist auch zweimal Futur: "verrò se avrò tempo".'
  pt: Auf «se» folgt für das, was noch geschehen kann, der Konjunktiv Futur «tiver». Zum Gegenüber "geht" man, daher «vou».
  ja: '"Falls" ist die Endung «-たら», und ihr Teilsatz steht vorn. Wer sich zum Gegenüber bewegt, sagt «行く», gehen.'
