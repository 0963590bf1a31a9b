call-tomorrow:
  from: a3ca20
  labels: können | du | anrufen | mich | morgen
  keywords: Telefon, telefonieren, Anruf, Rückruf, melden, später
  glosses: Q-you = Q-du | could = könntest
  en: «Could» am Anfang macht den Satz zur Frage und ist sanfter als "can", so wie "könntest" gegenüber "kannst".
  tr: Das Suffix «-abil-» bedeutet "können". Die Fragepartikel wird getrennt geschrieben und trägt die Endung für "du".
  es: Die Endung von «podrías» sagt "du", und «-me» hängt sich an den Infinitiv.
  de: «Könntest» eröffnet die Frage und schickt «anrufen» ans Ende. Im Englischen und in den romanischen Sprachen steht "morgen" hier erst hinter beiden Verben.
  fr: Ein Bindestrich verbindet das umgestellte Verb mit dem Subjekt. «M'» steht vor dem Verb, zu dem es gehört.
  it: Der Infinitiv verliert sein letztes e und nimmt «-mi» an. "Mi potresti chiamare" ist ebenso gut.
  pt: Die Wörter stehen wie im Aussagesatz, die Frage zeigt sich nur in der Satzmelodie. In Portugal sagt man "ligar-me".
  ja: Du fragst, ob du den Gefallen eines Anrufs bekommen kannst. «もらえる» macht klar, wer wen anruft.
work-from-home:
  from: a1f6f4
  labels: ich | arbeiten | von | Zuhause
  keywords: Homeoffice, Telearbeit, Büro, daheim, mobiles Arbeiten, Beruf
  glosses: me = mir | ja/仕事 = Arbeit
  en: «Home» steht hier ohne "the" und ohne "my". Das einfache Präsens sagt, dass du es gewöhnlich so machst.
  tr: Die Endung «-den» heißt "von" und folgt ihrem Nomen. Zwei Wörter enthalten vier Bedeutungen, genau umgekehrt gereiht wie bei uns.
  es: Ohne Artikel meint «casa» das eigene Zuhause. «Trabajo» ist auch das Nomen "Arbeit", hier aber "ich arbeite".
  de: «Von» und «aus» umklammern «zu Hause». Das sind vier Wörter, wo dem Türkischen eines genügt.
  fr: «Chez» heißt hier "bei jemandem zu Hause", darum folgt eine Person. Homeoffice heißt "le télétravail".
  it: «Da casa» braucht keinen Artikel. Zum Homeoffice sagt man in Italien auch "smart working", mit englischen Wörtern.
  pt: Das bloße «casa» ist das eigene Zuhause, "da casa" hieße "vom Haus". In Brasilien sagt man auch "faço home office".
  ja: Es heißt "zu Hause" statt "von zu Hause aus", denn «で» nennt den Ort der Handlung. «しています» zeigt eine laufende Gewohnheit.
have-question:
  from: c2ff5d
  labels: ich | haben | eine | Frage
  keywords: fragen, Nachfrage, Rückfrage, Auskunft, Besprechung
  glosses: my = meine | it/Ho = ich-habe
  en: Eine Frage hat man mit «have», wie bei uns. Gestellt wird sie aber mit "ask", fragen.
  tr: Das Türkische hat kein Alltagsverb für "haben". Es sagt, dass "meine Frage" existiert, mit «-m» für "meine".
  es: Was du fragst, ist eine «pregunta». Eine "cuestión" ist dagegen eine Angelegenheit oder ein Problem.
  de: Wort für Wort wie im Englischen. Mit «habe» besitzt man die Frage, im Türkischen und Japanischen existiert sie einfach.
  fr: Das qu von «question» klingt wie k. Eine Frage stellen heißt ganz ähnlich "poser une question".
  it: «Domanda» ist die ganz normale Frage. Es kann auch ein Antrag oder eine Bewerbung sein.
  pt: «Pergunta» ist jede Frage. Ist etwas unklar, hat man in Brasilien oft "uma dúvida", einen Zweifel.
  ja: Die Frage ist das Subjekt, und es gibt sie einfach. «質問» zeigt nicht, ob du eine oder mehrere hast.
what-job:
  from: 5bed00
  labels: was | Sie | machen | Arbeit
  keywords: Beruf, Job, Arbeit, Tätigkeit, arbeiten, Karriere
  glosses: 'the = das | es/trabaja = Sie-arbeiten : arbeiten + Sie | pt/trabalha = arbeiten'
  en: Das erste «do» bildet nur die Frage. Das zweite ist das eigentliche Verb, "machen".
  tr: Das Türkische fragt, "welche Arbeit" man macht. Beim Fragewort «ne» kommt keine Fragepartikel dazu.
  es: Man arbeitet "in" etwas, und «en» muss vor «qué» stehen. Üblich ist auch "¿a qué se dedica?".
  de: Das Deutsche grenzt die Frage mit dem Adverb «beruflich» ein. Die anderen Zeilen nehmen ein Nomen oder Verb für die Arbeit.
  fr: «Comme», "als", grenzt die Frage auf eine Art von Arbeit ein. Man fragt auch, was jemand "dans la vie" macht, im Leben.
  it: «Che lavoro» heißt "welche Arbeit". Das höfliche «fa» ist die dritte Person Singular, zu Freunden sagst du "fai".
  pt: In Brasilien fragt man, "womit" jemand arbeitet. Am Satzende ist «quê» betont und bekommt seinen Akzent.
  ja: Das Japanische fragt, was die Arbeit ist. Das respektvolle «お-» zeigt, dass die Arbeit des Gegenübers gemeint ist.
am-teacher:
  from: c2d4dc
  labels: ich | sein | Lehrerin
  keywords: Lehrer, Beruf, Schule, unterrichten, Lehrkraft, Job
  glosses: a = eine
  en: Anders als im Deutschen steht hier vor dem Beruf der Artikel «a». «Teacher» gilt für Frauen und Männer.
  tr: Die Endung «-im» macht aus dem Nomen einen Satz. Betonst du sie, heißt das Wort "meine Lehrerin".
  es: Der Beruf steht ohne Artikel, und ein Mann sagt "profesor". An der Grundschule unterrichtet meist eine "maestra".
  de: Die Endung «-in» zeigt eine Frau an, was die englische, türkische, italienische und japanische Zeile offenlassen. Einen Artikel hat hier nur das Englische.
  fr: Der Beruf folgt auf «suis» ohne Artikel, wie im Deutschen. Ein Mann sagt "enseignant", mit stummem t.
  it: «Insegnante» gilt für Frauen und Männer. Üblich ist auch "faccio l'insegnante", wörtlich "ich mache die Lehrerin".
  pt: Eine «professora» kann überall unterrichten, von der Vorschule bis zur Universität. Ein Mann sagt "professor".
  ja: «教師» ist die neutrale Berufsbezeichnung. "Sensei" ist ein Ehrentitel, den man besser anderen vorbehält.
send-file:
  from: ecffd6
  labels: schicken | mir | die | Datei
  keywords: Dokument, Anhang, E-Mail, senden, weiterleiten, schicken
  glosses: me = mir | en/Send = schick | tr/gönder = schick | fr/Envoie = schick | pt/manda = schick | ja/送って = schick
  en: 'Direkt nach dem Verb heißt «me» ohne "to" schon "mir". Am Satzende kommt "to" dazu: "send the file to me".'
  tr: Die Objektendung «-yı» zeigt auf eine bestimmte Datei und ersetzt so den Artikel. Der bloße Stamm «gönder» ist die Befehlsform.
  es: «-me» hängt sich an die Befehlsform. Der geschriebene Akzent hält die Betonung auf der ersten Silbe.
  de: Das Deutsche unterscheidet «mir» und "mich", wie das Türkische. Dem Englischen und den romanischen Sprachen genügt hier eine Form.
  fr: Nach der bejahten Befehlsform wird hier "me" zu «moi» und hängt mit Bindestrich am Verb.
  it: «File» ist aus dem Englischen entlehnt und klingt etwa wie "Feil". «-mi» wird mit der Befehlsform zusammengeschrieben.
  pt: Im gesprochenen Portugiesisch Brasiliens darf ein Satz mit «me» beginnen. In Portugal heißt es "manda-me o ficheiro".
  ja: Die Form auf «-て» am Satzende ist eine freundliche Bitte. Nennst du niemand anderen, geht die Datei an dich.
got-email:
  from: bba9b9
  labels: Sie | bekommen | meine | E-Mail
  keywords: erhalten, Nachricht, Posteingang, angekommen, Postfach, empfangen
  glosses: my = meine | the = die | you-have = Sie-haben | did = taten
  en: '«Did» trägt die Vergangenheit, darum bleibt «get» in der Grundform. Vorsicht: "Become" heißt nicht "bekommen", sondern "werden".'
  tr: In der Vergangenheit bleibt die Endung für "Sie" am Verb, und die Fragepartikel «mı» folgt ohne Endung.
  es: «Correo» ist kurz für "correo electrónico". Für etwas Kürzliches sagt man in Spanien lieber "¿ha recibido?".
  de: «Haben» und «bekommen» rahmen die ganze Frage ein. Im Französischen und Italienischen steht das Partizip vor der E-Mail.
  fr: Nur das Hilfsverb «avez» tauscht mit «vous» den Platz. In Québec heißt die E-Mail "courriel".
  it: '«Email» ist weiblich wie bei uns, und vor "meine" steht hier ein Artikel: «la mia».'
  pt: Das eine Wort «recebeu» deckt "bekam" und "hat bekommen" ab. Statt "ja" antwortet man meist "recebi" (habe ich bekommen).
  ja: Du fragst, ob die E-Mail angekommen ist, und nennst keine der beiden Personen. «メール» ist elektronische Post, kein Brief.
meeting-started:
  from: a31c62
  labels: die | Besprechung | anfangen
  keywords: Meeting, Sitzung, begonnen, beginnen, Konferenz, zu spät
  glosses: en:started = begonnen | fr:started = begonnen | it:started = begonnen
  en: '«Has started» verbindet die Vergangenheit mit der Gegenwart: Die Besprechung läuft jetzt. Unser Perfekt sagt das nicht immer.'
  tr: «-dı» deckt "begann" und "hat begonnen" ab. «Toplantı» kommt von "toplanmak", sich versammeln.
  es: «Ya» mit der einfachen Vergangenheit steht für "hat angefangen". Bei solchen Neuigkeiten folgt das Subjekt oft dem Verb.
  de: Die «Besprechung» ist nach dem Sprechen benannt. Türkisch und die romanischen Sprachen benennen sie nach dem Zusammenkommen.
  fr: «Réunion» ist jede Arbeitsbesprechung. Ein französisches "meeting" ist meist eine politische Kundgebung.
  it: Ohne Objekt steht "iniziare" mit dem Hilfsverb «è», "ist", nicht mit "hat". «Iniziata» richtet sich dann nach der weiblichen «riunione».
  pt: Für "hat angefangen" steht hier die einfache Vergangenheit. "Tem começado" sieht aus wie "hat begonnen", meint aber etwas, das immer wieder geschieht.
  ja: «始まりました» gilt für etwas, das beginnt. Hättest du es selbst begonnen, hieße das Verb "hajimemashita".
cannot-hear:
  from: 9a8be7
  labels: ich | können | nicht | hören | dich
  keywords: stumm, Ton, Mikrofon, Verbindung, lauter, verstehen
  en: Bei Verben der Wahrnehmung steht gern "can". «Hear» ist das Hören, das einfach geschieht, "listen" das Zuhören.
  tr: 'Der eine Vokal «-a-» vor der Verneinung «-mı-» bedeutet "können": Ohne ihn hieße es nur "ich höre nicht".'
  es: '"Können" ist nicht nötig. "Escuchar" lernt man als "zuhören", am Telefon heißt es aber oft einfach "hören", wie "oír".'
  de: «Kann» steht an zweiter Stelle und schickt «hören» ans Ende, mit «nicht» direkt davor. Spanisch, Französisch und Italienisch kommen hier ohne "können" aus.
  fr: Das Französische sagt einfach "ich höre dich nicht". «Ne» und «pas» umschließen das Verb samt dem Objekt «t'».
  it: «Sento» heißt auch "ich fühle" und "ich rieche". Am Telefon geht es ums Hören, und "können" ist nicht nötig.
  pt: «Consigo» ist das "können" im Sinn von "es schaffen". "Não posso" klänge, als passe es dir gerade nicht.
  ja: Die Stimme ist das Subjekt. «聞こえない» sagt, dass sie nicht hörbar ist, das "können" steckt also schon im Verb.
busy-today:
  from: 4d6c65
  labels: ich | sein | sehr | beschäftigt | heute
  keywords: Stress, viel zu tun, keine Zeit, Termine, ausgelastet, hektisch
  en: Das u von «busy» klingt wie das i in "bitte". Das Wort beschreibt auch eine belebte Straße oder einen vollen Tag.
  tr: «Yoğun-» heißt "dicht". Man sagt es vom Verkehr und von Menschen mit vollem Tag.
  es: Beschäftigt sein ist ein vorübergehender Zustand, darum steht «estoy», nicht "soy". Eine Frau sagt "ocupada".
  de: «Heute» steht mitten im Satz, zwischen Verb und Adjektiv. Alle anderen Zeilen setzen es an den Anfang oder ans Ende.
  fr: «Aujourd'hui» ist trotz des Apostrophs ein Wort. Eine Frau schreibt "occupée", was gleich klingt.
  it: «Impegnato» sagt, dass du "impegni" hast, Verpflichtungen. Eine Frau sagt "impegnata".
  pt: Gesprochen schrumpft «estou» in Brasilien zu "tô". Eine Frau sagt "ocupada", «muito» bleibt aber gleich.
  ja: «忙しい» heißt schon "ist beschäftigt" und kann einen lockeren Satz beenden. «すごく» ist das umgangssprachliche "sehr".
take-break:
  from: 6997b0
  labels: wir | machen | eine | Pause
  keywords: Kaffeepause, ausruhen, verschnaufen, Erholung, Unterbrechung
  glosses: 'one = man | en/take = nehmen | es/Tomemos = nehmen-wir : nehmen + lass-uns'
  en: 'Das «-''s» von «let''s» steht für "us", uns. Die Pause wird im Englischen nicht "gemacht", sondern "genommen": «take».'
  tr: Im Türkischen "gibt" man eine Pause. Die Endung «-elim» bedeutet "lass uns".
  es: 'Ein einziger Vokal macht den Vorschlag: "Tomamos" heißt "wir nehmen", «tomemos» "lass uns nehmen".'
  de: Wir «machen» eine Pause, Englisch und Spanisch "nehmen" sie. «Lass» zeigt außerdem, dass nur eine Person angesprochen ist.
  fr: «On» ist das gesprochene "wir", und eine Frage dient als Vorschlag. "Faisons une pause" ist etwas förmlicher.
  it: «Facciamo» heißt "wir machen" und "lass uns machen". Nur Situation und Ton unterscheiden das.
  pt: «Vamos», wörtlich "wir gehen", heißt vor einem Verb "lass uns". Niemand muss irgendwohin gehen.
  ja: Man "macht" Pause wie bei uns. Die Form «しよう» lädt zum Mitmachen ein, darum ist kein "wir" nötig.
finish-by-friday:
  from: ae4e7f
  labels: ich | fertig machen | es | bis (spätestens) | Freitag
  keywords: Frist, Deadline, Abgabe, erledigen, Termin, spätestens
  en: '«By» setzt eine Frist: spätestens Freitag. Das andere "bis", "until", beschreibt etwas, das bis Freitag andauert.'
  tr: «Kadar» folgt seinem Nomen, das «-ya» bekommt. Die Verbform auf «-ir-» ist die übliche für ein Versprechen.
  es: Für eine Frist steht «para», "für". Der Wochentag braucht einen Artikel und wird kleingeschrieben.
  de: «Bis» gilt für Frist und Dauer, Englisch und Japanisch trennen das. Weil «bis Freitag» in die Zukunft weist, genügt das Präsens.
  fr: «D'ici», "von hier", misst die Zeit zwischen jetzt und einer Frist. Das Objekt «le» steht vor dem Verb.
  it: «Entro» ist das Wort für Fristen, und der Freitag selbst zählt noch mit. Das betonte «-ò» sagt "ich werde".
  pt: 'Die Wochentage werden ab Sonntag gezählt: Freitag ist «sexta», der "sechste" Tag, kurz für "sexta-feira". Fürs Versprechen genügt das Präsens.'
  ja: «まで» allein heißt "bis" und nennt das Ende einer Dauer. Erst mit «に» wird eine Frist daraus.
printer-broken:
  from: ba2e6d
  labels: der | Drucker | nicht | funktionieren
  keywords: kaputt, defekt, drucken, Papierstau, außer Betrieb, Büro
  glosses: fr:works = geht | work-not = bewegen-nicht
  en: «Work» heißt bei Menschen "arbeiten", bei Maschinen "funktionieren". Das s der dritten Person wandert auf «doesn't».
  tr: «Yazıcı» ist von «yaz-», schreiben, abgeleitet. Dasselbe Verb gilt für Menschen, die arbeiten, und Maschinen, die laufen.
  es: Für Maschinen steht «funciona». "Trabaja" ist das Verb für einen Menschen, der arbeitet.
  de: «Nicht» steht hinter dem Verb. Spanisch, Italienisch und Portugiesisch stellen es davor, Türkisch und Japanisch bauen es hier ins Verb ein.
  fr: Eine Maschine, die funktioniert, "geht", wie bei uns. "Ne fonctionne pas" ist etwas förmlicher.
  it: «Stampante» kommt von "stampare", drucken. Von einer Maschine sagt man «funziona», nicht "lavora".
  pt: «A» ist hier der weibliche bestimmte Artikel. Streikt das Gerät gerade, sagt man in Brasilien oft "não está funcionando".
  ja: Eine Maschine, die nicht funktioniert, "bewegt sich nicht". Das Verb für arbeitende Menschen, "hataraku", sagt man von einem Drucker normalerweise nicht.
agree-with-you:
  from: bcb804
  labels: ich | zustimmen | mit | Ihnen
  keywords: einverstanden, Meinung, genau, recht haben, Zustimmung, zustimmen
  en: «Agree» ist ein Vollverb, davor steht also kein "am" wie in "ich bin einverstanden". Die Person folgt mit «with».
  tr: Zustimmen heißt sich jemandem anschließen. Die Endung «-e» ist ein Dativ, genau wie in "Ihnen".
  es: Für "ich stimme zu" stehen hier drei Wörter, wörtlich "ich bin von Einklang". Allein heißt «de acuerdo» "einverstanden".
  de: Die beiden Teile von "zustimmen" umklammern das Objekt. Der Dativ «Ihnen» genügt, wo Englisch und die romanischen Sprachen ein "mit" brauchen.
  fr: Zustimmung ist ein Zustand, wie in "einverstanden sein". «D'accord» ändert sich nie und heißt allein "in Ordnung".
  it: «Lei» ist das höfliche "Sie" für Männer und Frauen. Zur Unterscheidung von "lei" (sie, Singular) schreibt man es oft groß.
  pt: 'Ein Verb genügt, dazu «com» für die Person. Fürs Gegenteil tauscht man die Vorsilbe: "discordo".'
  ja: «私も», "ich auch", stellt dich auf die Seite des Gegenübers, ohne es zu nennen. «賛成» ist ein Nomen fürs Dafürsein.
seeking-job:
  from: 5fb76b
  labels: ich | suchen | eine | Stelle
  keywords: Job, Arbeit, Jobsuche, arbeitslos, Bewerbung, Stellenangebot
  glosses: for = nach
  en: Erst «for» macht aus dem Schauen ein Suchen. «Job» ist zählbar, vor "work" stünde kein «a».
  tr: Ohne Endung meint «iş» irgendeine Arbeit. Dasselbe Verb heißt auch jemanden anrufen.
  es: «Buscando» nimmt sein Objekt direkt, wie unser "suchen". «Trabajo» braucht hier keinen Artikel.
  de: «Suche» gilt auch für das, was gerade läuft. Englisch, Spanisch, Italienisch und Portugiesisch nehmen hier eine Verlaufsform.
  fr: «Cherche» nimmt sein Objekt direkt, wie "suchen". Umgangssprachlich heißt der Job "un boulot".
  it: «Sto» mit der Form auf «-ando» zeigt, dass die Suche gerade läuft. Im Stellengesuch steht oft einfach "cerco lavoro".
  pt: «Procurando» heißt "suchend" und steht hier ohne Präposition. In Portugal sagt man "estou à procura de emprego".
  ja: «仕事» ist die Arbeit allgemein und auch die Stelle. «を» kennzeichnet sie als direktes Objekt, wie unser Akkusativ.
forgot-password:
  from: e4de9f
  labels: ich | vergessen | mein | Passwort
  keywords: Kennwort, Login, Konto, zurücksetzen, PIN, anmelden
  glosses: the = das | have = habe | pass = Durchlass
  en: Die erste Person steht hier zweimal, mit «I» und «my». «Forgot» ist die unregelmäßige Vergangenheit von "forget", wie "vergaß".
  tr: Jedes Wort hat sein eigenes «-m». Am Nomen heißt es "mein", am Verb "ich".
  es: Das betonte «-é» steht für "ich" und die Vergangenheit. "Se me olvidó" schiebt die Schuld weg, wie "es ist mir entfallen".
  de: Gesprochenes Deutsch nimmt «habe» und ein Partizip, das am Ende steht. Im Englischen, Spanischen und Portugiesischen genügt hier eine Verbform.
  fr: «Mot de passe» hat dieselben Teile wie "Passwort", nur umgekehrt gereiht und mit «de» verbunden.
  it: Ist der Besitzer klar, genügt «la», und "mein" bleibt weg. Das entlehnte «password» ist weiblich.
  pt: In Brasilien ist «senha» auch die PIN deiner Karte und deine Wartenummer. In Portugal sagt man "palavra-passe".
  ja: Die lockere Endung «-ちゃった» fügt ein "hoppla" hinzu. Das bloße "wasureta" stellte nur die Tatsache fest.
sign-here:
  from: d70492
  labels: unterschreiben | hier | bitte
  keywords: Unterschrift, unterzeichnen, Vertrag, Formular, Dokument, signieren
  glosses: en/Sign = unterschreiben-Sie | tr/imzalayın = unterschreiben-Sie | es/Firme = unterschreiben-Sie | fr/Signez = unterschreiben-Sie | it/Firmi = unterschreiben-Sie | pt/Assine = unterschreiben-Sie
  en: Das g von «sign» ist stumm. Die Unterschrift heißt "signature", und dort hört man es.
  tr: «Burayı» ist "diese Stelle" als Objekt, du unterschreibst also die Stelle. Das Verb kommt von «imza-», Unterschrift.
  es: Die höfliche Befehlsform endet bei diesem Verb auf «-e». "Firma" ist die Du-Form und zugleich das Wort für die Unterschrift.
  de: Die höfliche Aufforderung behält ihr «Sie», und «bitte» rutscht in die Mitte. In den anderen Zeilen steht "bitte" am Anfang oder am Ende.
  fr: Die Endung «-ez» macht die Aufforderung höflich. Das gn von «signez» klingt wie in "Champagner".
  it: «Firmi» sieht aus wie "du unterschreibst", ist als Befehl aber die Höflichkeitsform. Zu Freunden sagst du "firma".
  pt: «Assine» ist die Aufforderung zum Unterschreiben. Auf einer Website heißt es auch "abonnieren Sie".
  ja: Das englische "sign" wird mit «して», machen, zum Verb. Manche japanischen Formulare verlangen stattdessen einen Namensstempel.
who-in-charge:
  from: 45c862
  labels: wer | sein | zuständig
  keywords: Chef, Vorgesetzter, verantwortlich, Leiter, Beschwerde, Ansprechpartner
  glosses: charge = Verantwortung
  en: '«In charge» ist eine feste Wendung für "verantwortlich". Vorsicht: «Who» heißt "wer", nicht "wo".'
  tr: «Yetki-» ist die Befugnis, und «-li» heißt "mit". Das Fragewort «kim» steht am Schluss.
  es: «El encargado» ist, wem ein Ort oder eine Aufgabe anvertraut ist. Weißt du, dass es eine Frau ist, sag "la encargada".
  de: Das Deutsche fragt mit dem Adjektiv «zuständig». Die romanischen Zeilen fragen mit einem Nomen nach "dem Verantwortlichen".
  fr: Mit «le» wird das Adjektiv "verantwortlich" zum Nomen für den Chef. Die Endung «-able» entspricht unserem "-bar" oder "-lich".
  it: «Chi» spricht man "ki". «Responsabile» ist auch ein Titel, etwa für die Leitung eines Teams oder Büros.
  pt: 'Bei einer Frau ändert sich nur der Artikel: "a responsável". So heißen auch die Erziehungsberechtigten eines Kindes.'
  ja: «どなた» ist die höfliche Form von "dare", wer. «責任者» verbindet "Verantwortung" und "Person".
need-more-time:
  from: 06ca01
  labels: wir | brauchen | mehr | Zeit
  keywords: Frist, Verlängerung, Aufschub, Verzögerung, länger, benötigen
  glosses: 'fr/besoin = Bedarf | tr/ihtiyacımız = Bedarf-unser : Bedarf + unser'
  en: «Time» ist in diesem Sinn nicht zählbar. "More times" hieße "mehr Male".
  tr: Das Türkische sagt, dass "unser Bedarf" existiert. Was gebraucht wird, trägt die Dativendung «-a».
  es: Die Endung «-amos» ersetzt das Pronomen "wir". «Tiempo» ist auch das Wort für Wetter.
  de: 'Wort für Wort wie im Englischen: «Brauchen» nimmt sein Objekt direkt. Französisch und Portugiesisch schieben ein "von" ein.'
  fr: Im Französischen hat man "Bedarf von mehr von Zeit". Sprich das s von «plus» hier aus, sonst kann es wie "nicht mehr" klingen.
  it: Die Zeit ist das Subjekt, und sie ist "uns" nötig. In "abbiamo bisogno di più tempo" ist dagegen "wir" das Subjekt.
  pt: «Precisamos» heißt "wir brauchen" und nicht "wir präzisieren". Vor einem Nomen verlangt es «de».
  ja: «必要» ist kein Verb. Der Satz sagt, dass mehr Zeit nötig ist, aber nicht, für wen.
my-colleague:
  from: 20138d
  labels: das | sein | meine | Kollegin
  keywords: Kollege, vorstellen, Mitarbeiterin, Team, Vorstellung, Arbeitskollege
  glosses: my = meine | the = die | friend-my = Freundin-meine
  en: Jemanden stellt man üblicherweise mit «this is» vor, nicht mit "she is". «Colleague» verrät das Geschlecht nicht.
  tr: Eine Kollegin ist ein "Arbeitsfreund", egal welchen Geschlechts. "Mein" steht doppelt, als «benim» und als «-ım».
  es: Vorgestellt wird oft mit «ella», sie. «Colega» endet auch beim Mann auf a und kann in Spanien einfach "Kumpel" heißen.
  de: Mit dem sächlichen «das» kann man jede Person vorstellen, auch eine «Kollegin». Italienisch und Portugiesisch passen das Wort dem Geschlecht an.
  fr: «Voici», "hier ist", stellt jemanden ganz ohne Subjekt vor. Nur «ma» zeigt, dass es eine Frau ist.
  it: «Questa», «la» und «mia» sind alle weiblich. «Collega» selbst bliebe bei einem Mann gleich.
  pt: «Minha» richtet sich wie unser "meine" nach der Kollegin. «Colega» kann auch eine Mitschülerin sein.
  ja: «こちら», "diese Richtung", ist die höfliche Art, auf eine Person zu zeigen. "Kore" ist für Dinge.
off-monday:
  from: 88e650
  labels: ich | nicht | arbeiten | an | Montag
  keywords: frei, freier Tag, Dienstplan, Schicht, Wochentag, Ruhetag
  glosses: es:the = die | at-the = an-den | ja/仕事 = Arbeit
  en: Der Plural «Mondays» bedeutet jede Woche, wie unser "montags". In den USA fällt «on» oft weg.
  tr: Der Montag ist der Tag nach «pazar-», dem Sonntag. Die Endung «-leri» macht daraus "montags".
  es: Der Artikel übernimmt die Rolle von "an". «Lunes» hat keine eigene Pluralform, «los» zeigt, dass jede Woche gemeint ist.
  de: Ein «-s» macht den Tag zum Adverb, wo die romanischen Zeilen einen Artikel haben. Weil das Verb an zweiter Stelle bleibt, rückt «ich» dahinter.
  fr: «Le lundi» heißt trotz des Singulars "montags". Ohne «le» wäre nur dieser Montag gemeint.
  it: Der Artikel «il» macht daraus "montags". «Lunedì» ist der Tag des Mondes, "luna", genau wie unser Montag.
  pt: Der Montag ist der "zweite" Tag, vollständig "segunda-feira". «Às» verschmilzt "an" mit dem Artikel im Plural.
  ja: 'Das Japanische sagt: Was den Montag betrifft, gibt es keine Arbeit. Ob einer gemeint ist oder alle, zeigt der Zusammenhang.'
good-idea:
  from: 6af604
  labels: das | sein | eine | gut | Idee
  keywords: Vorschlag, Einfall, Plan, super, einverstanden, toll
  en: «That» verweist auf das, was gerade gesagt wurde. «Good idea» allein ist schon eine ganze Antwort.
  tr: '«Bir», "eine", steht zwischen Adjektiv und Nomen. Vor dem Adjektiv klänge es eher nach dem Zahlwort: genau eine gute Idee.'
  es: Die meisten Adjektive folgen dem Nomen, «buena» steht aber oft davor. «Es» heißt "ist" und braucht kein Subjekt.
  de: «Eine» und «gute» enden beide auf «-e», passend zur weiblichen «Idee». Englisch, Türkisch und Japanisch gleichen hier nichts an.
  fr: «Bonne» ist eines der wenigen kurzen Adjektive, die vor dem Nomen stehen. Es ist die weibliche Form von "bon".
  it: «È» ist schon ein ganzes "es ist". Ohne Akzent wäre es das Wort für "und".
  pt: «Boa» ist die weibliche Form von "bom". Unter Freunden genügt «boa» allein als Lob für einen Vorschlag.
  ja: «それ» ist etwas auf der Seite des Gegenübers, hier sein Vorschlag. Das «ね» am Ende zeigt, dass du es genauso siehst.
my-mistake:
  from: 234e18
  labels: ich | machen | ein | Fehler
  keywords: Irrtum, falsch, Versehen, Schuld, Entschuldigung, vertan
  glosses: en:made = machte | have = habe
  en: 'Das Englische hat für "machen" die Verben "make" und "do". Zu einem Fehler gehört "make", hier in der Vergangenheit: «made».'
  tr: «Yap-» heißt "machen" und "tun". Die Vergangenheitsendung lautet «-tı-» statt "-dı-", weil sie auf ein p folgt.
  es: Einen Fehler "begeht" man im Spanischen, statt ihn zu "machen". Ebenso üblich ist "me equivoqué", ich habe mich geirrt.
  de: «Habe» und «gemacht» umklammern das Objekt. Im Französischen und Italienischen folgt der Fehler erst nach beiden.
  fr: «Erreur» ist weiblich und recht neutral. "Une faute" klingt nach Schuld oder Regelverstoß, etwa in der Rechtschreibung.
  it: «Fatto» ist das unregelmäßige Partizip von "fare". Das kürzere "ho sbagliato" sagt dasselbe mit einem Verb.
  pt: «Cometi» passt wie "begehen" zu Fehlern und zu Verbrechen. Kürzer ist "eu errei".
  ja: «ミス» kommt vom englischen "miss", verfehlen. «しまいました» fügt hinzu, dass es passiert ist und dir leidtut.
share-screen:
  from: 9cf136
  labels: können | du | teilen | dein | Bildschirm
  keywords: Videokonferenz, Präsentation, Folien, zeigen, freigeben, Monitor
  glosses: Q-you = Q-du | can-you = kannst-du
  en: «Can you» ist hier eine Bitte, keine Frage nach dem Können. «Your» sagt wie unser "deinen", wessen Bildschirm gemeint ist.
  tr: «Ekran-» ist vom französischen "écran" entlehnt. Es bekommt «-ın-» für "dein" und dann «-ı» für das Objekt.
  es: «Tu» ohne Akzent heißt "dein". Das "du" steckt in der Endung «-es» von «puedes».
  de: «Teilen» heißt "zerteilen" und "mit anderen teilen", englisch "divide" und "share". Als zweites Verb steht es hinter dem «Bildschirm».
  fr: Unter Kollegen bleiben die Wörter wie im Aussagesatz, und die steigende Stimme macht die Frage.
  it: Dass es dein Bildschirm ist, ist klar, darum genügt der Artikel. Er lautet «lo», weil «schermo» mit s plus Konsonant beginnt.
  pt: «Tela» ist auch die Leinwand des Malers. In Portugal sagt man "partilhar o ecrã".
  ja: «共有» ist das Nomen "Teilen", und «できる» ergänzt "tun können". Ein steigender Ton ersetzt die Fragepartikel.
leave-message:
  from: 78db6b
  labels: können | ich | hinterlassen | eine | Nachricht
  keywords: Telefon, Mailbox, Anrufbeantworter, ausrichten, Mitteilung, Anruf
  en: Wer anruft, "lässt" eine Nachricht mit «leave». Wer abnimmt, bietet an, eine zu "nehmen", mit "take".
  tr: Das "ich" kommt ganz zuletzt, an der Fragepartikel in «miyim». Das bloße «mesaj» braucht kein "eine".
  es: «Dejar» heißt etwas lassen oder hinterlassen, weggehen ist "salir". Was jemand ausrichtet, heißt auch "recado".
  de: Das Deutsche sagt genauer «hinterlassen». Englisch, Türkisch und die romanischen Sprachen kommen hier mit "lassen" aus.
  fr: Das übliche "je peux" wird umgestellt zu «puis-je». Das klingt höflich und passt zu einem geschäftlichen Anruf.
  it: «Posso» heißt "kann ich" und "darf ich". Das sci von «lasciare» klingt wie unser sch.
  pt: Ein «recado» ist eine Nachricht, die jemand ausrichten soll. Die auf dem Handy ist eine "mensagem".
  ja: Du fragst, ob du um ein «伝言» bitten kannst, eine auszurichtende Nachricht. Ein Verb für "hinterlassen" fehlt hier, denn du bittest um einen Gefallen.
she-quit:
  from: a2700b
  labels: sie | kündigen | der | letzter | Monat
  keywords: Kündigung, aufgehört, Job, Stelle, zurückgetreten, kündigen
  glosses: past = vergangen | en/quit = kündigte | ja/辞めた = kündigte
  en: «Quit» lautet in Gegenwart und Vergangenheit gleich. «Last month» steht wie "letzten Monat" ohne Artikel und Präposition.
  tr: Nichts verrät hier, ob eine Frau oder ein Mann gekündigt hat. «Ay» heißt "Monat" und "Mond".
  es: «Renunció» kann "er" oder "sie" sein, im Zweifel ergänzt du "ella". In Spanien sagt man lieber "dejó el trabajo".
  de: «Gekündigt» gilt für beide Seiten, für Angestellte wie für die Firma. Das Verb der englischen, spanischen und französischen Zeile sagt dagegen, dass sie selbst gegangen ist.
  fr: Hinter dem Nomen meint «dernier» den gerade vergangenen Monat. "Le dernier mois" wäre der letzte einer Reihe.
  it: Kündigen heißt sich selbst entlassen. Nur das «-a» am Ende von «licenziata» zeigt, dass es eine Frau ist.
  pt: Ohne «se» hätte sie jemand anderen entlassen. In Brasilien sagt man auch "pediu demissão", bat um Entlassung.
  ja: «先月» ist ein Wort, wie "Vormonat". «彼女» kann auch die feste Freundin sein, darum nimmt man oft lieber den Namen.
earns-more:
  from: 6c0180
  labels: er | verdienen | mehr | als | ich
  keywords: Gehalt, Lohn, Geld, Einkommen, Bezahlung, verdienen
  glosses: fr/moi = ich
  en: «Than me», wörtlich "als mich", ist gesprochen ganz normal. Förmliche Texte bevorzugen "than I do".
  tr: Die Rolle von "als" übernimmt die Endung «-den», von. «O» kann "er", "sie" oder "es" sein.
  es: Nach «que» steht hier wie im Deutschen die Subjektform «yo» (ich), nicht "mí". «Gana» heißt auch "gewinnt".
  de: Nach «als» steht «ich», weil zwei Subjekte verglichen werden. Englisch und Italienisch nehmen hier die Objektform, "mich".
  fr: Das Pronomen "je" steht nicht allein, darum folgt auf «que» die betonte Form «moi».
  it: «Di», sonst meist "von", steht hier vor dem Pronomen für "als". «Lui» wird ausgesprochen, weil es im Gegensatz zu «me» steht.
  pt: «Do que» heißt "als" und wird gesprochen oft zu «que» gekürzt. «Ganha» heißt auch "gewinnt" und "bekommt geschenkt".
  ja: «より», "als", folgt der Person, mit der er verglichen wird. Es drückt den Vergleich allein aus, ohne ein Wort für "mehr".
what-you-think:
  from: 6fdad8
  labels: was | Sie | denken | darüber
  keywords: Meinung, Ansicht, halten, denken, Einschätzung, Rückmeldung
  glosses: the = das
  en: Nach einer Meinung fragt man mit «what». "How do you think?" hieße nicht "Wie finden Sie das?", sondern fragte nach der Denkweise.
  tr: Das Verb endet schon auf «-sunuz», Sie. Das zusätzliche «siz» betont die Anrede, wie in "Und Sie?".
  es: «Opina» ist ein Alltagsverb für "meinen". «Usted» folgt darauf und stellt klar, dass nicht "er" oder "sie" gemeint ist.
  de: «Dazu» verweist auf das Thema, wie "en" im Französischen und "ne" im Italienischen. Die übrigen Zeilen kommen ohne aus.
  fr: Das kleine «en» heißt "davon" und verweist auf das Thema. Es steht hier, weil das Thema selbst nicht genannt wird.
  it: «Ne» ist keine Verneinung. Es heißt "davon" und bittet so um die Meinung zu dem, was gerade gesagt wurde.
  pt: Für Meinungen steht «acha», das wie bei uns auch "finden" heißt. "Pensar" meint eher das Nachdenken.
  ja: Das Japanische fragt, «どう», "wie", man denkt. Das Wort für "was" wäre in dieser Frage unüblich.
client-waiting:
  from: 9a08ca
  labels: der | Kunde | warten
  keywords: Kundin, Besucher, Termin, Empfang, Klient, warten
  en: Ein «client» bezahlt für eine fachliche Dienstleistung. Wer im Laden kauft, ist ein "customer".
  tr: «-iyor» zeigt, dass das Warten gerade andauert. Bei "er" oder "sie" als Subjekt hat das Verb keine Personalendung.
  es: «Esperando» heißt "wartend" und auch "hoffend". Die Endung «-ando» bildet mit «está» die Verlaufsform, etwa "ist am Warten".
  de: Das Standarddeutsche hat keine Verlaufsform, «wartet» genügt, wie im Französischen. Englisch, Spanisch, Italienisch und Portugiesisch nehmen zwei Wörter.
  fr: «Attend» heißt "wartet" und auch "wartet gerade". Sein letztes d ist stumm, wie das t von «client».
  it: Die Verlaufsform bildet man mit «sta», nicht mit "è". «Aspettando» deckt "warten" und "warten auf" ab.
  pt: Im Büro hört man auch das förmlichere "aguardando". In Portugal sagt man "está à espera".
  ja: Von Kunden spricht man respektvoll, auch wenn sie es nicht hören. «お待ちです» ist die ehrerbietige Form von "wartet".
postpone-meeting:
  from: 2c809a
  labels: wir | verschieben | die | Besprechung
  keywords: Meeting, vertagen, verlegen, Termin, später, Sitzung
  en: «Postpone» heißt "auf später verschieben". Im Bürojargon sagt man auch "push back", zurückschieben.
  tr: «Ertele-» ist verwandt mit "ertesi", dem folgenden Tag oder der folgenden Woche. Die Endung «-yelim» schlägt vor, es gemeinsam zu tun.
  es: '"Posponer" wird wie "poner" (stellen) konjugiert, darum erscheint bei "lass uns" ein unregelmäßiges g. "Aplazar" bedeutet dasselbe.'
  de: Das Verb vor «wir» macht den Vorschlag, allein durch die Wortstellung. Türkisch und Japanisch nehmen dafür eine Endung.
  fr: «Reportons» heißt hier "verschieben", nicht "berichten". Ohne das Pronomen "nous" wird die Wir-Form zum Vorschlag.
  it: Das Verb besteht aus «ri-», wieder, und "mandare", schicken. Du schickst die Besprechung weiter auf einen anderen Tag.
  pt: In «adiar» steckt "dia", Tag, wie in "vertagen". «Vamos» heißt je nach Ton "lassen Sie uns" oder "wir werden".
  ja: «延期» schreibt sich "verlängern" und "Frist". «-ましょう» ist das höfliche "lassen Sie uns".
like-my-job:
  from: a7843b
  labels: ich | mögen | meine | Arbeit
  keywords: Job, Beruf, gefallen, Spaß, zufrieden, gern
  glosses: my = meine | the = die | of-the = von-der
  en: Subjekt ist, wer mag, wie bei unserem "mögen". «Like» nennt einen Zustand und steht darum selten mit "-ing".
  tr: «Sev-» heißt "mögen" und "lieben". Das Türkische setzt auch Gefühle gern in die Verlaufsform auf «-iyor-».
  es: Die Arbeit ist das Subjekt und gefällt dir. «Gusta» richtet sich nach «trabajo», nicht nach dir.
  de: Bei «mag» bist du das Subjekt. Spanisch und Italienisch bauen den Satz wie "meine Arbeit gefällt mir".
  fr: Bei einer Sache heißt «aime» meist "mögen", bei einem Menschen meist "lieben".
  it: «Piace» heißt "gefällt", und sein Subjekt, die Arbeit, kommt zuletzt. Bei mehreren Dingen wird es zu "piacciono".
  pt: Das Subjekt bist du, anders als beim spanischen "gustar". Das Verb verlangt "de", das mit dem Artikel zu «do» verschmilzt.
  ja: «好き» ist ein Adjektiv, darum bekommt das, was du magst, «が». «自分の» heißt "eigen".
explain-why:
  from: 3d49b9
  labels: können | Sie | erklären | warum
  keywords: Grund, wieso, weshalb, Erklärung, begründen, Ursache
  glosses: tr/Nedenini = Grund-dessen-OBJ
  en: «Why» steht für einen ganzen Nebensatz. "Mir erklären" heißt "explain to me", nicht "explain me".
  tr: «Neden-» heißt "warum" und "Grund" und kann darum Nomenendungen tragen. Das Verb kommt von «açık-», offen oder klar.
  es: «Por qué», zwei Wörter mit Akzent, heißt "warum". Zusammen und ohne Akzent geschrieben, heißt es "weil".
  de: «Warum» gilt als eigener Nebensatz und darf darum hinter dem letzten Verb stehen. Türkisch und Japanisch fragen nach "dem Grund".
  fr: «Pourquoi» ist «pour-», für, und «-quoi», was, in einem Wort.
  it: «Perché» heißt "warum" und "weil". Die Antwort kann also mit demselben Wort beginnen.
  pt: '«Por quê» bekommt seinen Akzent nur am Ende eines Teilsatzes. In Portugal schreibt man es zusammen: "porquê".'
  ja: Das Japanische fragt nach «理由», dem Grund. «もらえますか» fragt, ob du das Erklären als Gefallen bekommen kannst.
call-when-finish:
  from: 388cec
  labels: ich (anrufen) | anrufen | wenn | ich (fertig werden) | fertig werden
  keywords: Telefon, melden, Feierabend, später, danach, Anruf
  en: Beides liegt in der Zukunft, doch nur der Hauptsatz bekommt "will". Nach «when» steht dafür das einfache Präsens «finish».
  tr: Die Endung «-ince» heißt "wenn", und ihr Teilsatz kommt zuerst. Sie zeigt weder Person noch Zeit, beides ergibt sich aus «ararım».
  es: 'Weist «cuando» in die Zukunft, steht das Verb im Subjuntivo: «termine». "Cuando termino" beschriebe eine Gewohnheit.'
  de: «Wenn» schickt «bin» ans Ende des Nebensatzes. Es gilt für Zeit und Bedingung, wofür das Englische "when" und "if" hat.
  fr: Nach «quand» bleibt das Französische im Futur. «J'aurai fini», "ich werde beendet haben", zeigt, dass das Fertigwerden zuerst kommt.
  it: Im Alltag bleiben wie bei uns oft beide Teilsätze im Präsens, verbunden durch «quando». Jedes Verb sagt mit seinem «-o» "ich".
  pt: Nach «quando» steht für Künftiges der Konjunktiv Futur. «Terminar» ist diese Form, auch wenn sie wie der Infinitiv aussieht.
  ja: Die Endung «-たら» heißt "wenn" oder "sobald" und schließt ihren Teilsatz, der vorn steht. In anderen Sätzen kann sie "falls" bedeuten.
know-someone-here:
  from: fd8d6b
  labels: ich | kennen | jemand | der | arbeiten | hier
  keywords: Kontakt, Bekannter, Mitarbeiter, Firma, Beziehungen, Empfehlung
  glosses: works = arbeitet
  en: «Who» eröffnet ohne Komma einen Relativsatz zu «someone». Als Subjekt von «works» darf es nicht fehlen.
  tr: Die Endung «-an» ersetzt das Relativpronomen. «Burada çalışan» steht wie ein Adjektiv vor der Person, so wie in "ein hier arbeitender Mensch".
  es: Das Relativpronomen ist «que», für Menschen wie für Dinge, "quien" wäre hier falsch. «A» kennzeichnet eine Person als Objekt.
  de: «Der» sieht aus wie ein Artikel und zeigt Geschlecht und Fall. Das Verb «arbeitet» rückt ans Ende, anders als im Englischen und in den romanischen Sprachen.
  fr: Das Relativpronomen ist «qui», weil die Person Subjekt von «travaille» ist. Für ein Objekt stünde "que".
  it: «Che» leitet den Relativsatz ein, für Menschen wie für Dinge. Das fragende "wer" ist "chi", und «qui» heißt "hier".
  pt: «Que» steht für "der", "die" und "das" und darf hier nicht fehlen. "Quem" steht dagegen etwa in Fragen oder hinter einer Präposition.
  ja: Ein Relativpronomen gibt es nicht. «ここで働く», "arbeitet hier", steht einfach vor «人», Person.
