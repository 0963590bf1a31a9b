where-station:
  from: 2ea545
  labels: wo | sein | der | Bahnhof
  keywords: Zug, Bahn, Hauptbahnhof, Weg, finden, Station
  en: 'Die Reihenfolge ist wie im Deutschen. Aber Vorsicht: «Where» heißt "wo", und "who" heißt "wer".'
  tr: Das Türkische hat keinen bestimmten Artikel und braucht hier kein "ist". «Nerede» steht dort, wo die Antwort stünde.
  es: Wo etwas liegt, sagt man mit «está», nicht mit "es", der Form von "ser". Geschriebene Fragen beginnen mit einem umgedrehten Fragezeichen.
  de: Die Reihenfolge gleicht der englischen. «Der» verrät aber auch Geschlecht und Fall, was "the" nicht tut.
  fr: «Gare» ist der Bahnhof. Eine französische "station" ist eine Haltestelle der Metro.
  it: '"Dove" verliert vor «è» seinen letzten Vokal, und beide werden wie ein Wort gesprochen.'
  pt: Für die Lage fester Orte steht oft «fica», das sonst "bleibt" heißt.
  ja: Erst nennst du das Thema, dann fragst du danach. Artikel gibt es im Japanischen nicht.
lost-passport:
  from: 10871d
  labels: ich | verlieren | mein | Pass
  keywords: Reisepass, Ausweis, Papiere, Botschaft, verlieren, weg
  glosses: en:lost = verlor | have = habe
  en: Das Englische sagt hier dazu, wem der Pass gehört, auch wenn es klar ist. «Lost» ist die unregelmäßige Vergangenheit von "lose".
  tr: 'Die erste Person kommt zweimal vor, beide Male als Endung: «-um-» am Nomen heißt "mein", «-m» am Verb "ich".'
  es: Das betonte «-í» steht für "ich" und die Vergangenheit. "Se me perdió el pasaporte" klingt weniger nach eigener Schuld.
  de: 'Das Perfekt bildet eine Klammer: «Habe» steht an zweiter Stelle, «verloren» ganz am Ende. Französisch und Italienisch lassen beide Teile hier beisammen.'
  fr: «Ai perdu» ist gebaut wie "habe verloren", bleibt aber beisammen. «Mon» ist männlich wie der Pass, egal wem er gehört.
  it: Ist der Besitzer klar, nimmt das Italienische oft nur den Artikel, hier «il», und lässt "mein" weg.
  pt: 'Die einfache Vergangenheit «perdi» passt auch für etwas, das eben erst passiert ist. In Portugal kommt ein Artikel dazu: "o meu passaporte".'
  ja: Weder "ich" noch "mein" wird gesagt. Solange du niemand anderen nennst, geht es um dich und deinen Pass.
want-ticket:
  from: a7e390
  labels: ich | wollen | kaufen | eine | Fahrkarte
  keywords: Ticket, Fahrschein, Schalter, Zug, Billett, buchen
  en: «To» verbindet nur die beiden Verben. Das eine Wort «ticket» gilt für Zug, Flug, Konzert und Strafzettel.
  tr: Die Fahrkarte kommt zuerst, das Wollen zuletzt. «Almak» heißt "nehmen" und "kaufen".
  es: «Boleto» ist das übliche Wort in Mexiko. In weiten Teilen Südamerikas sagt man fürs Reisen "pasaje", in Spanien "billete".
  de: «Möchte» schickt «kaufen» ans Ende. Im Englischen und in den romanischen Sprachen stehen beide Verben vor der Fahrkarte.
  fr: Ein «billet» gilt für Zug oder Flugzeug. Das kleine für Bus und Metro ist "un ticket".
  it: Am Schalter ist «vorrei» freundlicher als das bloße "voglio". Das zweite Verb folgt direkt, ohne Bindewort.
  pt: In Brasilien ist «passagem» die Fahrkarte und "ingresso" die Eintrittskarte. In Portugal heißt beides "bilhete".
  ja: Das Wollen ist eine Endung, «-たい», am Stamm von "kaufen". Das offene Ende «んですが» macht aus dem Wunsch eine höfliche Bitte.
train-leaves:
  from: 9b7929
  labels: wann | der | Zug | abfahren
  keywords: Abfahrt, Abfahrtszeit, Fahrplan, Uhrzeit, Bahn, abfahren
  en: «Does» dient nur dazu, die Frage zu bilden. Für Fahrpläne steht das Präsens, auch wenn es um morgen geht.
  tr: Züge, Busse und Flugzeuge "stehen auf", wenn sie starten. Mit demselben Verb kommst du aus dem Bett.
  es: Nach «cuándo» folgt das Subjekt dem Verb. Über der Abfahrtstafel steht "salidas", vom selben Verb.
  de: Die beiden Teile von "abfahren" umklammern das Subjekt, und «ab» schließt die Frage. In keiner anderen Zeile zerfällt das Vollverb in zwei Teile.
  fr: Nach «quand» tauschen hier Verb und Subjekt die Plätze. Im Gespräch hört man auch "le train part quand ?".
  it: Das Verb folgt direkt auf «quando», der Zug kommt also zuletzt. Abfahrten sind mit "partenze" ausgeschildert.
  pt: «Trem» ist das brasilianische Wort. In Portugal heißt der Zug "o comboio".
  ja: «いつ» bleibt in der Mitte, wo die Antwort stünde. «電車» heißt wörtlich "elektrischer Wagen".
seat-free:
  from: 1dfc88
  labels: sein | dieser | Platz | frei
  keywords: besetzt, Sitzplatz, setzen, Sitz, belegt
  glosses: fr/elle = sie
  en: '«Free» heißt hier unbesetzt, nicht kostenlos. Viele fragen umgekehrt: "Is this seat taken?", ist hier besetzt?'
  tr: Das Türkische fragt, ob der Platz leer ist. Die Fragepartikel «mu» richtet ihren Vokal nach dem o von «boş».
  es: Frei sein ist ein vorübergehender Zustand, darum steht «está». Für "kostenlos" gibt es ein anderes Wort, "gratis".
  de: «Platz» meint Sitz, Raum und Marktplatz zugleich, wie das französische "place". Englisch und Spanisch sagen hier "Sitz".
  fr: Die gepflegte Frage nennt den Platz und greift ihn hinter dem Verb wieder auf, mit «elle», denn «place» ist weiblich.
  it: Was du wissen willst, kommt zuerst, der Platz folgt hinterher. Wenn du darauf zeigst, genügt «è libero».
  pt: Die Wörter sind dieselben wie in der Aussage "dieser Platz ist frei". Zur Frage wird der Satz nur durch die Melodie.
  ja: '"Frei sein" ist hier ein Verb. «空いています» sagt, dass der Platz frei geworden ist und es noch ist.'
missed-flight:
  from: c3863f
  labels: wir | verpassen | unser | Flug
  keywords: Flugzeug, Flughafen, Anschlussflug, umbuchen, zu spät, versäumt
  glosses: en:missed = verpassten | pt:lost = verloren | let-escape-ed-we = entwischen-ließen-wir
  en: Das Englische hat für "verpassen" und "vermissen" ein und dasselbe Verb, hier «missed».
  tr: Du lässt das Flugzeug entwischen. Das k am Ende von "uçak" wird vor der Endung «-ımız-», unser, zu ğ.
  es: Im Spanischen verliert man einen Flug wie einen Schlüssel. Dass es der eigene war, muss man nicht dazusagen.
  de: Mit «verpasst» hat das Deutsche ein eigenes Verb. Spanisch, Italienisch und Portugiesisch "verlieren" den Flug.
  fr: «Raté» sagt man auch von einer verpatzten Prüfung. «Vol» heißt sowohl "Flug" als auch "Diebstahl".
  it: Ein verpasster Flug ist «perso», "verloren". Wer ihn verloren hat, zeigt das Hilfsverb «abbiamo».
  pt: «Perdemos» heißt "wir verlieren" und "wir verloren". Was gemeint ist, ergibt sich aus der Situation.
  ja: Zwei Verben, "einsteigen" und "sich verspäten", werden zu einem Verb fürs Verpassen. Das Flugzeug bekommt «に», wie beim Einsteigen.
call-taxi:
  from: def49f
  labels: können | Sie | rufen | mir | ein | Taxi
  keywords: bestellen, Fahrt, Hotel, Rezeption, Taxiruf
  glosses: can-receive = erhalten-kann
  en: Es sieht aus wie eine Frage nach dem Können, doch jeder hört eine Bitte. In den USA heißt das Taxi auch "cab".
  tr: «Çağır-» heißt jemanden herbeirufen. Anrufen, nur um zu reden, ist "aramak".
  es: «Puede» ist die Form für das höfliche "usted". Man kann auch "pedir un taxi", ein Taxi bestellen.
  de: «Können» eröffnet die Frage, «rufen» schließt sie. Englisch, Spanisch und Italienisch nehmen für "rufen" und "anrufen" dasselbe Verb.
  fr: «Vous» hinter das Verb zu stellen ist die höfliche Art zu fragen und passt gut an die Hotelrezeption.
  it: «Può» ist die dritte Person Singular und dient als höfliche Anrede. Zu Freunden sagst du "puoi".
  pt: «Chamar» heißt herbeirufen. Jemanden anrufen, um zu reden, ist "ligar".
  ja: 'Das "können" bezieht sich auf den, der spricht. «もらえますか» fragt: Kann ich den Gefallen bekommen, dass Sie rufen?'
to-airport:
  from: ba0af5
  labels: zu | der | Flughafen | bitte
  keywords: Taxi, Fahrer, Terminal, Flug, Airport, Transfer
  glosses: "es/Al = zum : zu + dem | it/All' = zum : zu + dem | de/Zum = Zum : zu + dem | en/the = dem | fr/l' = dem | pt/o = dem"
  en: Im Taxi brauchst du kein Verb. «To» allein nennt das Ziel und deckt "zu" und "nach" ab.
  tr: Die Richtung steckt in der Endung «-na». Das Nomen verbindet «hava-», Luft, und «-liman-», Hafen, fast wie bei uns.
  es: «Al» ist aus "a" und "el" zusammengezogen, wie unser "zum". Die Verschmelzung ist Pflicht.
  de: «Zum» zieht "zu dem" zusammen, wie das spanische "al". Für Städte braucht das Deutsche aber "nach", wo das Englische bei "to" bleibt.
  fr: Vor einem Vokal schrumpft der Artikel zu «l'». Darum verschmilzt er nicht mit «à» zum üblichen "au".
  it: «All'» ist "a", verschmolzen mit dem Artikel, wobei sich das l verdoppelt. Man hört auch "in aeroporto".
  pt: In der brasilianischen Alltagssprache schrumpft «para o» zu "pro".
  ja: «まで» folgt auf den Ort und nennt das Ende der Fahrt. Davor kannst du auch jedes andere Ziel einsetzen.
suitcase-not-arrived:
  from: 2dad7d
  labels: mein | Koffer | nicht | ankommen
  keywords: Gepäck, verloren, Gepäckband, Flughafen, Reisetasche, fehlt
  glosses: es:arrived = kam-an | pt:arrived = kam-an
  en: Die Vergangenheit wandert auf «didn't», darum bleibt «arrive» in der Grundform.
  tr: Die Verneinung «-me-» sitzt mitten im Verb, zwischen "kommen" und der Vergangenheitsendung «-di».
  es: Lateinamerika bevorzugt die einfache Vergangenheit «llegó». In Spanien hieße es "no ha llegado", in Argentinien ist der Koffer eine "valija".
  de: Bei einem Ortswechsel steht das Perfekt mit «ist», wie im Französischen und Italienischen. Englisch und Spanisch bilden ihr Perfekt mit "haben", nehmen hier aber die einfache Vergangenheit.
  fr: Die Verneinung umschließt das Hilfsverb «est». «Arrivée» bekommt ein zusätzliches e, weil «valise» weiblich ist.
  it: Das Italienische sagt "der mein Koffer". «La», «mia» und «arrivata» enden passend zum Nomen auf das weibliche a.
  pt: «Minha» ist weiblich, weil «mala» es ist, egal ob ein Mann oder eine Frau spricht.
  ja: Das Verb sagt "ist nicht angekommen" und beschreibt den jetzigen Stand, denn der Koffer kann noch auftauchen. Man nimmt es für Dinge, die geschickt werden.
here-on-vacation:
  from: 0a9b87
  labels: ich | sein | hier | zwecks | Urlaub
  keywords: Ferien, Tourist, Einreise, Grenze, Passkontrolle, Reisezweck
  glosses: en/on = auf | fr/en = in | it/in = in
  en: «On» nennt den Grund einer Reise, wie in "on business". In Großbritannien sagt man "on holiday".
  tr: «İçin», "für", folgt seinem Nomen. Die Endung «-yım» macht aus "hier" ganz ohne Verb "ich bin hier".
  es: «Vacaciones» steht wie "Ferien" auch für eine einzige Reise im Plural. Davor steht «de», wörtlich also "von Ferien".
  de: Das Deutsche trennt «Urlaub» von "Ferien". Spanisch, Französisch und Portugiesisch nehmen für beides dasselbe Pluralwort.
  fr: Im Sinn von Urlaub steht «vacances» im Plural, wie "Ferien". Der Singular bezeichnet eine Vakanz, etwa eine unbesetzte Stelle.
  it: «In vacanza» steht im Singular und ohne Artikel. Für bezahlte Urlaubstage sagt man "in ferie".
  pt: «Férias» steht wie "Ferien" auch für eine einzige Reise im Plural. Ein einzelner Feiertag ist ein "feriado".
  ja: Du sagst, dass du gekommen bist, und darin steckt schon "hier". An der Passkontrolle ist "kankō desu" (zum Besichtigen) die Standardantwort.
stay-two-weeks:
  from: 560af2
  labels: ich | bleiben | zwei | Wochen
  keywords: Aufenthalt, Dauer, vierzehn Tage, wie lange, Einreise, bleiben
  glosses: go = gehe
  en: Für einen festen Plan steht «-ing», "I'll stay" klingt nach einem spontanen Entschluss. Vor «two weeks» kann "for" stehen.
  tr: Die Zukunft ist das Suffix «-acağ-». «Hafta» braucht keinen Plural, denn den zeigt schon die Zahl.
  es: Für "irgendwo bleiben" nimmt man hier ein reflexives Verb. Ohne «me» kann das Verb "übrig bleiben" oder "sich verabreden" heißen.
  de: Für einen festen Plan genügt im Deutschen das Präsens. Die türkische Zeile und die romanischen haben hier eine Zukunftsform.
  fr: «Vais» mit Infinitiv bildet die nahe Zukunft. Zwei Wochen heißen oft "quinze jours", fünfzehn Tage, wo wir vierzehn zählen.
  it: Die betonte Endung «-ò» am Futurstamm «rester-» ergibt "ich werde bleiben" in einem Wort.
  pt: 'Die Zahl Zwei hat ein Geschlecht: «duas» beim weiblichen «semanas», aber "dois dias".'
  ja: Das Japanische hat kein Futur, darum gilt «-します» auch für Pläne. Eine Zeitdauer braucht keine Partikel.
need-visa:
  from: b4341d
  labels: ich | brauchen | ein | Visum
  keywords: Visa, Einreise, Grenze, Botschaft, Genehmigung, benötigen
  glosses: 'have = habe | fr/besoin = Bedarf | tr/ihtiyacım = Bedarf-mein : Bedarf + mein'
  en: Nur «do» am Anfang unterscheidet diese Frage von der Aussage. Das Vollverb selbst darf nicht nach vorn.
  tr: Das Türkische fragt, ob dein Bedarf existiert. Was du brauchst, trägt die Dativendung «-ye».
  es: Der Artikel fällt oft weg, wenn es darum geht, ob man überhaupt eins braucht. In Spanien sagt man "visado".
  de: Für die Frage rückt das Verb einfach nach vorn, wo das Englische "do" braucht. "Visa" ist bei uns der Plural von «Visum», im Englischen und Französischen dagegen ein Singular.
  fr: Im Französischen "hat man Bedarf" an etwas. «Ai-je» ist förmlich, im Gespräch beginnt man mit "est-ce que j'ai".
  it: Das Visum ist das Subjekt, und es dient dir. Bei zwei Visa hieße das Verb "servono".
  pt: «Preciso» verlangt vor einem Nomen «de». «Visto» ist auch das normale Wort für "gesehen".
  ja: Du fragst, ob ein Visum nötig ist. Den w-Laut von "Visum" kennt das Japanische von Haus aus nicht, daher «ビザ», "biza".
bus-downtown:
  from: 32d770
  labels: dieser | Bus | fahren | zu | das | Zentrum
  keywords: Innenstadt, Stadtmitte, Stadtzentrum, Linie, Nahverkehr, City
  glosses: 'es/al = zum : zu + dem | fr/au = zum : zu + dem | pt/o = dem'
  en: «Downtown» steht wie "home" ohne "to" und ohne Artikel. In Großbritannien sagt man "to the city centre".
  tr: «Gider» ist die Zeitform für das, was regelmäßig geschieht, und passt so zur Buslinie. Das «-e» von «merkeze» heißt "zu".
  es: «Autobús» versteht man überall. In Mexiko sagt man auch "camión", in Argentinien "colectivo" und auf Kuba "guagua".
  de: Im Deutschen «fährt» der Bus. In den anderen Zeilen "geht" er, denn ihr Verb passt zu Fuß wie auf Rädern.
  fr: «Au» steht für "à" plus "le". Im Alltag fragt man einfach mit steigender Stimme, auch Fremde.
  it: «In centro» steht ohne Artikel und heißt sowohl "ins Zentrum" als auch "im Zentrum".
  pt: «Ônibus» lautet in Singular und Plural gleich. In Portugal heißt der Bus "autocarro".
  ja: «中心街» heißt wörtlich "Zentrumsstraßen", und «に», "zu", steht dahinter. Einheimische nennen stattdessen oft den Hauptbahnhof.
change-trains:
  from: f62bb1
  labels: ich | müssen | wechseln | Züge
  keywords: Umstieg, Anschluss, Direktverbindung, Zug, Bahn, Verbindung
  glosses: that = zu | must = muss | need = brauche
  en: Für "umsteigen" sagt man "Züge wechseln", mit «trains» im Plural, weil zwei beteiligt sind. «Have to» ist das alltägliche "müssen".
  tr: Das Türkische fragt, ob "mein Umsteigen" nötig ist. «Aktarma» gilt auch für Busse und Flüge.
  es: Etwas gegen ein anderes seiner Art tauschen heißt «cambiar de», mit dem Nomen im Singular und ohne Artikel.
  de: In «umsteigen» steckt der Fahrzeugwechsel schon drin. Englisch und die romanischen Sprachen sagen hier "den Zug wechseln".
  fr: Mit «de» tauschst du einen Zug gegen einen anderen. Auf Bahnhofsschildern heißt der Anschluss "correspondance".
  it: '«Treno» folgt im Singular und ohne Artikel. Genauso zieht man um: "cambiare casa".'
  pt: «Preciso», "ich brauche", steht oft für "ich muss". Das Umsteigen heißt in Brasilien auch "baldeação".
  ja: Die Handlung ist ein Nomen, «乗り換え», aus "fahren" und "wechseln". Es steht in jedem großen Bahnhof auf den Schildern.
rent-car:
  from: 104f17
  labels: wir | wollen | mieten | ein | Auto
  keywords: Mietwagen, Leihwagen, Autovermietung, leihen, Wagen, Fahrzeug
  glosses: wanted = wollten | fr:would-want = würden-wollen | es:would-want = würden-wollen | would = würden
  en: In den USA mietet man ein Auto mit «rent», in Großbritannien meist mit "hire".
  tr: Ein bloßes «araba» meint irgendein Auto. Das Suffix «-la-» macht aus «kira-», der Miete, ein Verb.
  es: Das Auto heißt in Lateinamerika «auto» oder "carro", in Spanien "coche". In Mexiko sagt man lieber "rentar" als «alquilar».
  de: Das Deutsche trennt «mieten» und "vermieten". Spanisch, Französisch und Portugiesisch haben ein Verb für beide Seiten.
  fr: «Louer» heißt "mieten" und "vermieten". Achte auf das Schild "location", das bedeutet "Vermietung".
  it: «Auto» ist trotz des o weiblich, darum hat «un'» einen Apostroph. Für Wohnungen gibt es ein anderes Verb, "affittare".
  pt: «Queríamos» ist eine Vergangenheitsform, der Wunsch gilt aber jetzt. Der Schritt zurück macht ihn höflich, wie in "wir wollten fragen".
  ja: Der Satz bleibt mit «が», "aber", offen und lädt so zum Helfen ein. Ein Verb deckt Leihen und Mieten ab.
flight-canceled:
  from: 74b39b
  labels: der | Flug | streichen
  keywords: annulliert, storniert, Ausfall, abgesagt, Flughafen, Fluggesellschaft
  en: 'Das Passiv wird hier mit «was», "war", gebildet, nicht mit "werden". Britisch schreibt man Doppel-l: "cancelled".'
  tr: Das Nomen «iptal» braucht ein Hilfsverb, und das «-il-» darin bildet das Passiv.
  es: Gesprochen nimmt man lieber ein unbestimmtes "sie" als das Passiv. "El vuelo fue cancelado" klingt nach Durchsage.
  de: Das Deutsche bildet das Passiv mit «wurde». Englisch, Französisch, Italienisch und Portugiesisch nehmen hier das Verb "sein".
  fr: Dieses Passiv der Vergangenheit hat drei Wörter. Auf der Anzeigetafel steht nur das letzte, «annulé».
  it: Das Italienische sagt "ist gewesen", wo wir "ist worden" sagen. «Cancellato» heißt auch gelöscht.
  pt: «Foi» heißt hier "wurde" oder wörtlich "war". Genau dieselbe Form bedeutet auch "ging".
  ja: Der Flug "wurde" zum Ausfall, und niemand ist schuld. «欠航» sagt man bei Flugzeugen und Schiffen.
nothing-to-declare:
  from: 316be3
  labels: ich | haben | nichts | zu | verzollen
  keywords: Zoll, Grenze, anmelden, deklarieren, Waren, Flughafen
  glosses: that = zu | a = eine | it/ho = ich-habe
  en: «Nothing» trägt wie unser "nichts" die ganze Verneinung. Das Verb bleibt darum ohne "not".
  tr: Das Türkische hat kein Alltagsverb für "haben". Mit «yok» sagt es, dass eine anzumeldende Sache von mir nicht existiert.
  es: Steht «nada» hinter dem Verb, braucht es vor dem Verb eine Verneinung, hier «no». Die beiden Verneinungen heben sich nicht auf.
  de: «Verzollen» ist ein Verb eigens für den Zoll. Englisch und die romanischen Sprachen nehmen ihr allgemeines Wort für "erklären, angeben".
  fr: «Rien» ersetzt "pas" als Partner von «n'». Ein zusätzliches "pas" wäre hier falsch.
  it: '«Da» vor einem Verb zeigt wie unser "zu" an, was zu tun ist: "niente da fare", nichts zu machen.'
  pt: «Não» und «nada» bilden ein Paar. Über dem grünen Ausgang am Zoll steht «nada a declarar».
  ja: Das Verb steht direkt vor «もの» und ergibt so "anzumeldende Dinge". Dann sagst du, dass es sie nicht gibt.
travel-alone:
  from: d9c5d9
  labels: ich | reisen | allein
  keywords: alleine, solo, Alleinreisende, ohne Begleitung, Reise, unterwegs
  glosses: by = von
  en: Die Form auf «-ing» meint diese eine Reise. "I travel alone" beschriebe eine Gewohnheit.
  tr: Im Türkischen "macht man eine Reise". «Yalnız» kann auch "einsam" oder "nur" heißen.
  es: «Sola» zeigt, dass eine Frau spricht. Ein Mann sagt "solo".
  de: «Reise» gilt für diese Reise wie für eine Gewohnheit. Und «allein» verrät kein Geschlecht, anders als in den romanischen Sprachen.
  fr: Eine Frau schreibt «seule», ein Mann "seul". Beides klingt gleich.
  it: «Da sola» heißt "ohne Begleitung" und klingt nicht nach Einsamkeit. Ein Mann sagt "da solo".
  pt: «Sozinha» ist "só", allein, mit einer Verkleinerungsendung. Ein Mann sagt "sozinho".
  ja: Allein heißt "als eine Person". Mit einer anderen Zahl, "futari de", reist ihr zu zweit.
take-our-photo:
  from: c3e15a
  labels: können | Sie | aufnehmen | unser | Foto
  keywords: fotografieren, Bild, Kamera, Schnappschuss, knipsen, Gruppenfoto
  glosses: take-can = ziehen-können | en/take = nehmen | es/tomar = nehmen | fr/prendre = nehmen
  en: «Our picture» ist hier ein Bild, das uns zeigt, nicht eines, das uns gehört. Man "nimmt" es mit «take».
  tr: Das Verb fürs Fotografieren, «çek-», heißt auch "ziehen". Wer auf dem Bild ist, sagt die Endung «-ımız-», unser.
  es: «Nos» springt vor beide Verben. In Spanien ist das übliche Verb "hacer" oder "sacar".
  de: Im Deutschen macht man ein Foto «von uns», wo das Englische "unser Bild nimmt". «Machen» steht am Schluss.
  fr: Genommen werden die Personen, und zwar «en photo». «Nous» ist also das Objekt von «prendre».
  it: Man "macht" ein Foto wie bei uns, und «-ci», uns, hängt am Verb. «Foto» ist weiblich, als Kurzform von "fotografia".
  pt: Hinter dem Nomen heißt «nossa» hier "von uns". Mit «tirar» zieht man auch einen Mantel aus.
  ja: Dass du die Kamera hinhältst, sagt schon "von uns". Das Verb klingt wie das normale "nehmen", hat für Fotos aber ein eigenes Kanji.
window-seat:
  from: e17c82
  labels: ich | vorziehen | der | Fenster | Platz
  keywords: Gang, Flugzeug, Check-in, Sitzplatz, Aussicht, bevorzugen
  en: «Window» beschreibt «seat» wie in unserem "Fensterplatz", nur getrennt geschrieben. Der Platz am Gang ist der "aisle seat".
  tr: Du bittest um die "Fensterseite", der Platz wird mitgedacht. «Cam» heißt auch Glas, und das c klingt wie "dsch".
  es: Ein Fahrzeug hat eine «ventanilla», ein Fensterchen. Das Fenster im Haus ist eine "ventana".
  de: 'Das Deutsche setzt «lieber» zu einem gewöhnlichen Verb, wo Englisch und die romanischen Zeilen "vorziehen" sagen. Fenster und Platz werden ein Wort: «Fensterplatz».'
  fr: «Côté fenêtre» heißt "Fensterseite". Im Flugzeug hört man oft "côté hublot", Bullaugenseite.
  it: Das Fenster im Haus ist die weibliche "finestra". In Zug und Flugzeug nimmt man die männliche Verkleinerungsform «finestrino».
  pt: Erst kommt der Platz, dann sagt «da», "von der", welcher. «Assento» klingt genau wie "acento", Akzent.
  ja: Wer mit «がいい» sagt, dass eine Möglichkeit gut ist, hat sie damit gewählt.
get-off-next:
  from: 8ec62d
  labels: aussteigen | an | die | nächste | Haltestelle
  keywords: Bus, Straßenbahn, aussteigen, Station, Tram, Ausstieg
  glosses: 'get = geh | descend = steig-ab | tr/in = steig-ab | ja/降りて = steig-ab | fr/au = an-der : an + der | it/alla = an-der : an + der | pt/no = in-dem : in + dem'
  en: Für Bus, Zug und Flugzeug heißt aussteigen «get off», fürs Auto aber "get out of".
  tr: Der bloße Stamm «in», "steig ab", ist die Du-Befehlsform. Die Endung für "an" lautet hier «-ta», weil sie auf ein k folgt.
  es: Für "aussteigen" sagt man "hinuntergehen", für "einsteigen" "subir", hinaufgehen. Mit angehängtem «-te» braucht "baja" einen Akzent.
  de: '"Aussteigen" wird getrennt, und «aus» steht am Schluss. Das englische "get off" bleibt hier beisammen.'
  fr: «Au» verschmilzt "à" und "le" zu einem Wort. «Prochain arrêt» hörst du auch in der Durchsage.
  it: «Fermata» kommt von "fermare", anhalten. Im vollen Bus sagt man nur «alla prossima».
  pt: Die Bushaltestelle ist in Brasilien ein «ponto», ein Punkt. In Portugal heißt sie "paragem".
  ja: «次» ist ein Nomen, darum verbindet «の» es mit der Haltestelle. An einer «停留所» halten Busse und Straßenbahnen, Züge am "eki".
been-to-japan:
  from: 7a4d1a
  labels: du | jemals | gehen | nach | Japan
  keywords: besucht, Ausland, Reise, jemals, gewesen, Land
  glosses: some = irgendein | time = Mal | have = hast | are = bist
  en: «Been to» heißt, dass du dort warst und zurück bist. "Gone to" klänge, als wärst du noch dort.
  tr: Ein Apostroph trennt Namen von ihrer Endung. «Hiç» heißt in der Frage "jemals", mit einer Verneinung "nie".
  es: «Alguna vez», "irgendein Mal", steht für "schon mal". Du kannst auch mit "has estado en" fragen, bist du gewesen in.
  de: Das Deutsche fragt mit «schon mal», ob du dort warst. Türkisch, Spanisch, Französisch, Portugiesisch und Japanisch fragen hier, ob du hingegangen bist.
  fr: Männliche Ländernamen wie «Japon» bekommen meist «au», weibliche "en". An eine Frau schreibst du "allée".
  it: «Mai» heißt hier "jemals", als Ein-Wort-Antwort aber "nie". Eine Frau fragst du mit "stata".
  pt: «Já» mit der einfachen Vergangenheit fragt nach dem ganzen bisherigen Leben. Zum Bejahen genügt «já».
  ja: Ein Verb in der Vergangenheit plus «ことある» fragt, ob es diese Erfahrung in deinem Leben gibt.
subway-faster:
  from: bae357
  labels: die | U-Bahn | sein | schnell | mehr
  keywords: Metro, Untergrundbahn, S-Bahn, Nahverkehr, schnell, Verkehrsmittel
  en: Kurze Adjektive steigert man meist wie bei uns mit «-er». In Großbritannien ist «subway» meist eine Fußgängerunterführung.
  tr: «Daha» vor einem Adjektiv steigert es. «Hızlı» ist "Tempo" plus «-lı», mit.
  es: «Más» übernimmt die Steigerung, «rápido» bleibt, wie es ist. In Buenos Aires heißt die U-Bahn "el subte".
  de: Das Deutsche steigert auch lange Adjektive mit «-er», das Englische vor allem kurze. Türkisch und die romanischen Sprachen setzen "mehr" davor.
  fr: Das s von «plus» ist hier stumm. «Rapide» beschreibt eine Sache, "vite" dagegen, wie sie sich bewegt.
  it: «La metro» ist weiblich, als Kurzform von "metropolitana". "Il metro" ist der Meter.
  pt: In Brasilien betont man «metrô» hinten. In Portugal schreibt man "metro" und betont vorn.
  ja: Adjektive haben keine Steigerungsform. Du sagst, dass die Seite der U-Bahn, «ほう», die schnelle ist.
stop-here:
  from: 0b0387
  labels: anhalten | hier | bitte
  keywords: Taxi, Fahrer, stopp, aussteigen, rauslassen, anhalten
  glosses: en/Stop = halten-Sie | tr/durun = halten-Sie | es/Pare = halten-Sie | fr/Arrêtez = halten-Sie | it/fermi = halten-Sie | pt/Pare = halten-Sie
  en: Das bloße Verb ist die Befehlsform für du und Sie. Die ganze Höflichkeit muss darum von «please» kommen.
  tr: Die Endung «-un» macht die Aufforderung höflich. Das bloße «dur-» steht auf türkischen Stoppschildern.
  es: «Pare» ist die höfliche Befehlsform. In weiten Teilen Südamerikas steht das Wort auch auf Stoppschildern.
  de: Die höfliche Aufforderung behält ihr Subjekt «Sie», anders als etwa im Englischen. «Bitte» rutscht zwischen die Hälften von "anhalten".
  fr: Das Verb ist reflexiv, wörtlich "sich anhalten". Ohne «vous» klänge «arrêtez» nach "hören Sie auf".
  it: 'Das reflexive «si» steht vor der höflichen Befehlsform. Bei Freunden rückt das Pronomen ans Ende: "fermati".'
  pt: «Pare» ist die schlichte Befehlsform. Im Taxi sagt man in Brasilien oft sanfter "pode parar aqui", Sie können hier halten.
  ja: «止めて» heißt etwas anhalten, hier das Auto. Zu jemandem, der stehen bleiben soll, sagt man "tomatte".
exchange-money:
  from: d32ff8
  labels: wo | können | ich | wechseln | Geld
  keywords: Wechselstube, umtauschen, Währung, Bargeld, Bank, Devisen
  glosses: the = das | get-exchanged-can-I = wechseln-lassen-kann-ich | it/i = die | it/soldi = Gelder
  en: Für die Frage tritt «can» vor «I», wie im Deutschen. «Money» ist nicht zählbar und braucht keinen Artikel.
  tr: Der Stamm «boz-» heißt "kaputt machen", du lässt dein Geld also zerlegen. «-dur-» zeigt, dass es jemand für dich tut.
  es: «Cambiar» heißt ändern und wechseln. Die Antwort wird eine "casa de cambio" sein, eine Wechselstube.
  de: Das Geld steht vor seinem Verb, «Geld wechseln», wie im Türkischen. Englisch und die romanischen Sprachen machen es umgekehrt.
  fr: «Puis» ersetzt "peux", wenn «je» folgt. «De l'argent» heißt "etwas Geld" und auch "etwas Silber".
  it: Geld ist im Alltag ein Plural, «i soldi». Das Wort "denaro", ein Singular, ist förmlicher.
  pt: In Brasilien bleibt «eu» auch in der Frage vor dem Verb. Am Wechselschalter steht "câmbio".
  ja: «両替» heißt schon "Geldwechsel", darum ist für das Geld kein eigenes Wort nötig.
backpack-mine:
  from: f7c213
  labels: jener | Rucksack | sein | meiner
  keywords: Tasche, Gepäck, gehören, Besitzer, meins, Eigentum
  glosses: to = zu | me = mir | fr/Ce = jene
  en: Folgt kein Nomen, wird "my" zu «mine», so wie "mein" zu "meiner".
  tr: «Şu» ist das "der da", auf das du zeigst. «Benim» heißt sowohl "mein" als auch "meiner".
  es: «Mía» ist weiblich wie «mochila», auch wenn der Rucksack einem Mann gehört.
  de: Statt "jener" sagt gesprochenes Deutsch «der Rucksack da». Und er «gehört» dir, wo etwa Englisch und Spanisch "ist meiner" sagen.
  fr: Das erste «à» sagt, was für eine Tasche es ist, das zweite, wem sie gehört. «Ce» heißt "dieser" und "jener".
  it: Das übliche "quel" wächst vor einem z zu «quello». «Mio» heißt "mein" und "meiner".
  pt: «Aquela» steht für etwas, das von euch beiden entfernt ist. Liegt es beim Gegenüber, sag "essa".
  ja: «の» hinter "ich" ergibt "meiner". «リュック» ist eine Kurzform des deutschen Wortes "Rucksack".
packed-bags:
  from: b36183
  labels: du | packen | deine | Koffer
  keywords: Gepäck, packen, Reisetasche, fertig, Abreise, einpacken
  glosses: your = deine | the = die | have = hast | did = tatest | ja/荷物 = Gepäck
  en: «Bags» meint Koffer und alles andere Gepäck. «Did» bildet die Frage und zeigt zugleich die Vergangenheit.
  tr: 'Im Türkischen "sammelt" man den Koffer. Das Nomen reiht drei Endungen: «-lar-» (Plural), «-ın-» (dein) und die Objektendung.'
  es: Man "macht" die Koffer, so wie man ein Bett macht. Auspacken heißt "deshacer", rückgängig machen.
  de: «Koffer» lautet in Singular und Plural gleich, nur «deine» verrät die Mehrzahl. Spanisch, Französisch und Italienisch "machen" die Koffer.
  fr: Gepackt wird mit dem Allzweckverb "faire", machen. «Tes» ist "deine" vor einem Plural.
  it: Die feste Wendung heißt "fare le valigie", die Koffer machen. «Le» bleibt, egal wem sie gehören.
  pt: Mit «arrumou» räumt man auch ein Zimmer auf. "Fazer as malas", die Koffer machen, ist ebenso gut.
  ja: Du legst deine Sachen zusammen. Unter Freunden genügen für die Frage die einfache Vergangenheit und eine steigende Stimme.
just-landed:
  from: b66022
  labels: wir | gerade | landen
  keywords: angekommen, Flugzeug, Flughafen, Landung, Ankunft, soeben
  glosses: one = man | the = die | en:landed = landeten | finished = beendete
  en: In den USA steht bei «just» oft die einfache Vergangenheit. In Großbritannien sagt man lieber "we've just landed".
  tr: «Az önce» heißt "wenig vorher". Dasselbe Verb gilt fürs Landen des Flugzeugs und fürs Aussteigen der Passagiere.
  es: 'Für "gerade" steht hier ein Verb im Präsens: "wir beenden das Landen". In «aterrizar» steckt "tierra", Erde.'
  de: Dem Deutschen genügt das Adverb «gerade». Spanisch, Französisch und Portugiesisch nehmen dafür hier ein eigenes Verb.
  fr: Im Französischen "kommt" man von dem, was man gerade getan hat. «Vient» steht im Präsens, obwohl die Landung vorbei ist.
  it: «Appena» steht zwischen Hilfsverb und Partizip. Eine Gruppe von Frauen würde "atterrate" sagen.
  pt: «A gente», "die Leute", ist das lockere "wir", mit dem Verb im Singular. In Portugal heißt landen "aterrar".
  ja: «ところ», "Ort", bezeichnet nach einem Verb in der Vergangenheit den Moment direkt danach. Passagiere sagen eher "ankommen" als "landen".
fasten-belt:
  from: 1dc0c9
  labels: bitte | schließen | Ihr | Gurt
  keywords: anschnallen, Gurt, Sicherheitsgurt, angurten, Flugzeug, Auto
  glosses: your = Ihr | en/fasten = schließen-Sie | tr/bağlayın = binden-Sie | it/Allacci = schließen-Sie | en/your = Ihr
  en: Das t von «fasten» ist stumm, und mit Fasten hat das Wort nichts zu tun. Im Auto sagt man in den USA oft nur "buckle up".
  tr: «Bağla-» heißt festmachen und binden. Der Gurt heißt vollständig "emniyet kemeri", Sicherheitsgurt, aber die Kurzform genügt.
  es: Man schließt sich den Gurt. Weil «-se» schon zeigt, wer ihn trägt, genügt der Artikel «el».
  de: Im Deutschen wird die Person angeschnallt, der Gurt kommt gar nicht vor. Alle anderen Zeilen nennen ihn.
  fr: «Veuillez», eine Befehlsform von "wollen", ist das förmliche "bitte" der Durchsagen. «Ceinture» ist jeder Gürtel, "de sécurité" ist hier unnötig.
  it: Mit demselben Verb bindet man Schnürsenkel. «Allacci» spricht eine Person höflich an, auf Schildern steht "allacciare le cinture".
  pt: Im Auto legt man in Brasilien den Gurt einfach an. Im Flugzeug hörst du auch "apertem os cintos", ziehen Sie die Gurte fest.
  ja: «締めて» heißt einen Gurt oder eine Krawatte festziehen. Es klingt genau wie das Verb fürs Schließen einer Tür.
what-to-visit:
  from: 383708
  labels: was | sollen | wir | besichtigen
  keywords: Sehenswürdigkeiten, anschauen, besuchen, Ausflug, Empfehlung, sehenswert
  glosses: the = das | fr/devrions = sollten
  en: «Should» bittet um Rat und fragt nicht nach einer Pflicht. «Visit» heißt "besichtigen" und "besuchen".
  tr: Das Türkische kann "wo" in den Plural setzen, «nereleri» fragt also nach mehreren Orten. Für "sollen" steht das Suffix «-meli-».
  es: «Deberíamos» ist der Konditional von "müssen" und mildert die Pflicht zum Rat, wie unser "sollten".
  de: «Besichtigen» gilt für Orte, Freunde besucht man. Englisch, Spanisch und Portugiesisch haben ein Verb für beides.
  fr: «Visiter» gilt für Orte, wie "besichtigen". Bei Menschen sagt man "rendre visite à" oder "aller voir".
  it: Halte das Doppel-m von «dovremmo» lang. Mit einem m heißt "dovremo" "wir werden müssen".
  pt: Das Fragewort ist das Paar «o que». Für den ersten Besuch sagt man in Brasilien auch "conhecer", kennenlernen.
  ja: 'Um Rat fragt man wörtlich: "Wenn wir welchen Ort besichtigen, ist es gut?" Weil die Antwort ein Ort ist, lautet das Fragewort «どこ».'
out-of-gas:
  from: 13cb4f
  labels: wir | sein | ohne | Benzin
  keywords: Sprit, Tank, leer, tanken, Tankstelle, Treibstoff, Diesel
  glosses: one = man
  en: «Out of» heißt, dass nichts mehr da ist. Das amerikanische «gas» ist kein Gas, sondern kurz für "gasoline", britisch "petrol".
  tr: Das Benzin ist das Subjekt, und es ist zu Ende. Die Reisenden stecken nur in der Endung «-imiz», unser.
  es: «Nos quedamos sin» heißt "wir blieben ohne". Das passt für alles, was ausgehen kann, vom Geld bis zum Akku.
  de: «Kein» und «mehr» umrahmen das, was ausgegangen ist. Italienisch und Portugiesisch sagen schlicht "wir sind ohne".
  fr: Mit «n'» heißt «plus» "nicht mehr", und sein s ist stumm. «Essence» ist das normale Wort für Benzin.
  it: Man ist einfach ohne, und auf «senza» folgt kein Artikel. Getankt wird beim "benzinaio".
  pt: 'Wörtlich "sind wir ohne": «Estamos sem» heißt, dass man etwas gerade nicht hat. Das Gegenstück ist "estar com", haben.'
  ja: Ein Vorrat, der ausgeht, "reißt ab" wie ein Faden. Dasselbe Verb gilt für leere Batterien.
ticket-valid:
  from: 688a69
  labels: sein | meine | Fahrkarte | noch | gültig
  keywords: Ticket, Fahrschein, abgelaufen, Gültigkeit, Kontrolle, gelten
  glosses: my = meine | the = die | this = diese | fr/il = er
  en: «Still» heißt "noch" und fragt, ob etwas weiterhin gilt. In den USA fragt man auch, ob ein Ticket "still good" ist.
  tr: Sprich «hâlâ» mit zwei langen Vokalen. Mit kurzen ist "hala" die Schwester deines Vaters.
  es: «Todavía» heißt "noch", mit "no" "noch nicht". Bei «válido» steht «es» (von "ser"), obwohl die Gültigkeit einmal endet.
  de: Das Deutsche fragt hier mit dem Adjektiv «gültig». Portugiesisch und Japanisch nehmen ein Verb, so wie in "Gilt sie noch?".
  fr: «Encore» heißt "noch" und auch "wieder". Das «il» greift nur das männliche «billet» auf, um die Frage zu bilden.
  it: Betone bei «ancora» die mittlere Silbe. Auf der ersten betont, heißt es "Anker".
  pt: Das eine Verb «vale», das auch "ist wert" heißt, entspricht unserem "gilt". «Ainda» steht davor.
  ja: Du hältst sie hin und sagst "diese Fahrkarte" statt "meine". Dann fragst du, ob man sie noch benutzen kann.
which-platform:
  from: 58eaa7
  labels: welcher | Bahnsteig | er | abfahren | von
  keywords: Bahnsteig, Zug, Bahnhof, Abfahrt, Perron, abfahren
  glosses: what-track-number = was-Gleisnummer | it/quale = welches
  en: «From» bleibt am Ende stehen, weit weg von seinem Nomen. "From which platform" am Anfang ist richtig, aber förmlich.
  tr: '"Von" ist die Endung «-dan». Weil schon «hangi» fragt, ist keine Fragepartikel nötig.'
  es: «De» bleibt vor seinem Fragewort und eröffnet darum die Frage. In Spanien zeigen die Tafeln die "vía", das Gleis.
  de: Wie das Italienische fragt das Deutsche nach dem «Gleis», nicht nach dem Bahnsteig. Der Zug ist «er», im Englischen wäre er "es".
  fr: «De» eröffnet die Frage, und «il», der Zug, folgt seinem Verb. Die Tafeln im Bahnhof zeigen die "voie", das Gleis.
  it: «Da» muss vor «quale binario» bleiben. Ein «binario» ist genau genommen das Gleis, benannt nach seinen zwei Schienen.
  pt: «De» rückt mit seinem Nomen nach vorn. Der Zug ist «ele», er, denn "trem" ist männlich wie bei uns.
  ja: «何番線» fragt "Gleis Nummer was?", und «から», "von", folgt darauf. In der Antwort steht statt «何» eine Zahl.
round-trip-ticket:
  from: a5e66c
  labels: eine | hin und zurück | Fahrkarte | bitte
  keywords: hin und zurück, Rückfahrt, Ticket, Fahrschein, Zug, retour
  glosses: going = hin | return = zurück | pt:by-favor = bitte
  en: «Round-trip» ist amerikanisch, das Gegenteil heißt "one-way". In Großbritannien verlangt man ein "return" oder ein "single".
  tr: «Gidiş-dönüş» nennt beide Strecken, hin und zurück. Das «-i» von «bileti» bindet die Fahrkarte an die Wörter, die sie beschreiben.
  es: 'Erst kommt die Fahrkarte, dann ihre Art: "von Hinweg und Rückweg". In Mexiko sagt man auch "viaje redondo", die einfache Fahrt heißt "solo de ida".'
  de: «Rückfahrkarte» nennt nur den Rückweg und meint doch beide. Die türkische Zeile und die romanischen zählen Hinweg und Rückweg einzeln auf.
  fr: «Aller-retour» meint die Reise und die Fahrkarte, darum kann "billet" fehlen. Die einfache Fahrt ist "un aller simple".
  it: «Andata e ritorno» folgt der Fahrkarte, das "di" davor fällt gesprochen oft weg. Die einfache Fahrt heißt "solo andata".
  pt: Erst kommt die Fahrkarte, dann nennt «de ida e volta» ihre Art. Die einfache Fahrt heißt "só de ida". In Portugal ist die Fahrkarte ein "bilhete".
  ja: '«往復» schreibt sich "gehen" plus "zurückkehren". Die Anzahl folgt der Fahrkarte: «一枚» zählt ein flaches Ding.'
