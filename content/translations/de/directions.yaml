find-restroom:
  from: 75a1eb
  labels: ich | suchen | die | Toilette
  keywords: WC, Klo, Bad, Badezimmer, Toiletten, wo
  glosses: for = nach
  en: Erst «for» macht aus dem Schauen ein Suchen. In den USA meidet man hier das Wort "toilet", in Großbritannien nicht.
  tr: Einen bestimmten Artikel gibt es nicht, aber die Objektendung «-i» zeigt, dass du eine bestimmte Toilette meinst. Ohne die Endung suchst du irgendeine.
  es: «Busco» nimmt sein Objekt direkt. «El baño» heißt es auch ohne Badewanne, und in Spanien sagt man zudem "los aseos".
  de: Im Deutschen nennt man die «Toilette» ruhig beim Namen. Spanisch, Italienisch und Portugiesisch fragen lieber nach dem "Bad".
  fr: In Frankreich steht «les toilettes» im Plural, auch wenn es nur eine gibt.
  it: «Cerco» nimmt sein Objekt ohne Präposition. Das gn von «bagno» klingt wie in "Champagner".
  pt: «Banheiro», das Bad, ist das brasilianische Wort. In Portugal fragst du nach der "casa de banho".
  ja: «トイレ» ist aus dem englischen "toilet" gekürzt. Feiner klingt "otearai", der Ort zum Händewaschen.
turn-left:
  from: d135b5
  labels: abbiegen | links | an | die | Ecke
  keywords: Kreuzung, Straße, abbiegen, Taxi, Wegbeschreibung, Richtung
  glosses: "the = die | to-the = zu-der | in-the = in-der | en/Turn = biegen-Sie | tr/dönün = biegen-Sie | es/Gire = biegen-Sie | fr/Tournez = biegen-Sie | it/Giri = biegen-Sie | pt/Vire = biegen-Sie | fr/au = an-der : an + der | it/all' = an-der : an + der"
  en: «Left» folgt direkt auf das Verb. Anders als in der deutschen Zeile kommt erst die Richtung und dann der Ort.
  tr: Wörtlich biegst du "von der Ecke" («-den») "nach links" («-a») ab. Das Verb steht am Schluss.
  es: «Esquina» ist eine Außenecke, wie an der Straße. Die Ecke im Zimmer ist ein "rincón".
  de: Die beiden Teile von "abbiegen" umklammern Ort und Richtung. Englisch und die romanischen Sprachen nennen hier die Richtung zuerst.
  fr: «À gauche» steht ohne Artikel. «Au» verschmilzt "à" und "le" vor «coin», der Ecke.
  it: «Giri» ist die höfliche Befehlsform, zu Freunden sagst du "gira". «Angolo» heißt "Ecke" und "Winkel".
  pt: 'In zwei kleinen Wörtern steckt je ein Artikel: «À» ist "a" plus "a", «na» ist "em" plus "a".'
  ja: Bei diesem Verb der Bewegung kennzeichnet «を» kein Objekt, sondern den Ort, den du passierst.
far-from-here:
  from: 478511
  labels: sein | es | weit | von | hier
  keywords: Entfernung, entfernt, nah, in der Nähe, zu Fuß, Strecke
  en: «Far» steht vor allem in Fragen und Verneinungen. Ein Ja lautet oft "it's a long way". "Wide" heißt dagegen "breit".
  tr: «-dan» heißt "von" und hängt an «bura-», dieser Ort. Man fragt auch "buraya uzak mı?", ist es weit bis hierher?
  es: Mit «queda», wörtlich "bleibt", sagt man oft, wo ein Ort liegt. "Está" geht auch.
  de: «Weit» misst hier die Entfernung, das verwandte englische "wide" die Breite. Spanisch und Italienisch kommen ohne das Subjekt «es» aus.
  fr: '"Ce" und "de" verlieren vor einem Vokal beide ihr e. So werden fünf Wörter wie drei gesprochen.'
  it: Auf «lontano» folgt der Ausgangspunkt mit «da», nicht mit "di". Bei einem weiblichen Ort, etwa "la stazione", fragst du mit "lontana".
  pt: «Daqui» ist "de" und "aqui" in einem Wort. «Longe» heißt "weit", "lang" ist "longo".
  ja: «から» folgt dem Ausgangspunkt, also "hier von". «遠い» heißt schon "ist weit".
am-lost:
  from: 07a976
  labels: ich | sein | verirrt
  keywords: verirrt, verfahren, Hilfe, Weg, wo bin ich, Orientierung
  glosses: en/lost = verloren | es/perdido = verloren | fr/perdu = verloren | it/perso = verloren | pt/perdido = verloren
  en: «Lost», verloren, ist der Zustand, in dem du bist. Ohne «'m» heißt "I lost", dass du besiegt wurdest.
  tr: 'Das Türkische meldet das Ereignis: "Ich bin verloren gegangen." Dasselbe Verb gilt für verschwundene Schlüssel.'
  es: Eine Frau sagt "perdida". Ebenso üblich ist "me perdí", ich habe mich verloren.
  de: «Ver-» zeigt, dass etwas schiefging, und das Verb verrät, dass du zu Fuß bist. Englisch und die romanischen Zeilen sagen einfach "verloren".
  fr: Mit «suis» hast du dich verirrt, mit "j'ai perdu" ein Spiel verloren. Eine Frau schreibt "perdue".
  it: Das Italienische sagt "ich habe mich verloren", bildet bei reflexiven Verben das Perfekt aber mit dem Hilfsverb "sein". Eine Frau sagt "persa".
  pt: Gesprochen schrumpft «estou» oft zu "tô". Eine Frau sagt "perdida".
  ja: «道に» stellt klar, dass du vom Weg abgekommen bist. Allein kann das Verb heißen, dass du dich nicht entscheiden konntest.
go-straight:
  from: 2cceeb
  labels: gehen | geradeaus
  keywords: weitergehen, vorwärts, immer weiter, Richtung, Wegbeschreibung
  glosses: all = ganz | en/Go = gehen-Sie | tr/gidin = gehen-Sie | es/Siga = gehen-Sie-weiter | fr/Allez = gehen-Sie | it/Vada = gehen-Sie | pt/Siga = gehen-Sie-weiter
  en: «Ahead» verstärkt «straight» nur und kann fehlen. In Großbritannien sagt man oft "straight on".
  tr: «-düz» heißt "gerade". Sein Anfang, als «düm-» wiederholt, verstärkt es zu "schnurgerade".
  es: 'Hör auf den letzten Vokal: «Derecho» ist geradeaus, "a la derecha" nach rechts. In Spanien sagt man "todo recto".'
  de: «Gehen» setzt voraus, dass jemand zu Fuß ist. Die Verben der anderen Zeilen passen auch fürs Auto.
  fr: Das t von «droit» ist stumm. In "à droite", nach rechts, hörst du es dagegen.
  it: «Sempre» heißt "immer", wie in "immer geradeaus". «Vada» ist die höfliche Befehlsform von "andare".
  pt: Du gehst "nach vorn" weiter. In Brasilien sagt man auch "vai reto", geh gerade.
  ja: Selbst Wegbeschreibungen enden auf «ください», obwohl der andere den Nutzen hat. Ein bloßer Befehl klänge grob.
show-on-map:
  from: 3317f1
  labels: zeigen | mir | auf | die | Karte
  keywords: Stadtplan, Landkarte, Standort, Route, wo, Weg
  glosses: 'me = mir | in-the = in-der | en/Show = zeigen-Sie | tr/gösterin = zeigen-Sie | fr/Montrez = zeigen-Sie | it/mostri = zeigen-Sie | pt/mostre = zeigen-Sie | it/sulla = auf-der : auf + der'
  en: Was gezeigt werden soll, bleibt ungesagt, ein "es" fehlt. «Me» ist die Person, die es zu sehen bekommt.
  tr: Die eine Endung «-da» deckt "auf", "in" und "an" ab. «Bana» ist der unregelmäßige Dativ von "ben", ich.
  es: «-me» hängt sich an die Befehlsform. «Mapa» ist trotz des a am Ende männlich.
  de: Das Deutsche ergänzt hier das Objekt «es». Von den anderen Zeilen tut das nur die italienische.
  fr: Nach der bejahten Befehlsform wird hier "me" zu «moi». Ein Stadtplan ist ein «plan», eine Landkarte eine "carte".
  it: Pronomen stehen vor der höflichen Befehlsform, und "mi" wird vor «lo» zu «me».
  pt: In Brasilien beginnt man einen Satz ohne Weiteres mit «me». In Portugal sagt man "mostre-me".
  ja: Den Weg erklären heißt "lehren", und «で» macht die Karte zum Werkzeug. "Misete" bäte nur darum, etwas sehen zu dürfen.
how-to-beach:
  from: 91e6fb
  labels: wie | ich | gelangen | zu | der | Strand
  keywords: Weg, Meer, Küste, Route, baden, Wegbeschreibung
  glosses: 'pt:arrive = komme-an | de/zum = zum : zu + dem | it/alla = zum : zu + dem | pt/à = zum : zu + dem | en/the = dem | es/la = dem | fr/la = dem'
  en: «Get to» heißt "gelangen zu". Es fragt nach dem Weg, egal ob zu Fuß oder auf Rädern.
  tr: Das Ziel steht vorn, und «nasıl» bleibt beim Verb. «Plaj-» ist vom französischen "plage" entlehnt.
  es: Das Spanische fragt, wie du ankommst. Ebenso üblich ist das unpersönliche "¿cómo se llega?".
  de: Im Deutschen heißt es «komme», auch wenn keiner von euch dort ist. Die anderen Zeilen nehmen "gehen", "ankommen" oder "gelangen".
  fr: «Comment» mit bloßem Infinitiv ist eine vollständige Frage. Niemand muss genannt werden.
  it: «Alla» verschmilzt "a" und "la". Willst du wissen, wie man dorthin kommt, sag "come si arriva".
  pt: Der Akzent auf «à» zeigt, dass Präposition und Artikel verschmolzen sind. Gesprochen heißt es in Brasilien oft "na praia".
  ja: 'Du fragst wörtlich: "Wenn ich auf welche Weise gehe, ist es gut?" Die Partikel «へ», nach, wird "he" geschrieben, aber "e" gelesen.'
can-walk:
  from: a42789
  labels: können | ich | gehen | zu Fuß
  keywords: laufen, Fußweg, fußläufig, Gehweite, nah, spazieren
  glosses: get = gelangen | there = dorthin | at = zu | walking = gehend
  en: Es heißt "by bus" und "by car", aber «on foot», ohne Plural und Artikel. Kürzer fragst du "can I walk there?".
  tr: «-yerek» heißt "indem", du kommst also hin, indem du läufst. Die Endung für "ich" landet an der Fragepartikel.
  es: Für Fahrzeuge steht "en", zu Fuß heißt aber «a pie». In Lateinamerika sagen viele "ir caminando".
  de: «Gehen» heißt im Deutschen eigentlich schon "zu Fuß gehen". Das Verb der anderen Zeilen passt auch fürs Fahren, erst der Zusatz macht es dort eindeutig.
  fr: «Aller» steht selten ohne Ziel, darum springt das kleine «y» (dorthin) ein.
  it: 'Anders als in "zu Fuß" steht hier der Plural: «piedi», Füße. "In piedi" heißt "im Stehen".'
  pt: Für Fahrzeuge steht "de", für die Füße «a». In Brasilien fragt man oft "dá para ir a pé?", geht das zu Fuß?
  ja: 'Ein Vokal ergänzt das "können": Aus "ikimasu" wird "ikemasu". «歩いて», gehend, sagt, wie du hinkommst.'
atm-nearby:
  from: 71a135
  labels: geben (es gibt) | es | ein | Geldautomat | in der Nähe
  keywords: Bankomat, Bargeld, abheben, Bank, EC-Automat, Geld
  glosses: fr/y = da | it/C' = da | pt/um = eine
  en: «There» heißt hier nicht "dort", sondern entspricht dem "es" in "es gibt". «ATM» ist kurz für "automated teller machine".
  tr: «Var mı» fragt, ob es etwas gibt. Die Antwort lautet «var», gibt es, oder "yok", gibt es nicht.
  es: «Hay» ist "es gibt" in einem Wort. «Cajero» ist kurz für "cajero automático" und kann auch ein Kassierer sein.
  de: Das Deutsche fragt mit «gibt es», Englisch und Italienisch mit "sein", Französisch und Portugiesisch mit "haben". Der Automat ist bei uns Objekt, daher «einen».
  fr: «Il y a», "es hat dort", ist das französische "es gibt". «Distributeur» ist kurz für "distributeur de billets".
  it: «Bancomat» ist ein Markenname, der heute den Automaten meint und auch die Karte, die du hineinsteckst.
  pt: In Brasilien sagt man «tem», hat, für "es gibt". In Portugal fragst du nach einem "multibanco".
  ja: «あります» heißt "existiert" bei Dingen, für Menschen und Tiere steht "imasu". «ATM» behält seine lateinischen Buchstaben.
second-street:
  from: 86a9d7
  labels: nehmen | die | zweite | Straße
  keywords: abbiegen, Querstraße, Seitenstraße, Gasse, Wegbeschreibung
  glosses: en/Take = nehmen-Sie | tr/girin = betreten-Sie | es/Tome = nehmen-Sie | fr/Prenez = nehmen-Sie | it/Prenda = nehmen-Sie | pt/Pegue = nehmen-Sie
  en: Mit «take» "nimmt" man eine Straße wie bei uns. «Second» sieht "two", zwei, gar nicht ähnlich.
  tr: Du "betrittst" die Straße. «İkinci» ist «iki-», zwei, plus das Suffix, das Ordnungszahlen bildet.
  es: «Tome» passt überall. In Spanien sagt man auch "coja", von einem Verb, das in weiten Teilen Lateinamerikas vulgär ist.
  de: «Zweite» ist regelmäßig aus "zwei" und «-te» gebildet. Englisch, Spanisch, Italienisch und Portugiesisch haben dafür ein ganz anderes Wort.
  fr: «Deuxième» ist "deux" plus «-ième». Anders als die meisten Adjektive steht es vor dem Nomen.
  it: «Strada» ist das allgemeine Wort, "via" steht in Adressen. Eine Querstraße heißt auch "traversa".
  pt: Mit «pegue», auch "greifen Sie", nimmt man in Brasilien eine Straße oder den Bus. Allein heißt «segunda» auch Montag.
  ja: Straßen zählt man mit «-本-», dem Zählwort für lange, dünne Dinge. «-目» macht aus "zwei" "zweite".
on-your-right:
  from: fc3d31
  labels: es | sein | auf | Ihre | Rechte (Seite)
  keywords: rechte Seite, rechter Hand, Seite, Lage, wo
  glosses: your = Ihre | at = an | at-the = an-der
  en: «Right» ist hier ein Nomen, wie in "zu Ihrer Rechten". Dasselbe Wort heißt auch "richtig".
  tr: 'Ein Wort ist der ganze Satz: «sağ-» (rechts), «-ınız-» (Ihr) und «-da» (auf).'
  es: «Su» ist das höfliche "Ihre", kann aber auch "seine" oder "ihre" heißen. Du hörst auch "a mano derecha", rechter Hand.
  de: Das Deutsche sagt mit einem Adverb «rechts von Ihnen». Englisch, Türkisch und die romanischen Zeilen sagen sinngemäß "zu Ihrer Rechten".
  fr: «Sur votre droite» passt zu etwas, an dem man unterwegs vorbeikommt. Sprich das t von «droite» aus.
  it: Das Possessivpronomen bringt einen Artikel mit. So wächst das schlichte "a destra" zu «alla Sua destra».
  pt: «Sua» ist weiblich wie «direita», egal wer zuhört. Das männliche "direito" ist das Recht.
  ja: «右手» ist wörtlich die rechte Hand. In Wegbeschreibungen meint es wie "rechter Hand" die rechte Seite des Gegenübers.
cross-bridge:
  from: 006812
  labels: überqueren | die | Brücke
  keywords: überqueren, Fluss, hinüber, andere Seite, Ufer
  glosses: en/Cross = überqueren-Sie | tr/geçin = überqueren-Sie | es/Cruce = überqueren-Sie | fr/Traversez = überqueren-Sie | it/Attraversi = überqueren-Sie | pt/Atravesse = überqueren-Sie
  en: «Cross» braucht keine Präposition, denn wie in "überqueren" steckt das "über" schon drin.
  tr: 'Der Vokal der Objektendung richtet sich nach dem letzten von «köprü-», und ein y trennt die beiden Vokale: «-yü».'
  es: Das z von "cruzar" wird vor e als c geschrieben. Als Nomen ist «cruce» eine Kreuzung.
  de: Das Deutsche legt die Richtung in «über» und den Akkusativ. Alle anderen Zeilen haben ein Verb wie "überqueren".
  fr: Das Verb selbst sagt "hinüber", und die Endung «-ez» macht die Aufforderung höflich. Das t von «pont» ist stumm.
  it: Das Verb ist mit "attraverso", hindurch, verwandt. Ein «ponte» ist auch ein langes Wochenende mit Brückentag.
  pt: Die Brücke ist im Portugiesischen weiblich wie bei uns, «a ponte». Im Spanischen, Französischen und Italienischen ist sie männlich.
  ja: «橋» und das Wort für Essstäbchen lauten beide "hashi". Gesprochen unterscheidet sie nur die Tonhöhe.
behind-church:
  from: bfb912
  labels: es | sein | hinter | die | Kirche
  keywords: dahinter, Rückseite, Dom, Kathedrale, Lage, hinten
  glosses: of-the = von-der | back = Rückseite
  en: «Behind» ist ein einziges Wort ohne "of", anders als sein Gegenteil "in front of".
  tr: Für "hinter" steht ein Nomen mit Besitzendung. Wörtlich liegt der Ort "an der Rückseite der Kirche".
  es: «Detrás» braucht vor dem Bezugspunkt «de». In Lateinamerika sagen viele "atrás de".
  de: Der Dativ «der» zeigt, dass ein Ort gemeint ist und kein Ziel. Im Englischen und in den romanischen Sprachen zeigt der Artikel diesen Unterschied nicht.
  fr: «Derrière» nimmt sein Nomen direkt, ohne "de". Als Nomen ist es der Hintern.
  it: «Dietro la» und "dietro alla" sind beide richtig. Das ch von «chiesa» klingt wie k.
  pt: «Atrás» braucht "de", das mit dem Artikel zu «da» verschmilzt. Nach einer Zeitspanne heißt «atrás» "vor".
  ja: «裏» ist die verborgene Seite von etwas, etwa die Rückseite eines Gebäudes oder eines Blattes.
follow-me:
  from: 3ad6ae
  labels: folgen | mir | bitte
  keywords: hier entlang, mitkommen, führen, begleiten, kommen Sie
  glosses: en:me = mir | en/Follow = folgen-Sie | tr/edin = tun-Sie | fr/Suivez = folgen-Sie | it/segua = folgen-Sie | pt/acompanhe = begleiten-Sie
  en: Nach dem Verb wird "I" zu «me», für "mir" wie für "mich". Das Personal sagt stattdessen oft "right this way", hier entlang.
  tr: Das Nomen «takip» und das Hilfsverb «edin» bilden ein Verb, hier mit Akkusativ. Dasselbe Verb gilt fürs Folgen in sozialen Netzwerken.
  es: «-me» verlängert das Wort. Darum bekommt es einen Akzent, der die Betonung auf der ersten Silbe hält.
  de: '"Folgen" verlangt den Dativ «mir». Im Türkischen, Französischen und Italienischen ist die Person direktes Objekt.'
  fr: 'Das Pronomen folgt der Befehlsform und hängt am Bindestrich. Im Aussagesatz steht es vor dem Verb: "vous me suivez".'
  it: «Prego» ist das "bitte", das einlädt oder anbietet. Mit "per favore" bittest du um einen Gefallen.
  pt: Das Personal bittet dich, es zu begleiten. Das klingt sanfter als "me siga", folgen Sie mir.
  ja: Du bittest darum, dicht dranzubleiben und zu kommen. «-きて», kommen, weist schon auf den, der spricht.
not-from-here:
  from: 2cf5be
  labels: ich | sein | nicht | von | hier
  keywords: Tourist, fremd, ortsfremd, auswärts, kenne mich nicht aus, Besucher
  en: «Not» folgt ohne Hilfsverb auf "am". So sagt man üblicherweise, dass man den Weg nicht erklären kann.
  tr: «-lı» nennt jemanden aus einem Ort, wie in "Ankaralı". Hier hängt es an "hier" selbst und ergibt "Hiesiger".
  es: Die Herkunft gehört zu dem, was du bist, darum steht «soy». "No estoy aquí" hieße "ich bin nicht hier".
  de: Das Deutsche sagt «von hier», aber "aus Berlin". Englisch, Spanisch und Französisch bleiben bei einer Präposition.
  fr: Schnell gesprochen verschwindet «ne», und aus "je suis pas" wird "chuis pas".
  it: Den Heimatort nennt man mit «di». Kommt man gerade von irgendwo, steht "da".
  pt: «Sou» ist das "bin" für Bleibendes wie die Herkunft. Das d von «daqui» ist alles, was von "de" übrig ist.
  ja: Du sagst, dass du keine Person dieser Gegend bist. «者» ist ein bescheidenes Wort für "Person" und passt für dich selbst.
which-exit:
  from: 28d06d
  labels: welcher | Ausgang | sollen | ich | nehmen
  keywords: hinaus, Bahnhof, U-Bahn, Station, Ausfahrt, raus
  glosses: fr:must = muss | if-leave = raus-wenn
  en: «Which» wählt aus einer bekannten Menge und zieht «exit» mit an den Anfang der Frage, wie "welchen".
  tr: Im Türkischen "benutzt" man einen Ausgang, statt ihn zu nehmen. Mit «hangi» im Satz ist keine Fragepartikel nötig.
  es: Direkt vor einem Nomen heißt "welcher" meist «qué». Der Ausgang ist die «salida», denn "éxito" heißt Erfolg.
  de: Das Deutsche trennt «Ausgang» und "Ausfahrt". Das Wort der englischen und der romanischen Zeilen kann beides heißen.
  fr: «Quelle» ist weiblich wie «sortie», ein Nomen zu "sortir", hinausgehen.
  it: «Devo» heißt "ich muss", bittet in einer Frage aber nur um Rat. Eine «uscita» ist auch das Gate am Flughafen.
  pt: Der Akzent teilt «saída» in drei Silben, "sa-í-da". «Qual» gilt für beide Geschlechter.
  ja: Ein Verb für "sollen" gibt es hier nicht. «-ばいい» heißt "es ist gut, wenn", und «出口» heißt wörtlich "Hinaus-Mund".
wrong-way:
  from: 861f3f
  labels: wir | nehmen | der | falsch | Weg
  keywords: verfahren, verlaufen, verirrt, Irrtum, Straße, abgebogen
  glosses: en:took = nahmen | one = man | the = die | enter = betreten
  en: Wie wir sagt das Englische «the wrong road», mit bestimmtem Artikel, obwohl es viele falsche gab. "False" passt hier nicht.
  tr: Ihr habt den falschen Weg "betreten". Nach der Vergangenheitsendung ist "wir" nur der Buchstabe «-k».
  es: Der Irrtum steckt im Verb, und «de» nennt, worin ihr euch geirrt habt. Das passt auch zum falschen Bus oder zur falschen Nummer.
  de: Der Fehler steckt im Adjektiv «falschen». Spanisch, Italienisch und Japanisch legen ihn ins Verb, wie in "sich im Weg irren".
  fr: Der falsche Weg heißt wörtlich "der schlechte Weg". Der richtige ist "la bonne route".
  it: Ein Verb heißt "verfehlen", und die Sache folgt ohne Artikel. Sich verwählen ist "sbagliare numero".
  pt: «Errado» folgt seinem Nomen. «Pegou» steht im Singular, weil «a gente», das lockere "wir", als Einzahl gilt.
  ja: Ihr habt den Weg verwechselt. Der Irrtum steckt im Verb, darum fehlt ein Adjektiv für "falsch".
where-are-we:
  from: ff9dd4
  labels: wo | sein | wir | jetzt
  keywords: Standort, verirrt, Karte, Position, Ort, Orientierung
  glosses: one = man | the = die
  en: In der Frage steht «are» vor «we», wie bei uns. «Now» deutet an, dass ihr unterwegs wart.
  tr: Die Endung «-yiz», wir, hängt direkt am Wort für "wo", ohne Verb dazwischen.
  es: «Dónde» trägt in Fragen einen Akzent, auch in indirekten wie "no sé dónde". In Mexiko wird «ahora» oft zu "ahorita".
  de: 'Wort für Wort wie im Englischen, nur sehen die Fragewörter vertauscht aus: «Wo» ähnelt "who" (wer), und "wer" ähnelt "where" (wo).'
  fr: Lockeres Französisch lässt «où» hinter dem Verb. «Là», wörtlich "da", heißt oft "jetzt gerade".
  it: «Adesso» und "ora" heißen beide "jetzt", und beide passen hier.
  pt: Das Subjekt bleibt auch nach «onde» vor dem Verb. Unter Freunden spricht man «está» als "tá".
  ja: Mit «んだろう» fragst du dich laut selbst, wie mit "wohl". Ohne diesen Zusatz verstünde man eher "Wo bist du jetzt?".
across-from-bank:
  from: 05d23a
  labels: es | sein | gegenüber | von | die | Bank
  keywords: andere Straßenseite, vis-à-vis, drüben, Lage, Sparkasse
  glosses: of-the = von-der | to-the = zu-der
  en: Die Straße, über die man hinwegschaut, bleibt ungenannt. In Großbritannien sagt man "opposite the bank".
  tr: Wörtlich liegt der Ort "am Gegenüber der Bank". Lass das letzte a von «banka-» nicht weg, denn "bank" ist die Sitzbank.
  es: «Enfrente» heißt gegenüber, meist auf der anderen Straßenseite. «Del» ist "de" plus "el".
  de: «Gegenüber» verbindet "gegen" und "über". Die romanischen Zeilen nehmen dafür ein Wort für Stirn, Vorderseite oder Gesicht.
  fr: «En face de» heißt "gegenüber von" und enthält das Wort für Gesicht. Direkt davor, auf derselben Seite, ist "devant".
  it: Im Italienischen liegt etwas gegenüber "zu" einem Ort. Allein ist «fronte» die Stirn.
  pt: «Em frente» kann gegenüber oder direkt davor heißen. "Do outro lado da rua" stellt klar, dass es auf der anderen Straßenseite ist.
  ja: «向かい» ist ein Nomen, der Ort gegenüber. «の» bindet es an den Bezugspunkt, der zuerst kommt.
write-address:
  from: 112cc6
  labels: können | Sie | schreiben | die | Adresse | mir
  keywords: Anschrift, notieren, Straße, Zettel, Stift, Taxi
  glosses: can-receive = erhalten-kann
  en: «For me» macht daraus einen Gefallen. Das w von «write» ist stumm, und ebenso üblich ist "write down", niederschreiben.
  tr: Ohne «-abil-» ergibt sich "yazar mısınız", würden Sie schreiben. Das ist genauso höflich.
  es: «Dirección» ist die Adresse und auch die Richtung. Nach einer Wegbeschreibung fragst du mit "indicaciones".
  de: Das Deutsche ergänzt am Verb «auf-», die englische Zeile sagt nur "schreiben". Der Dativ «mir» genügt, wo Englisch und Portugiesisch "für mich" sagen.
  fr: «Adresse» schreibt sich genau wie bei uns, das e am Ende ist aber stumm. Fürs Notieren ist auch "noter" üblich.
  it: «Scrivere» wird auf der ersten Silbe betont. «Indirizzo» gilt für Postadressen wie für E-Mail-Adressen.
  pt: «Anotar» heißt notieren, "escrever" allgemein schreiben. In Portugal ist die Anschrift eine "morada".
  ja: «住所» heißt wörtlich "Wohnort". Es meint die Anschrift, eine E-Mail-Adresse ist eine "adoresu".
go-down-stairs:
  from: 51da1d
  labels: gehen | hinunter | die | Treppe
  keywords: runter, nach unten, Stufen, Stiege, Treppenhaus, Untergeschoss
  glosses: en/Go = gehen-Sie | tr/inin = steigen-Sie-ab | es/Baje = steigen-Sie-ab | fr/Descendez = steigen-Sie-ab | it/Scenda = steigen-Sie-ab | pt/Desça = steigen-Sie-ab
  en: Wie wir legt das Englische die Bewegung in «go» und die Richtung in ein eigenes Wörtchen, «down». Das steht aber vor der Treppe.
  tr: Man steigt "von" den Treppen ab. Die Endung «-den» nennt auch den Weg, den man nimmt.
  es: Die Richtung steckt schon in «baje», verwandt mit "bajo", niedrig. Eine Rolltreppe ist eine "escalera mecánica".
  de: Die Richtung steckt in «hinunter», und «hin-» zeigt sogar, dass es vom Sprecher weggeht. In den romanischen Zeilen steckt die Richtung im Verb.
  fr: «Descendez» enthält das "hinunter" schon und ist ein Alltagswort. Ein «escalier» ist die ganze Treppe.
  it: «Scenda» ist die höfliche Befehlsform von "scendere" und braucht kein Wort für "hinunter". Der Singular "scala" kann auch eine Leiter sein.
  pt: Das Verb heißt "descer". Sein c bekommt in «desça» eine Cedille, damit es vor a ein s-Laut bleibt.
  ja: Das Verb schreibt sich mit «下», dem Kanji für "unten". Du siehst es auch an Aufzügen und Rolltreppen.
see-tower:
  from: dabc41
  labels: du | sehen | jener | Turm
  keywords: Wahrzeichen, schauen, Gebäude, dort drüben, Kirchturm, sehen
  glosses: Q-you = Q-du | are = bist
  en: «See» bleibt im einfachen Präsens, auch für genau diesen Moment. "Can you see" heißt dasselbe.
  tr: «Şu» lenkt den Blick auf etwas Neues. Sobald ihr beide den Turm entdeckt habt, sagt man "o".
  es: Die Endung «-es» sagt "du". Bei einem Turm in weiter Ferne kann "aquella" statt «esa» stehen.
  de: Der Artikel und «da» zeigen gemeinsam, denn "jenen" sagt kaum jemand. Englisch, Spanisch und Italienisch etwa haben dafür ein eigenes Alltagswort.
  fr: «Cette» kann "dieser" oder "jener" sein, darum ergänzt «là-bas» die Entfernung. Weiblich ist «tour» ein Turm, männlich eine Runde.
  it: «Vedi» mit steigender Stimme genügt für die Frage. Ein Glockenturm hat einen eigenen Namen, "campanile".
  pt: Für das, was gerade zu sehen ist, nimmt man in Brasilien die Verlaufsform. Gesprochen schrumpft sie zu "tá vendo".
  ja: Der Turm ist das Subjekt, und du fragst, ob er sichtbar ist. «あの» steht für Dinge, die von euch beiden weit weg sind.
road-leads:
  from: 4939e7
  labels: wo | hin | diese | Straße | führen
  keywords: Weg, Richtung, Ziel, Route, Pfad, führen
  en: «Where» heißt "wo" und "wohin". Ein "to" am Ende ist darum möglich, aber nicht nötig.
  tr: Eine türkische Straße "kommt irgendwo heraus". «Nereye» heißt "wohin", "nerede" dagegen "wo".
  es: «Lleva» heißt auch "trägt". In «adónde» steckt das "hin" vorn, und man darf es auch getrennt schreiben.
  de: Ein Ziel braucht im Deutschen «-hin» am Fragewort. Englisch, Französisch und Italienisch fragen hier einfach "wo".
  fr: «Où» heißt "wo" und "wohin". Ohne Akzent hieße es "oder".
  it: «Porta» ist hier ein Verb, "führt" oder "trägt", nicht das Nomen "Tür". Auch im Sprichwort führen alle Wege mit diesem Verb nach Rom.
  pt: «Para» steht vor «onde», anders als unser "hin" in "wohin". Eine «estrada» verläuft zwischen Orten, eine "rua" im Ort.
  ja: Du fragst, wo die Straße herauskommt. «道» ist jeder Weg, vom Pfad bis zur Fernstraße.
shortest-way:
  from: f7ed68
  labels: welcher | Weg | sein | der | kurz | am meisten
  keywords: Abkürzung, am schnellsten, Route, direkt, Strecke, kurz
  glosses: en/shortest = kürzeste | ja/一番 = Nr.-1
  en: Die Endung «-est» bildet wie bei uns den Superlativ. «The shortest» kann allein stehen, «way» wird mitgedacht.
  tr: «En» vor einem Adjektiv bildet den Superlativ. Das Fragewort kommt zuletzt, als "welcher davon".
  es: Eine eigene Form für diesen Superlativ fehlt. Der Artikel «el» macht aus «más corto», kürzer, "der kürzeste".
  de: '"Kurz" bekommt die Endung «-este» und dazu einen Umlaut. Türkisch und die romanischen Sprachen lassen das Adjektiv, wie es ist.'
  fr: Der Artikel steht zweimal. Erst das zweite «le» macht aus «plus court», kürzer, "der kürzeste".
  it: «Qual è» schreibt man ohne Apostroph. Der eine Artikel «la» genügt, damit «più» den Superlativ bildet.
  pt: «Mais» dient für Komparativ und Superlativ. «Curto» meint die Länge, ein kleiner Mensch ist "baixo".
  ja: Ein kurzer Weg ist ein "naher". «一番», "Nummer eins", setzt das Adjektiv in den Superlativ.
must-turn-back:
  from: b39302
  labels: wir | müssen | wenden | zurück
  keywords: umdrehen, wenden, zurückfahren, zurückgehen, falscher Weg
  glosses: 'that = zu | one = man | return = zurückkehren | the = die | fr/doit = muss | de/umkehren = umkehren : um + kehren'
  en: «Turn back» heißt denselben Weg zurückgehen. «Have to» klingt in diesem Sinn wie "häfta".
  tr: Das Türkische sagt "unser Zurückkehren ist nötig". Das "wir" erscheint darum als Possessivendung «-miz».
  es: «Que» macht aus "haben" "müssen". «Regresar» ist in Lateinamerika beliebt, in Spanien sagt man eher "volver".
  de: Die Richtung steht als «um-» vorn am Verb. Englisch und Italienisch setzen ein eigenes Wort für "zurück" dahinter.
  fr: Man macht eine halbe Drehung und schaut dann dorthin, woher man kam. So heißt auch das Wenden mit dem Auto.
  it: «Tornare» heißt zurückkehren, und «indietro» verstärkt das noch. Um die Ecke biegen ist "girare".
  pt: «Voltar» allein deckt zurückgehen und zurückkommen ab. «Tem que» ist das alltägliche "muss".
  ja: Der Satz bricht nach "wenn wir nicht umkehren" ab. Den Rest, "geht es nicht", ergänzt das Gegenüber.
meet-at-entrance:
  from: e0db99
  labels: wir | sich treffen | an | der | Eingang
  keywords: Treffpunkt, Tür, Tor, verabreden, Verabredung, Einlass
  glosses: "one = man | de/am = am : an + dem | it/all' = an-dem : an + dem | pt/na = in-dem : in + dem | pt/encontrar = treffen"
  en: Das «'s» in «let's» steht für "us". «Meet» braucht kein weiteres "uns", anders als "sich treffen".
  tr: «Bul-» heißt "finden", und «-uş-» ergänzt "einander". Die Endung «-alım» bedeutet "lass uns".
  es: Eine schlichte Aussage, "wir sehen uns", macht die Verabredung. Eine «entrada» ist auch eine Eintrittskarte.
  de: Das Verb vor «wir» macht den Vorschlag, allein durch die Stellung. Das Verb für "sich treffen" braucht im Englischen und Japanischen kein solches «uns».
  fr: Freunde, die sich verabreden, "finden sich wieder". "Se rencontrer" passt eher zur ersten oder zufälligen Begegnung.
  it: «Vediamo-» heißt "sehen wir", und «-ci» ergänzt "uns". Als Aussage lautet es "ci vediamo".
  pt: Mit «vamos», "wir gehen", sagt man in Brasilien "lass uns". Ohne «nos» hieße «encontrar» etwas finden.
  ja: Das lange o am Ende von «会おう» bedeutet "lass uns". «で» nennt den Ort, an dem etwas geschieht.
cannot-park:
  from: f216b6
  labels: Sie | können | nicht | parken | hier
  keywords: Parkverbot, Halteverbot, Auto, verboten, Parkplatz, parkieren
  en: «Can't» heißt hier, dass es verboten ist, nicht, dass dir die Fähigkeit fehlt. Es steht also für "nicht dürfen".
  tr: Vor der Verneinung steht für "können" hier nur der Vokal «-e-». Man parkt "hierhin", daher «buraya».
  es: «Estacionar» ist das lateinamerikanische Verb, in Spanien sagt man "aparcar". Schilder zeigen oft ein durchgestrichenes E.
  de: Mit «dürfen» hat das Deutsche ein eigenes Verb für die Erlaubnis. Alle anderen Zeilen sagen "können".
  fr: Im Französischen parkt man "sich", daher das zweite «vous». «Garer» ist mit "Garage" verwandt.
  it: '"Non si può" (man darf nicht) sagt es unpersönlich. Auf dem Schild steht "divieto di sosta".'
  pt: «Não pode» allein ist das alltägliche "das darf man nicht". Auf Schildern steht "proibido estacionar".
  ja: «は» hebt diese Stelle heraus und deutet an, dass es anderswo geht. «駐車» klingt genau wie das Wort für Spritze.
two-kilometers:
  from: b0f1b2
  labels: es | sein | zwei | Kilometer | entfernt
  keywords: Entfernung, weit, km, Strecke, Distanz, Meilen
  glosses: at = bei
  en: «Away» macht wie "entfernt" aus einem Maß eine Entfernung. In den USA rechnet man in Meilen, das sind hier etwa eineinviertel.
  tr: «Uzakta» heißt "in der Ferne", und das Maß davor sagt, wie weit. Die Einheit bleibt im Singular.
  es: Das kleine «a» vor der Zahl leistet dasselbe wie "entfernt" und darf nicht fehlen.
  de: «Entfernt» folgt dem Maß, wie das englische "away". Die romanischen Zeilen setzen stattdessen eine Präposition vor das Maß.
  fr: 'Ein Ort liegt "bei" seiner Entfernung. Mit der Zeit geht es genauso: "c''est à dix minutes".'
  it: Den k-Laut schreibt man in «chilometri» mit ch, die Abkürzung ist trotzdem "km".
  pt: Dieses «a» nennt die Entfernung und ist nicht der Artikel. In Portugal schreibt man "quilómetros", mit anderem Akzent.
  ja: «-キロ» ist kurz für Kilometer und für Kilogramm. «先» sagt, dass es so weit voraus liegt.
ask-someone:
  from: e64aec
  labels: wir | fragen | zu | jemand
  keywords: Hilfe, verirrt, nach dem Weg fragen, Passant, Einheimische, erkundigen
  en: Die Person folgt direkt auf «ask». "Ask for someone" hieße, dass du nach jemandem verlangst.
  tr: Anders als bei uns steht der Gefragte im Dativ, darum bekommt «biri-» «-ne». Das Wort für "jemand" kommt von "bir", eins.
  es: «-le» kündigt die Person an, bevor «a alguien» sie nennt. Um etwas bitten ist ein anderes Verb, "pedir".
  de: «Jemanden» steht im Akkusativ. Türkisch, Französisch und Italienisch richten die Frage dagegen "an" jemanden, wie im Dativ.
  fr: Die Wir-Form «demandons» ohne Pronomen bedeutet "lass uns fragen". Wen man fragt, steht nach «à».
  it: «Chiediamo» heißt "wir fragen" und "lass uns fragen". Wen du fragst, steht nach «a».
  pt: Gesprochen fragt man in Brasilien «para» jemanden, oft als "pra". In förmlichen Texten und in Portugal steht "a".
  ja: «聞いて» heißt "hören" und "fragen". «-か» an «誰-», wer, ergibt "jemand".
until-light:
  from: ae350e
  labels: weitergehen | bis | die | Ampel
  keywords: Verkehrsampel, Kreuzung, geradeaus, weiterfahren, Lichtsignal
  glosses: 'to-the = zu-der | de/zur = zur : zu + der | en/Continue = gehen-Sie-weiter | tr/edin = tun-Sie | es/Siga = gehen-Sie-weiter | fr/Continuez = gehen-Sie-weiter | it/Continui = gehen-Sie-weiter | pt/Continue = gehen-Sie-weiter | en/the = das'
  en: In amerikanischen Wegbeschreibungen meint «the light» die Ampel. In Großbritannien sagt man "the lights".
  tr: «Kadar» folgt dem Zielpunkt und verlangt an ihm die Endung «-a», wie "bis zu". Die Ampel heißt einfach "die Lichter".
  es: «Hasta» nennt wie "bis" einen Endpunkt in Raum und Zeit. «Siga» heißt "weitergehen" und "folgen".
  de: «Weiter» ergänzt das Verb "gehen", wo etwa Englisch und Französisch hier "fortsetzen" sagen. «Bis» braucht vor dem Artikel noch ein "zu", hier in «zur».
  fr: Eine Ampel ist ein «feu», ein Feuer. Oft heißt sie "le feu rouge", egal welche Farbe sie zeigt.
  it: «Fino» braucht "a", wie "bis zu", und das verschmilzt mit dem Artikel zu «al». Betone «semaforo» auf der zweiten Silbe.
  pt: «Semáforo» versteht man überall, in Rio sagt man aber "sinal" und in São Paulo "farol".
  ja: «まで» folgt dem Punkt, an dem du anhältst. Springt diese «信号» auf Grün, nennt man das im Japanischen "ao", blau.
take-you-there:
  from: 1ffd9e
  labels: ich | bringen | Sie | dorthin
  keywords: begleiten, führen, Weg zeigen, hinbringen, mitnehmen, hinfahren
  glosses: accompany = begleite
  en: «I'll» macht ein spontanes Angebot. «Take» führt von hier weg, "bring" würde hierher führen.
  tr: Die Endung «-eyim», lass mich, macht daraus ein Angebot. «Götür-» heißt hinbringen, sein Partner "getir" herbringen.
  es: «Yo» wird ausgesprochen, weil du dich anbietest. «Lo» ist das höfliche "Sie" für einen Mann, bei einer Frau heißt es "la".
  de: «Bringe» gilt für beide Richtungen, erst «hin» legt sie fest. Englisch und Türkisch haben dafür zwei verschiedene Verben.
  fr: «Vous» und «y» reihen sich beide vor dem Verb. «Emmène» gilt für Menschen, für Dinge steht "emporter".
  it: «Io» am Schluss bedeutet "das übernehme ich". «La» ist das höfliche "Sie" für Männer und Frauen.
  pt: «Você» dient unverändert auch als Objekt. Das Präsens «levo» genügt für ein Angebot.
  ja: «ご-» vor und «-します» hinter dem Wort für "Führung" ergeben eine bescheidene Verbform. Diese Form zeigt, dass man es für das Gegenüber tut.
where-bus-stop:
  from: 6fa705
  labels: wo | sein | die | Bus | Haltestelle
  keywords: Bus, Haltestelle, Nahverkehr, Busbahnhof, Linie, Station
  glosses: en/is = ist | es/está = ist | fr/est = ist | it/è = ist | ja/です = ist
  en: «Bus» steht direkt vor «stop», wie in unserem Wort, nur getrennt geschrieben. Ein Busbahnhof ist eine "bus station".
  tr: Die Endung «-ı» bindet die Haltestelle an «otobüs» und macht das k von "durak" zu ğ.
  es: Erst kommt die Haltestelle, dann nennt «de» ihre Art. Der Bus heißt in Mexiko "camión", in Argentinien "colectivo".
  de: Ein Wort enthält «Bus-», «-halte-» und «-stelle». Die romanischen Zeilen haben mehrere Wörter und nennen den Bus zuletzt.
  fr: «Arrêt» kommt von "arrêter", anhalten. Ein Bus hält an einem «arrêt», die Metro an einer "station".
  it: Das Italienische sagt "die Haltestelle des Busses", mit einem zweiten Artikel in «dell'». «Fermata» kommt von "fermare", anhalten.
  pt: In weiten Teilen Brasiliens ist die Haltestelle ein «ponto», ein Punkt. In Portugal fragst du nach der "paragem de autocarro".
  ja: «バス停» verbindet das englische "bus" mit dem ersten Zeichen von "teiryūjo", Haltestelle.
turn-when-see:
  from: 13c229
  labels: abbiegen | wenn | du | sehen | die | Bank
  keywords: abbiegen, Ecke, Orientierungspunkt, Wegbeschreibung, Route, sobald
  glosses: en/Turn = bieg-ab | tr/dön = bieg-ab | es/Gira = bieg-ab | fr/Tourne = bieg-ab | it/Gira = bieg-ab | pt/Vira = bieg-ab | ja/曲がって = bieg-ab
  en: Das Sehen steht noch bevor, doch nach «when» kommt das Präsens «see», nicht "will see".
  tr: '"Wenn" ist die Endung «-ünce», die keine Person zeigt. Ihr Teilsatz kommt zuerst, die Aufforderung zuletzt.'
  es: Du hast die Bank noch nicht gesehen, darum folgt auf «cuando» der Subjuntivo «veas» statt "ves".
  de: «Wenn» schickt «siehst» ans Ende, hinter die Bank. Im Englischen und in den romanischen Sprachen bleibt das Verb hier vor der Bank.
  fr: Das Sehen steht noch bevor, darum folgt auf «quand» das Futur «verras». Gesprochen hörst du auch "quand tu vois".
  it: Nach «quando» genügt wie bei uns das Präsens «vedi» für die Zukunft. Seine Endung sagt "du".
  pt: «Quando» verlangt den Konjunktiv Futur. «Vir» ist hier eine Form von "ver", sehen, auch wenn es wie das Verb "kommen" aussieht.
  ja: '«-たら», sobald, beendet den ersten Teilsatz, dann folgt die Aufforderung. Die Bank ist das Subjekt: Sie kommt in Sicht.'
road-goes-north:
  from: 92e55a
  labels: nehmen | der (Weg) | Weg | der (welcher) | führen | Norden
  keywords: Straße, Route, nördlich, Himmelsrichtung, Kompass, Autobahn
  glosses: 'en/Take = nimm | tr/gir = tritt-ein | es/Toma = nimm | fr/Prends = nimm | it/Prendi = nimm | pt/Pega = nimm | ja/行って = geh | tr/giden = gehend : gehen + der'
  en: «That» ist das Subjekt von «goes» und darf darum nicht fehlen. «North» braucht kein Wort für "nach".
  tr: Die Endung «-en» ersetzt das Relativpronomen. Die ganze Beschreibung steht vor dem Nomen, wie in "der nach Norden führende Weg".
  es: «Que» bindet eine Beschreibung an Dinge wie an Menschen. Es zeigt weder Geschlecht noch Zahl und darf hier nicht fehlen.
  de: «Der» richtet sich nach «Weg» und schickt «führt» ans Ende. Die Relativwörter der anderen Zeilen zeigen kein Geschlecht.
  fr: «Qui» steht auch für Dinge, wenn sie Subjekt des nächsten Verbs sind. Für ein Objekt stünde "que".
  it: «Che» deckt "der", "die" und "das" ab. Es zeigt weder Geschlecht noch Zahl und darf hier nicht fehlen.
  pt: «Que» bindet die Beschreibung an die Straße und darf nicht fehlen. «Pro» ist die gesprochene Form von "para o".
  ja: Ein Relativpronomen gibt es nicht. Der Teilsatz «北へ向かう», "führt nach Norden", steht einfach vor seinem Nomen.
