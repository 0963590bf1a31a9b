your-name:
  from: 28f7d9
  labels: was | sein | Ihr | Name
  keywords: Name, vorstellen, kennenlernen, Vorname, Nachname, Vorstellung
  glosses: your = Ihr | you = Sie
  en: Das Englische hat kein Alltagsverb "heißen" und fragt mit dem Nomen. Das Fragewort ist "was", nicht "wie".
  tr: Die Endung «-ınız» ist das höfliche "Ihr". Ein Wort für "ist" braucht es nicht.
  es: Das Spanische fragt, wie man sich nennt. Zu Kindern und Gleichaltrigen sagst du "¿cómo te llamas?".
  de: Mit «heißen» hat das Deutsche ein eigenes Verb dafür. Die anderen Zeilen fragen nach dem Namen oder danach, wie man sich nennt.
  fr: Das erste «vous» heißt "sich". Das zweite ist das Subjekt, das für die Frage hinter das Verb rückt.
  it: Die höfliche Anrede nutzt die dritte Person Singular. Der Satz kann also auch "Wie heißt er?" oder "Wie heißt sie?" bedeuten.
  pt: Das Portugiesische fragt "welcher" und setzt oft einen Artikel vor das Possessivpronomen.
  ja: Das respektvolle «お-» zeigt, dass es nicht dein eigener Name ist, darum fehlt "Ihr". «か» kennzeichnet die Frage.
speak-english:
  from: ca6df7
  labels: Sie | sprechen | Englisch
  keywords: Sprache, reden, verstehen, Verständigung, Fremdsprache
  en: «Do» bedeutet hier nichts. Es steht nur vorn, um aus der Aussage eine Frage zu machen.
  tr: Im Türkischen fragt man meist, ob jemand eine Sprache "weiß". «Musunuz» verbindet die Fragepartikel mit dem höflichen "Sie".
  es: Die Endung «-a» steht für das höfliche "Sie", darum kann "usted" fehlen. Sprachen schreibt man klein.
  de: Für die Frage genügt es, das Verb nach vorn zu holen. Das Englische nimmt hier ein Hilfsverb, Türkisch und Japanisch eine Partikel.
  fr: Verb und Subjekt tauschen die Plätze und bekommen einen Bindestrich. Im lockeren Gespräch hörst du "vous parlez anglais ?".
  it: «Parla» ist die Form für Fremde, zu Freunden sagst du "parli". Nur die Stimme zeigt, dass es eine Frage ist.
  pt: Die Wörter stehen wie im Aussagesatz. «Você» ist die Anrede, nimmt aber dieselbe Verbform wie "er" oder "sie".
  ja: «話せます» ist die Könnensform des Verbs, du fragst also nach der Fähigkeit. Die Endung «-語» kennzeichnet den Namen einer Sprache.
where-from:
  from: a3f391
  labels: wo | sein | Sie | von
  keywords: Land, Herkunft, Nationalität, Heimat, Heimatstadt
  en: «Where» rückt nach vorn und lässt «from» am Ende zurück, ähnlich wie in "Wo kommen Sie her?".
  tr: 'Ein Wort fragt alles: «nere-» (wo), «-li-» (aus) und «-siniz» (Sie). Eine Antwort wäre "İzmirliyim", ich bin aus Izmir.'
  es: Die Präposition muss vor «dónde» bleiben. Für die Herkunft steht «es» (von "ser"), nicht "está".
  de: «Wo-» und «-her» stecken in einem Wort, wo Englisch und Spanisch zwei brauchen. Das Verb ist "kommen", wie in der französischen Zeile.
  fr: Wie bei uns steht "kommen", und "de" schrumpft vor «où» zu «d'». Die Antwort beginnt mit "je viens de".
  it: 'Man ist "von" einem Ort, und die Antwort nennt meist eine Stadt: "sono di Roma". «Lei» ist das höfliche "Sie".'
  pt: «De onde» eröffnet die Frage als Paar, und in Brasilien bleibt das Subjekt vor dem Verb.
  ja: Du fragst, wo der Herkunftsort der Person liegt. «どちら», wörtlich "welche Richtung", ist ein höflicheres "doko" (wo).
three-years:
  from: 58741e
  labels: ich | wohnen | hier | seit | drei | Jahre
  keywords: leben, wie lange, Dauer, Wohnort, ausgewandert, zugezogen
  en: Für etwas, das früher begann und noch andauert, nimmt das Englische hier drei Verbformen. Unser Präsens mit "seit" ginge hier nicht.
  tr: «-dır» heißt hier "seit", und das Verb steht wie bei uns im Präsens. Nach einer Zahl bleibt das Nomen im Singular.
  es: Du wohnst noch hier, darum steht das Präsens. «Desde hace» heißt wörtlich "seit vor".
  de: Dem Deutschen genügt das Präsens mit «seit», wo die englische Zeile drei Verbformen hat. Die Zeit steht vor dem Ort, wie im Türkischen.
  fr: Das Präsens mit «depuis» sagt wie bei uns, dass es noch gilt. Die Vergangenheit mit "pendant" hieße, dass du weggezogen bist.
  it: Das Präsens mit «da» entspricht genau unserem Präsens mit "seit". Sonst heißt «da» meist "von".
  pt: «Há», wörtlich "es gibt", misst die Zeit bis jetzt.
  ja: «三年間» packt die Zahl, "Jahr" und "Zeitraum" in ein Wort. «-でいます» zeigt einen andauernden Zustand.
dont-understand:
  from: 3e715a
  labels: ich | nicht | verstehen
  keywords: wie bitte, unklar, kapieren, verstanden, Sprache, verwirrt
  en: «Understand» nennt einen Zustand. Darum steht es im einfachen Präsens, auch wenn du genau diesen Moment meinst.
  tr: 'Das "nicht" ist «-mı-», mitten im Wort. Hast du eine Bemerkung nicht mitbekommen, nimm die Vergangenheit: "anlamadım".'
  es: Das Verb heißt "entender". Sein mittleres e wird zu «-ie-», wenn es betont ist.
  de: «Nicht» folgt dem Verb. Spanisch, Italienisch und Portugiesisch stellen es davor, das Französische verneint auf beiden Seiten.
  fr: Die Verneinung hat zwei Hälften, «ne» und «pas», je eine auf jeder Seite des Verbs. Das ds am Ende von «comprends» ist stumm.
  it: '"Capire" bekommt vor der Ich-Endung ein «-isc-». Für etwas gerade Gesagtes nimm "non ho capito".'
  pt: Für gerade Gesagtes nimmt man in Brasilien meist die Vergangenheit. Das Präsens "não entendo" passt zu dauerhaften Problemen, etwa mit einer ganzen Sprache.
  ja: «分かりません» heißt "ich verstehe nicht" und "ich weiß nicht". Die Verneinung kommt zuletzt, in «-ません».
speak-slower:
  from: b278cc
  labels: sprechen | mehr | langsam | bitte
  keywords: langsam, zu schnell, reden, verstehen, deutlicher
  glosses: en/Speak = sprechen-Sie | tr/konuşun = sprechen-Sie | es/Hable = sprechen-Sie | fr/Parlez = sprechen-Sie | it/Parli = sprechen-Sie | pt/Fale = sprechen-Sie
  en: Adverbien auf «-ly» steigert man meist mit «more». Umgangssprachlich hörst du auch "speak slower".
  tr: «Yavaş» ist wie "langsam" Adjektiv und Adverb. Die Befehlsform kommt zuletzt, und «-un» macht sie höflich.
  es: In der höflichen Befehlsform wird das a von "habla" zum e von «hable». In Teilen Lateinamerikas heißt «despacio» auch "leise".
  de: Das Deutsche steigert mit «-er», wo alle anderen Zeilen ein eigenes Wort für "mehr" haben. Und nur in dieser Zeile behält die Aufforderung ihr Subjekt, «Sie».
  fr: «-ment» macht aus "lente", langsam, ein Adverb. Ebenso üblich ist "moins vite", weniger schnell.
  it: «Parli» ist die höfliche Befehlsform, zu Freunden sagst du "parla". Man sagt auch "più piano", was zudem "leiser" heißen kann.
  pt: «Devagar» ist das alltägliche "langsam", "lentamente" klingt eher schriftsprachlich. Unter Freunden heißt es "fala" statt «fale».
  ja: «ください» ist kein frei bewegliches "bitte". Es folgt der Verbform auf «-て» und heißt eigentlich "geben Sie mir".
what-word-means:
  from: c61253
  labels: was | dieses | Wort | bedeuten
  keywords: Bedeutung, übersetzen, Vokabel, erklären, heißen, Definition
  glosses: the = das
  en: Das Hilfsverb «does» übernimmt das s von "means", darum bleibt das Vollverb ohne Endung.
  tr: «Demek» ist der bloße Infinitiv "sagen". Setze ein beliebiges Wort vor «ne demek», um nach seiner Bedeutung zu fragen.
  es: Auf «qué» folgt erst das Verb, dann das Subjekt «esta palabra», wie im Deutschen.
  de: Ein Wort «bedeutet» etwas, ein Mensch meint etwas. Das Englische sagt für beides "mean".
  fr: Im Französischen "will" ein Wort etwas "sagen". Die zwei Verben «veut dire» heißen zusammen "bedeutet".
  it: «Cosa», wörtlich "Sache", ist das alltägliche "was". Statt «significa» geht auch "vuol dire", will sagen.
  pt: '"Was" besteht hier aus zwei Wörtern, «o que». Gesprochen steht «essa» in Brasilien für "diese" und "jene".'
  ja: 'Das Japanische fragt mit dem Nomen «意味», Bedeutung. Wörtlich: "Was für eine Bedeutung ist dieses Wort?"'
can-repeat:
  from: 15487d
  labels: können | Sie | wiederholen | das
  keywords: noch einmal, nochmal, wie bitte, nicht verstanden, Wiederholung
  en: «That» verweist auf das gerade Gesagte. Es sieht aus wie eine Frage nach dem Können, ist aber eine Bitte.
  tr: «Tekrar» wird mithilfe von "etmek", tun, zum Verb. Dieses Hilfsverb bekommt «-ebil-», können.
  es: 'Das Objekt «-lo» wird mit dem Infinitiv zusammengeschrieben. Es kann auch vorn stehen: "¿lo puede repetir?".'
  de: «Können» schickt «wiederholen» ans Ende, hinter sein Objekt. Französisch, Italienisch und Portugiesisch lassen das «das» hier ganz weg.
  fr: «Répéter» braucht kein Objekt, wenn klar ist, was dir entgangen ist. Ein einfaches "pardon ?" tut es auch.
  it: Zwei Wörter genügen. In «può» steckt das höfliche "Sie", zu Freunden sagst du "puoi".
  pt: Ein offensichtliches Objekt lässt man in Brasilien meist weg. Oft fällt sogar «você» weg, und es bleibt «pode repetir».
  ja: Wiederholen heißt "noch einmal sagen". «もらえます» fragt, ob du das als Gefallen bekommen kannst.
learning-spanish:
  from: ca4a93
  labels: ich | lernen | Spanisch
  keywords: Sprache, Sprachkurs, Anfänger, üben, Unterricht, lernen
  glosses: the = das
  en: «I'm learning» meint etwas, womit du zurzeit beschäftigt bist, auch wenn du in diesem Moment nicht lernst.
  tr: 'Die Endung «-ca» macht aus einem Volk seine Sprache: "İspanyol", Spanier, ergibt «İspanyolca».'
  es: «-iendo» bildet mit «estoy» die Verlaufsform, etwa "ich bin am Lernen". In mehreren Ländern heißt die Sprache auch "castellano".
  de: Das einfache Präsens «lerne» genügt, wie im Französischen. Alle anderen Zeilen haben hier eine Verlaufsform.
  fr: Nach "apprendre", lernen, bekommt die Sprache den Artikel, hier «l'». Ihr Name wird kleingeschrieben.
  it: Die Sprache bekommt einen Artikel, und vor s plus Konsonant lautet er «lo» statt "il".
  pt: In Brasilien zeigt «-ndo» eine laufende Handlung. In Portugal sagt man "estou a aprender".
  ja: «スペイン語» ist "Spanien" plus "Sprache". Das Verb besteht aus dem Nomen «勉強», Lernen, und "mache gerade".
how-old:
  from: f9ccda
  labels: wie | alt | sein | du
  keywords: Alter, Jahre, Geburtstag, jung, Jahrgang
  glosses: are = bist | fr:have = hast | pt:have = hast | fr:what = welches
  en: Wort für Wort wie im Deutschen. «Old» nennt nur den Maßstab, darum fragst du ein kleines Kind genauso.
  tr: Man ist "in" einem Alter. Für die Antwort setzt du eine Zahl an die Stelle von «kaç» und änderst «-sın» zu "-yım" (ich).
  es: 'Jahre hat man. Die volle Antwort nimmt dasselbe Verb: "tengo veinte años".'
  de: Im Deutschen ist man «alt», Wort für Wort wie im Englischen. In den romanischen Sprachen "hat" man Jahre oder ein Alter.
  fr: 'Man hat ein Alter, und lockeres Französisch fragt am Satzende danach. Zur vollen Antwort gehört "ans", Jahre: "j''ai vingt ans".'
  it: Das Italienische fragt, wie viele Jahre du hast. Halte das Doppel-n von «anni» deutlich lang.
  pt: Für das Alter steht «tem», haben. Du kannst auch "qual é a sua idade?" fragen, was ist dein Alter?
  ja: «-歳» ist das Zählwort für Lebensjahre, und «何-» steht an der Stelle der Zahl. Höflich heißt es "oikutsu desu ka".
born-in-canada:
  from: ab5841
  labels: ich | geboren werden | in | Kanada
  keywords: Geburtsort, Geburt, Kanadier, Herkunft, Nationalität, gebürtig
  glosses: at-the = in-dem
  en: «Was born» ist ein Passiv wie "wurde geboren", vom Verb "bear". Für die eigene Geburt steht die Vergangenheit, nicht "I am born" nach dem Muster "ich bin geboren".
  tr: Ein Apostroph trennt den Namen von seiner Endung, hier «-da» für "in". Mit demselben Verb geht die Sonne auf.
  es: Geboren werden ist ein ganz normales aktives Verb, "nacer". «Canadá» wird auf der letzten Silbe betont.
  de: «Bin» und «geboren» umklammern den Ort. Türkisch, Spanisch und Portugiesisch haben dafür ein einfaches aktives Verb.
  fr: «Canada» ist männlich und bekommt «au», weibliche Länder bekommen "en". Ein Mann schreibt "né".
  it: Diese Vergangenheit wird mit dem Hilfsverb "sein" gebildet, darum richtet sich «nata» nach der Sprecherin. Ein Mann sagt "nato".
  pt: Die meisten Länder haben einen Artikel. «No» ist "em" (in) plus "o" (der), wie unser "im", und keine Verneinung.
  ja: «で» folgt dem Ort, an dem etwas geschieht. Fremde Namen wie «カナダ» schreibt man in Katakana.
where-you-live:
  from: 24f017
  labels: wo | du | wohnen
  keywords: Adresse, Wohnort, Zuhause, leben, Viertel, wohnen
  en: «Live» heißt sowohl "wohnen" als auch "leben". Und «where» heißt "wo", auch wenn es nach "wer" aussieht.
  tr: Das Alltagsverb für wohnen ist "oturmak", das auch "sitzen" heißt.
  es: «Dónde» trägt einen Akzent, weil es fragt. In Argentinien lautet das Verb "vivís".
  de: Mit «wohnst» trennt das Deutsche das Wohnen vom Leben. Englisch und Spanisch nehmen im Alltag ein Verb für beides.
  fr: Lockeres Französisch lässt «où» am Ende, wo die Antwort stehen wird. Das Wort "ou" ohne Akzent bedeutet "oder".
  it: «Abiti» wird auf der ersten Silbe betont. Es ist mit unserem Fremdwort "Habitat" verwandt.
  pt: «Mora» kommt von "morar", wohnen. Verwechsle es nicht mit "morre", das heißt "stirbt".
  ja: «住んでる» ist die gesprochene Kurzform von "sunde iru". Ein «の» am Ende macht die Frage freundlich.
like-reading:
  from: ccb5ba
  labels: ich | mögen | lesen
  keywords: Bücher, Hobby, lesen, Freizeit, Interessen, Lektüre
  en: Ein Wort wie "gern" fehlt, dafür steht das Verb «like». «-ing» macht aus "read" so etwas wie "das Lesen". "I like to read" heißt fast dasselbe.
  tr: «-ma-» macht aus "lesen" ein Nomen, «-yı» macht es zum Objekt. Ein Verb deckt mögen und lieben ab.
  es: Das Lesen ist das Subjekt und gefällt dir. Darum heißt das Verb «gusta» und nicht "gusto".
  de: Dem Deutschen genügt das Adverb «gern». Die anderen Zeilen haben ein Verb oder Adjektiv für "mögen" oder "gefallen".
  fr: Vor einer Tätigkeit heißt «aime» "gern tun", bei einer Person meist "lieben".
  it: Das Lesen gefällt dir. Bei einem Infinitiv wie «leggere» bleibt «piace» im Singular.
  pt: «Gosto» braucht «de» vor dem, was du magst, egal ob Nomen oder Verb.
  ja: Ein Verb gibt es hier nicht. «好き» ist ein Adjektiv, etwa "lieb", und das Nomen «読書» ist das Bücherlesen.
play-guitar:
  from: 6b7caf
  labels: ich | spielen | die | Gitarre
  keywords: Musik, Instrument, Hobby, Musiker, Band, Gitarrist
  en: «The» meint keine bestimmte Gitarre. Anders als bei uns steht nach "play" bei Instrumenten oft der Artikel, bei Sportarten dagegen nicht.
  tr: '"Çalmak" heißt ein Instrument spielen, klingeln und auch stehlen. Für Spiele nimmt man "oynamak".'
  es: «Toco» heißt auch "ich berühre". Das andere Verb für spielen, "jugar", gilt für Spiele und Sport.
  de: «Spiele» gilt für Musik wie für Spiele, was Türkisch, Spanisch und Italienisch trennen. Das Instrument steht ohne Artikel.
  fr: Ein Instrument spielt man mit «de», ein Spiel oder eine Sportart mit "à".
  it: Wörtlich lässt man ein Instrument "klingen". «Suono» ist auch das Nomen "Klang", für Spiele nimmt man "giocare".
  pt: In Brasilien ist «violão» die akustische Gitarre und "guitarra" die E-Gitarre. «Toco» heißt auch "ich berühre".
  ja: Das Verb hängt vom Instrument ab. «弾く» gilt für Saiten und Tasten, Flöten bläst man, und Trommeln schlägt man.
weekend-how:
  from: 927833
  labels: wie | war | dein | Woche | Ende
  keywords: Samstag, Sonntag, Montag, freie Tage, Sonnabend, Plaudern
  glosses: the = das
  en: «How was» fragt nach einem Eindruck, nicht nach einem Bericht. "Good, thanks" ist eine vollständige Antwort.
  tr: Das "war" ist nur eine Endung, «-dı», und hängt direkt am Fragewort «nasıl-».
  es: Das Wochenende ist das "Ende von Woche", unter Freunden kurz "finde". In Spanien beginnt man lieber mit "qué tal".
  de: «Wochenende» ist ein Wort, mit einem n als Fuge. Spanisch und Portugiesisch nehmen drei Wörter und nennen das Ende zuerst.
  fr: Lockeres Französisch fragt "es war wie" und reicht das Subjekt nach. «Week-end» ist aus dem Englischen entlehnt.
  it: Das Italienische fragt, wie das Wochenende gelaufen ist. Wessen es war, ist klar. Das einheimische Wort ist "fine settimana".
  pt: «Foi» ist die Vergangenheit von "sein" und von "gehen". Die Frage lässt sich also als "wie war" und als "wie lief" lesen.
  ja: «週末» schreibt sich mit den Zeichen für "Woche" und "Ende". «だった» ist die lockere Form von "deshita", war.
have-cat:
  from: ac6e08
  labels: ich | haben | eine | Katze
  keywords: Haustier, Tier, Kater, Kätzchen, besitzen
  glosses: my = meine | it/Ho = ich-habe
  en: «A» entspricht "ein" und "eine". In Großbritannien sagt man oft "I've got a cat".
  tr: Das Türkische hat kein Alltagsverb "haben". Du sagst, dass deine Katze existiert, mit «-m» für "meine".
  es: «Un gato» ist ein Kater oder eine Katze allgemein. Ist es ein Weibchen, sag "una gata".
  de: Das allgemeine Wort «Katze» ist weiblich. In allen vier romanischen Sprachen ist es männlich.
  fr: 'Das t von «chat» ist stumm. Mit "dans la gorge", im Hals, bist du heiser: Die Katze ersetzt unseren Frosch.'
  it: Das h von «ho» ist stumm. Geschrieben unterscheidet es "ich habe" von "o", oder.
  pt: «Um» ist Artikel und Zahlwort, wie "ein". Umgangssprachlich ist ein «gato» in Brasilien auch ein gut aussehender Mann.
  ja: Für Haustiere gibt es ein eigenes Verb, "kau", ein Tier halten. «猫» zeigt nicht, ob es eine Katze ist oder mehrere.
your-number:
  from: 8d587a
  labels: geben | mir | deine | Nummer
  keywords: Telefonnummer, Handynummer, Handy, Kontakt, anrufen, Telefon
  glosses: me = mir | your = deine | the = die | pass = reiche | en/Give = gib | tr/ver = gib | fr/Donne = gib | ja/教えて = teil-mit
  en: Direkt nach dem Verb heißt «me» ohne "to" schon "mir". «Number» allein versteht man als Telefonnummer.
  tr: «Numaranı» reiht «-n-» (deine) und die Objektendung «-ı». Der bloße Stamm «ver» ist die Du-Befehlsform.
  es: «-me» wird mit der Befehlsform zusammengeschrieben. «Tu» ohne Akzent heißt "dein", "tú" heißt "du".
  de: Das Deutsche trennt «Nummer» und "Zahl", wie das Französische. Das Wort der englischen, spanischen und italienischen Zeile kann beides heißen.
  fr: Nach der bejahten Befehlsform wird hier "me" zu «moi» und hängt am Bindestrich. «Numéro» ist die Nummer, "nombre" die Anzahl.
  it: 'Die kurze Befehlsform "da''" verdoppelt das m von «-mi». Vor dem Possessivpronomen steht hier ein Artikel: «il tuo».'
  pt: Du bittest darum, dir die Nummer zu "reichen". In Brasilien beginnt man gesprochen mit «me», in Portugal heißt es "dá-me".
  ja: Die Nummer wird hier nicht "gegeben", sondern "mitgeteilt". «教えて» kommt von dem Verb, das auch "lehren" heißt.
know-each-other:
  from: 0a5d15
  labels: Sie | kennen | einander
  keywords: bekannt, vorstellen, Bekannte, schon begegnet, kennenlernen, einander
  glosses: es:you-all = Sie | pt:you-all = Sie
  en: «You» hat keine eigene Pluralform. Nur «each other» zeigt, dass du zwei oder mehr Leute fragst.
  tr: Der eine Buchstabe «-ş-» heißt "einander". Er macht aus "tanımak", jemanden kennen, "tanışmak", miteinander bekannt sein.
  es: Bei einem Verb im Plural kann «se», wie unser "sich", auch "einander" heißen. In Spanien fragt man Freunde "¿os conocéis?".
  de: «Sich» heißt auch "einander", wofür das Englische eigene Wörter braucht. Umgekehrt deckt das englische "know" sowohl «kennen» als auch "wissen" ab.
  fr: Das doppelte Wort ist kein Fehler. Das erste «vous» ist das Subjekt, das zweite heißt "einander".
  it: «Vi» heißt "einander", und «-ete» ist die Endung für "ihr". Dieselbe Form gilt für Freunde und Fremde.
  pt: «Vocês» ist die Anrede im Plural. "Conhecer" und "saber" verteilen sich wie "kennen" und "wissen".
  ja: Du fragst, ob "die zwei" Bekannte sind. Das Nomen verbindet «知り» (kennen) und «合い» (gegenseitig tun).
favorite-movie:
  from: ee89fb
  labels: was | sein | dein | liebster | Film
  keywords: Film, Kino, am liebsten, bester, mögen, Favorit
  en: «Favorite» heißt schon "liebster" und braucht kein "most". Britisch schreibt man "favourite" und sagt lieber "film".
  tr: «En sevdiğin» ist ein kleiner Relativsatz, "den du am meisten liebst", und steht wie ein Adjektiv vor dem Nomen.
  es: «Cuál» wählt eins aus vielen aus. "Qué es" würde nach einer Definition fragen.
  de: «Lieblings-» lässt sich vor fast jedes Nomen hängen. Die anderen Zeilen nehmen ein Adjektiv oder einen ganzen Relativsatz.
  fr: «Quel», «ton» und «préféré» sind alle männlich wie «film», egal wen du fragst.
  it: «Qual è» schreibt man ohne Apostroph. Das Adjektiv «preferito» folgt seinem Nomen.
  pt: «Favorito» steht hinter dem Nomen. Schnell gesprochen fällt «é» oft weg, und es bleibt "qual o seu".
  ja: «一番», wörtlich "Nummer eins", heißt "am meisten". Eine lockere Frage kann ganz ohne Verb auf «何» enden.
cannot-dance:
  from: 293274
  labels: ich | nicht | können (gelernt haben) | tanzen
  keywords: Tanz, Party, Disco, Club, Nichttänzer
  glosses: I-know = ich-weiß | fr:know = weiß | know-how-not-ing-I = weiß-nicht-ich | tr/Dans = Tanz | pt/sei = weiß
  en: 'Vor einem Verb, das eine Fertigkeit nennt, folgt auf «know» noch «how»: wissen, wie. Das kürzere "I can''t dance" sagt dasselbe.'
  tr: Tanzen heißt "Tanz machen". «Etmeyi» macht daraus ein Nomen, nämlich das, was du nicht weißt.
  es: «Sé», ich weiß, mit Infinitiv meint Gelerntes. "No puedo bailar" hieße, dass dich etwas daran hindert.
  de: «Kann» lässt offen, ob du es nie gelernt hast oder gerade verhindert bist. Die romanischen Sprachen nehmen für Gelerntes "wissen".
  fr: 'Gelerntes "weiß" man: Auf «sais» folgt direkt der Infinitiv. Die Verneinung umschließt nur das erste Verb.'
  it: «So», ich weiß, ist das Verb für Fertigkeiten. «Ballare» ist das alltägliche Tanzen, "danzare" klingt nach Bühne.
  pt: «Sei» ist die unregelmäßige Ich-Form von "saber", wissen, und steht für Gelerntes. Das ç von «dançar» klingt wie ß.
  ja: Ein Verb sagt alles. Aus "odoru" (tanzen) wird "odoreru" (tanzen können), und «-ない» ergänzt "nicht".
city-beautiful:
  from: 6e6e3f
  labels: diese | Stadt | sein | schön
  keywords: schön, hübsch, herrlich, Ort, Kompliment, Stadtbummel
  en: Weder «this» noch «beautiful» ändert sich nach dem Geschlecht, denn englische Nomen haben kein grammatisches Geschlecht.
  tr: Ein "ist" braucht es nicht. «Güzel» allein kann bloß "nett" heißen, darum verstärkt man Lob gern mit «çok».
  es: Nomen auf «-dad» sind weiblich, daher «esta» und «hermosa». «Es» stellt die Schönheit als bleibende Eigenschaft dar.
  de: Das Deutsche verstärkt mit dem Nomen «wunder-», das Italienische hier mit einer Endung. Nach «ist» wird das Adjektiv nicht angeglichen.
  fr: «Belle» ist die weibliche Form von "beau", passend zu «ville». Das Nomen gilt wie "Stadt" für kleine und große Städte.
  it: «-issima» heißt "sehr", und beim Loben spart man nicht damit. «Città» wird auf dem letzten Vokal betont.
  pt: «Linda» ist stärker als "bonita", hübsch. Es endet auf «-a», weil «cidade» weiblich ist.
  ja: Das «ね» am Ende lädt zum Zustimmen ein. «きれい» heißt "schön" und auch "sauber".
come-with-us:
  from: 83b153
  labels: kommen | mit | uns
  keywords: mitkommen, einladen, Einladung, zusammen, begleiten, anschließen
  glosses: the = den | people = Leuten | en/Come = komm | tr/gel = komm | es/Ven = komm | fr/Viens = komm | it/Vieni = komm | pt/Vem = komm | ja/おいで = komm
  en: Nach einer Präposition wird "we" zu «us». Es heißt «come», nicht "go", weil sich jemand euch anschließt.
  tr: Die Endung «-le» heißt "mit". Das Pronomen "biz" nimmt davor seine Genitivform «bizim-» an.
  es: «Nosotros» heißt "wir" und nach Präpositionen auch "uns". Eine reine Frauengruppe sagt "nosotras".
  de: '«Mit» kann auch allein stehen: «Komm mit» genügt. In den anderen Zeilen steht bei "mit" ein Wort für "uns", das Japanische sagt "zusammen".'
  fr: Unter Freunden sagt man oft "on" für "wir". Nach einer Präposition wie «avec» muss es aber «nous» heißen.
  it: «Vieni» heißt auch "du kommst". Mit steigender Stimme wird daraus die Frage "Kommst du mit uns?".
  pt: «A gente», wörtlich "die Leute", ist in Brasilien das alltägliche "wir" und "uns". Förmlich heißt "mit uns" "conosco".
  ja: «一緒に», zusammen, macht "uns" überflüssig. «おいで» ist ein herzliches "komm" für Freunde und Kinder.
who-won:
  from: 9eab78
  labels: wer | gewinnen | das | Spiel
  keywords: Sieger, Ergebnis, Fußball, Spielstand, Sport, Gewinner
  glosses: fr:won = gewonnen | it:won = gewonnen
  en: Ist das Fragewort selbst Subjekt, braucht es kein "did". «Who» heißt "wer", und «won» klingt genau wie "one".
  tr: «Kim» steht direkt vor dem Verb, an der betonten Stelle. Die Objektendung von «maçı» zeigt, dass ein bestimmtes Spiel gemeint ist.
  es: Ein Spiel im Sport ist ein «partido», eine Partie Karten oder Schach eine "partida". «Ganó» kann auch "verdiente" heißen.
  de: «Hat» und «gewonnen» rahmen das Objekt ein. Im Französischen und Italienischen stehen beide davor.
  fr: 'Gesprochen bildet man die Vergangenheit wie bei uns meist mit "haben": «a gagné». Ein einzelnes Spiel im Sport ist ein «match», kein "jeu".'
  it: «Vinto» ist das unregelmäßige Partizip von "vincere". Achte auf die Endung von «partita», denn ein "partito" ist eine Partei.
  pt: «Ganhou» heißt hier "gewann". Mit demselben Verb verdient man Geld und bekommt Geschenke.
  ja: Bei zwei Mannschaften fragst du «どっち», welche von beiden. Lockere Rede nennt das Thema und macht einfach eine Pause.
what-studying:
  from: 27070f
  labels: was | du | studieren
  keywords: Studium, Universität, Fach, Student, Studiengang, Hochschule
  glosses: are = bist | the = das | study-ing-you = liest-du
  en: «You» steht zwischen den beiden Teilen des Verbs. "Study" heißt auch "lernen", doch Studierende verstehen hier die Frage nach ihrem Fach.
  tr: An der Universität "liest" man ein Fach. Dieselbe Frage kann darum auch "Was liest du?" heißen.
  es: Das einfache Präsens fragt nach dem Fach. Vor st am Wortanfang setzt das Spanische ein e, daher «estudias».
  de: «Studierst» gilt hier nur für die Hochschule. Im Englischen und in den romanischen Sprachen meint das verwandte Verb auch das Lernen für die Schule.
  fr: «Est-ce que», wörtlich "ist es, dass", kennzeichnet die Frage und lässt «tu étudies» in der normalen Stellung.
  it: Der Stamm von "studiare" endet schon auf i, darum bekommt «studi» für "du" kein zweites.
  pt: '«O que» ist ein "was" aus zwei Wörtern. Im Gespräch kann es ans Ende rücken: "você estuda o quê?".'
  ja: «何» bekommt «を» wie jedes andere Objekt. Das «の» am Ende zeigt, dass du gern mehr hören willst.
used-to-soccer:
  from: 020563
  labels: ich | früher | spielen | Fußball
  keywords: Sport, kicken, Verein, Mannschaft, Hobby, damals
  glosses: before = vorher | at = an
  en: «Used to» steht für eine Gewohnheit, die vorbei ist, wie unser "früher". In diesem Sinn hat es keine Präsensform und heißt nicht "benutzte".
  tr: «-rdı-» verbindet das Zeichen für Gewohnheit mit der Vergangenheit. «Eskiden» heißt wörtlich "von alt".
  es: «-aba» zeigt eine frühere Gewohnheit, «antes», dass sie vorbei ist. In Spanien und Argentinien sagt man "jugaba al fútbol".
  de: Eine Verbform für frühere Gewohnheiten fehlt dem Deutschen, das drückt allein «früher» aus. Steht es vorn, rückt «ich» hinter «habe».
  fr: «Jouais» ist das Imparfait, die Zeit für frühere Gewohnheiten. «Foot» ist die alltägliche Kurzform von "football".
  it: Fußball heißt «calcio», wörtlich "Tritt". Das «-av-» im Verb zeigt, dass du es regelmäßig getan hast.
  pt: «Jogava» ist die Vergangenheit für Gewohnheiten, ein einzelnes Spiel wäre "joguei". In Brasilien sagt man auch "jogar bola", Ball spielen.
  ja: Im Japanischen "macht" man eine Sportart. «昔» kann die graue Vorzeit meinen oder nur deine Schulzeit.
you-are-right:
  from: 58c57d
  labels: du | sein | im Recht
  keywords: stimmt, richtig, genau, zustimmen, wahr
  glosses: reason = Vernunft | fr:have = hast | pt:have = hast | that = jener | ja/ね = nicht-wahr
  en: Für "recht haben" steht im Englischen "sein" mit «right». «You're» klingt genau wie "your", dein.
  tr: «Hak-» ist das Recht, «-lı-» heißt "mit" und «-sın» "du bist". Ein eigenes Verb ist nicht nötig.
  es: Recht haben heißt "Vernunft haben". Mit Nachdruck sagst du "tienes toda la razón", du hast völlig recht.
  de: Im Deutschen hat man «recht», in den romanischen Sprachen "Vernunft". Im Englischen "ist" man richtig.
  fr: 'Man hat "Vernunft", ohne Artikel. Unrecht haben wird genauso gebildet: "tu as tort".'
  it: Ein Mensch hat «ragione», Vernunft. Eine richtige Antwort ist dagegen "giusta".
  pt: «Tem razão» heißt wörtlich "hat Vernunft". In Brasilien sagt man auch "você está certo", zu einer Frau "certa".
  ja: Das Japanische stimmt der Aussage zu, nicht der Person. «その通り» heißt "genau so".
only-joking:
  from: 64df50
  labels: ich | nur | scherzen
  keywords: Scherz, Witz, nicht ernst, necken, Humor, Quatsch
  glosses: tr/şaka = Spaß | ja/冗談 = Scherz
  en: «Only» schiebt sich zwischen die beiden Verbformen. In den USA kürzt man alles oft zu "just kidding".
  tr: Man "macht Spaß", wie bei uns. «-ıyordu-» reiht Verlaufsform und Vergangenheit, etwa "war am Machen".
  es: «Bromeando» kommt von "broma", Spaß oder Streich. Ein Witz, den man erzählt, ist ein "chiste".
  de: Im Deutschen macht man «Spaß», mit Nomen und Verb wie im Türkischen. Englisch und die romanischen Zeilen nehmen ein Verb wie "scherzen".
  fr: Das Französische schiebt «c'est tout» nach, das ist alles. Die Endung «-ais» zeigt, dass etwas gerade im Gang war.
  it: «Scherzando» ist dasselbe Wort wie in der Musik und mit unserem "Scherz" verwandt. Ein einfaches "scherzavo" geht auch.
  pt: «Brincando» ist auch das, was spielende Kinder tun. Gesprochen schrumpft «estava» zu "tava".
  ja: Das "ich" fällt weg, und du sagst, es sei ein bloßer Scherz. «よ» macht das jemandem klar, der es geglaubt hat.
how-pronounce:
  from: 328315
  labels: wie | es | aussprechen
  keywords: Aussprache, aussprechen, Betonung, Laut, vorlesen, Akzent
  en: Wo wir "man" sagen, steht hier das Passiv. Das zugehörige Nomen verliert ein o und heißt "pronunciation".
  tr: Bei einem geschriebenen Wort fragst du, wie es gelesen wird. «-n-» bildet das Passiv. Das förmliche Verb ist "telaffuz etmek".
  es: Das Wort "spricht sich aus". Mit «se» sagt man, was getan wird, ohne zu nennen, von wem, ähnlich wie mit "man".
  de: «Aus» trennt sich vom Verb und wandert ans Ende. Wo das Deutsche «man» hat, nehmen Englisch und Türkisch hier das Passiv, die romanischen Zeilen ein "sich".
  fr: Das reflexive «se prononce» ersetzt ein Passiv. «Ça» ist das Wort, auf das du zeigst.
  it: «Si» lässt wie "man" offen, wer spricht. Nach demselben Muster geht "come si scrive?", wie schreibt man das?
  pt: Das Fragewort zieht «se» vor das Verb. Betone bei «pronuncia» das i, denn "pronúncia" ist das Nomen.
  ja: «発音» schreibt sich "Laut aussenden", und «します» macht es zum Verb. Bei einem Kanji fragst du mit "yomimasu", wie man es liest.
come-often:
  from: 3386eb
  labels: du | kommen | hierher | oft
  keywords: Stammgast, flirten, Anmachspruch, Bar, öfter, häufig
  glosses: Q-you = Q-du
  en: Das einfache Präsens fragt nach einer Gewohnheit. Der Satz ist auch ein berühmter Anmachspruch.
  tr: Eine Bewegung verlangt wie bei uns «buraya», hierher, statt "burada", hier. «-ir» ist die Zeitform der Gewohnheit.
  es: «Seguido», wörtlich "gefolgt", ist in Lateinamerika das Wort für "oft". In Spanien sagt man "a menudo".
  de: Das Deutsche trennt «hierher» von "hier", wie das Türkische. Englisch und die romanischen Sprachen nehmen hier dasselbe Wort für Ort und Ziel.
  fr: «Souvent» steht direkt nach dem Verb, vor dem Ort. Zum Fragen genügt die steigende Stimme.
  it: «Spesso» folgt meist direkt auf das Verb. Als Adjektiv heißt dasselbe Wort "dick".
  pt: In der festen Wendung heißt «sempre», immer, so viel wie "regelmäßig". Auch in Brasilien kennt man sie als Anmachspruch.
  ja: '«よく» heißt hier "oft", sonst auch "gut". Zwei Partikeln stehen hintereinander: «に» für das Ziel und «は» für das Thema.'
beer-on-me:
  from: 9b2be5
  labels: ich | ausgeben | dir | ein | Bier
  keywords: einladen, spendieren, Runde, Kneipe, Getränk, ausgeben
  glosses: fr:offer = biete-an | en/buy = kaufen
  en: '«''ll» macht ein spontanes Angebot. «You» direkt nach «buy» heißt "dir": Man kauft dir das Bier.'
  tr: '"Ismarlamak" heißt etwas bestellen und für jemanden bezahlen. Die Endung «-yayım» bietet es an, wie "lass mich".'
  es: 'Wer "einlädt", bezahlt, wie bei uns. In Spanien kommt eine Präposition dazu: "te invito a una cerveza".'
  de: '"Ausgeben" wird getrennt, und «aus» steht am Schluss. Im Englischen "kauft" man dir das Bier, im Portugiesischen "zahlt" man es, im Französischen und Italienischen "bietet" man es an.'
  fr: «Offre» heißt auch schenken, es ist also klar, wer zahlt. Unter Freunden sagt man auch "je te paie une bière".
  it: Ein Getränk "bietet man an". An der Kasse heißt "offro io" "das geht auf mich".
  pt: Man "zahlt" jemandem ein Bier, im Präsens. In Brasilien sagt man «te» auch zu Menschen, die man mit "você" anspricht.
  ja: «おごる» heißt jemandem Essen oder Trinken spendieren. Sprich den Vokal von «ビール» lang, denn "biru" ist ein Gebäude.
dont-know-either:
  from: d48c8c
  labels: ich | nicht | wissen | auch
  keywords: keine Ahnung, ebenfalls nicht, unsicher, ratlos, wissen
  glosses: either = auch | fr/non plus = auch-nicht
  en: Für "auch nicht" steht nach der Verneinung «either», nicht "too". Es steht am Ende.
  tr: «Ben» wird ausgesprochen, weil «de», auch, dem Wort folgen muss, um das es geht. Dieses «de» schreibt man getrennt.
  es: «Tampoco» ist "auch nicht" in einem Wort. Steht es vor dem Verb, kommt kein "no" dazu.
  de: Das Deutsche sagt einfach «auch nicht». Englisch, Spanisch, Französisch und Italienisch nehmen dafür hier nicht ihr gewöhnliches Wort für "auch".
  fr: Nach einer Verneinung wird "aussi" (auch) durch «non plus» ersetzt. Die kurze Antwort lautet "moi non plus".
  it: «Io» rückt zur Betonung ans Ende. Das Italienische verneint doppelt, mit «non» und "neanche".
  pt: «Também não» heißt wörtlich "auch nicht", genau wie bei uns. Ohne das Verb hast du "ich auch nicht".
  ja: «も» heißt "auch", mit oder ohne Verneinung. Es braucht ein Wort, dem es folgt, darum darf «私» hier nicht fehlen.
my-name-is:
  from: 045cc0
  labels: mein | Name | sein | Ana
  keywords: Name, vorstellen, Vorstellung, kennenlernen, heißen, Vorname
  glosses: I-call = ich-nenne | fr:call = nenne | en/is = ist | pt/é = ist
  en: Ein Alltagsverb "heißen" fehlt, darum wird «name» zum Subjekt, gefolgt von «is». In lockerer Runde genügt "I'm Ana".
  tr: Die Endung «-ım» heißt "mein", und ein "ist" braucht es nicht. Mit "benim" davor betonst du, dass es dein Name ist.
  es: Du nennst dich Ana, ohne ein Wort für "ist". "Mi nombre es Ana" ist auch richtig, aber förmlicher.
  de: «Heiße» sagt es mit einem einzigen Verb. Englisch und Portugiesisch sagen hier "mein Name ist", Spanisch, Französisch und Italienisch "ich nenne mich".
  fr: Du nennst dich Ana, und "me" schrumpft vor einem Vokal zu «m'». Ohne dieses Pronomen hieße der Satz "ich rufe Ana".
  it: «Mi chiamo» heißt "ich nenne mich", mit dem "ich" in der Endung «-o». Das ch klingt wie k.
  pt: «Meu» ist männlich wie «nome», auch wenn eine Frau spricht. Du kannst auch "eu me chamo Ana" sagen, ich nenne mich Ana.
  ja: «申します» ist ein bescheidenes "sagen", und «と» kennzeichnet den Namen als das Gesagte. Hänge nie "-san" an deinen eigenen Namen.
dont-speak-german:
  from: df4569
  labels: ich | nicht | sprechen | Deutsch
  keywords: Sprache, reden, verstehen, Ausländer, Deutschkenntnisse
  en: '"Not" kann «speak» nicht allein verneinen. Es stützt sich auf das Hilfsverb "do", und beide werden zu «don''t».'
  tr: Du sagst, dass du die Sprache nicht "weißt". "Konuşmuyorum", ich spreche nicht, könnte nach Absicht klingen.
  es: «No» steht direkt vor dem Verb. Das h von «hablo» ist stumm, und «alemán» wird kleingeschrieben.
  de: Das Deutsche verneint mit «kein» das Nomen. Alle anderen Zeilen verneinen das Verb.
  fr: «Ne» und «pas» umschließen das Verb. Nach «parle» braucht der Name einer Sprache keinen Artikel.
  it: Das Land heißt "Germania", die Sprache aber «tedesco», ein entfernter Verwandter des Wortes "deutsch".
  pt: «Não» heißt "nein" und "nicht" und steht vor dem Verb. Es reimt sich auf «alemão», denn beide enden auf das nasale «-ão».
  ja: Du sagst, dass du es nicht sprechen kannst. «は» hebt das Deutsche heraus und deutet an, dass eine andere Sprache ginge.
say-in-english:
  from: 80e452
  labels: wie | sagen | das | auf | Englisch
  keywords: übersetzen, Übersetzung, Wort, Vokabel, heißen
  glosses: 'one = man | en/in = in | es/en = in | fr/en = in | it/in = in | pt/em = in | tr/İngilizcede = Englisch-in : Englisch + in'
  en: «You» meint hier nicht das Gegenüber, sondern "man". Zu «say» gehört in dieser Frage «how», nicht "what".
  tr: Das «-n-» in «söylenir» macht daraus "wird gesagt", niemand wird genannt. «Nasıl» steht direkt vor dem Verb.
  es: «Se dice», "sagt sich", entspricht "sagt man". Setze statt «esto» das Wort ein, das du suchst.
  de: Im Deutschen heißt es «auf» Englisch, in der englischen und den romanischen Zeilen "in". Dem Pronomen «man» entspricht das französische "on".
  fr: «On» entspricht "man" und folgt in der Frage dem Verb. Das sonst stumme t von «dit» wird davor gesprochen.
  it: «Si dice» entspricht "sagt man". Für "das" genügt es, darauf zu zeigen, oder du setzt das Wort hinter «dice».
  pt: «Se diz» entspricht "sagt man". Im Gespräch fragt man in Brasilien oft "como fala isso em inglês?".
  ja: Das Japanische fragt "was" statt "wie", und «と» kennzeichnet es als das Gesagte. «で» nennt die Sprache als Mittel.
