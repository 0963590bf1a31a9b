embarrassed:
  from: ffda3a
  labels: ich | sein | verlegen
  keywords: schämen, Scham, verlegen, unangenehm, blamiert, embarazada
  en: «Embarrassed» heißt "verlegen". Es sieht aus wie das spanische "embarazada", doch das bedeutet "schwanger".
  tr: Ein Verb in der Vergangenheit sagt, dass dich das Gefühl überkommen hat. Es lautet für Frauen und Männer gleich.
  es: 'Wörtlich: "Es gibt mir Scham", «vergüenza». Eine Frau kann auch "estoy avergonzada" sagen, aber nicht "embarazada", denn das heißt "schwanger".'
  de: Unser «peinlich» erinnert an das englische "painful", das aber meist "schmerzhaft" heißt. Subjekt ist die Situation, die Person steht als «mir» im Dativ.
  fr: «Gênée» ist das Alltagswort und steckt in unserem "sich genieren". Ein Mann schreibt "gêné", was gleich klingt.
  it: «Imbarazzata» heißt wirklich "verlegen", anders als das spanische "embarazada", schwanger. Ein Mann sagt "imbarazzato".
  pt: Du bist «com vergonha», "mit Scham", egal ob Frau oder Mann. "Embaraçado" heißt in Brasilien oft "verheddert".
  ja: Ein Adjektiv deckt "verlegen" und "peinlich" ab. Wer spricht, wird mitgedacht.
this-is-poison:
  from: 3a1d6c
  labels: nicht | anfassen | es (angefasst) | es (Gift) | sein | Gift
  keywords: giftig, Gefahr, Warnung, berühren, Vorsicht, anfassen
  glosses: do-not = tu-nicht | tr/Dokunma = berühre-nicht | es/toques = berühre | fr/touche = berühre | pt/toca = berühre | ja/触らないで = berühre-nicht
  en: Auch ein Befehl wird mit "do" verneint. Gift heißt «poison», das englische "gift" ist ein Geschenk.
  tr: Der bloße Stamm «dokun-» ist der Befehl "fass an", und «-ma» macht daraus ein Verbot.
  es: «Veneno» ist jedes Gift, auch das von Tieren. Nach «no» wird die Befehlsform "toca" zu «toques».
  de: «Gift» sieht aus wie das englische "gift", Geschenk. Die alte Bedeutung "Gabe" lebt bei uns noch in "Mitgift" weiter.
  fr: Das s von «poison» ist stimmhaft wie in "Rose". Sprichst du es scharf, wird daraus "poisson", Fisch.
  it: Einem Freund verbietest du etwas mit «non» und dem Infinitiv. Das Objekt «-lo» hängt sich hinten an.
  pt: Man fasst "in" etwas, darum verschmelzen "em" und "isso" zu «nisso». Sorgfältig geschrieben heißt es "não toque".
  ja: Die Endung «-ないで» bittet, etwas zu lassen, und «よ» gibt der Warnung Nachdruck. Keines der beiden "das" wird gesagt.
water-is-hot:
  from: 512ce6
  labels: das | Wasser | sein | heiß
  keywords: warm, kalt, Wasserhahn, Dusche, Temperatur, Warmwasser
  en: Das Gegenteil von «hot» ist "cold". Das sieht wie unser "kalt" dem italienischen "caldo", heiß, gefährlich ähnlich.
  tr: Allein die Reihenfolge macht daraus einen Satz. Die umgekehrte Folge "sıcak su" bedeutet "heißes Wasser".
  es: «Agua» ist weiblich, bekommt aber «el», weil es mit betontem a beginnt. Das spanische "caldo" ist eine Brühe.
  de: Das Deutsche trennt «heiß» von "warm", aus dem Hahn kommt meist "warmes Wasser". Französisch und Italienisch nehmen ein Wort für beides.
  fr: «Chaude» heißt "warm" und "heiß". Aus dem Hahn mit C kommt warmes Wasser, aus dem mit F kaltes.
  it: «Calda» klingt wie das deutsche "kalt" und das englische "cold", heißt aber "heiß". Kaltes Wasser ist "acqua fredda".
  pt: «Está» sagt, wie das Wasser gerade ist. "É quente" beschriebe Wasser, das immer heiß ist, etwa in einer Thermalquelle.
  ja: Erhitztes Wasser hat ein eigenes Nomen, «お湯». Beim üblichen Wort "mizu" denkt man an kaltes.
pull-door:
  from: a08947
  labels: ziehen | die | Tür
  keywords: drücken, öffnen, Eingang, Griff, Schild, aufziehen
  glosses: en/Pull = ziehen-Sie | tr/çekin = ziehen-Sie | es/Jale = ziehen-Sie | fr/Tirez = ziehen-Sie | it/Tiri = ziehen-Sie | pt/Puxe = ziehen-Sie
  en: Das Gegenteil von «pull» ist "push", drücken. Das klingt wie das portugiesische "puxe", das aber "ziehen" heißt.
  tr: Die Objektendung «-yı» zeigt auf eine bestimmte Tür. Auf Schildern steht das förmlichere "çekiniz".
  es: «Jale» steht in Mexiko und Peru an den Türen. In Spanien sagt man "tirar", was auch "werfen" heißt.
  de: Im Deutschen zieht man «an» der Tür. In allen anderen Zeilen ist die Tür direktes Objekt.
  fr: «Tirez» nimmt die Tür direkt, ohne "an". Dasselbe Verb heißt auch "schießen".
  it: «Tiri» ist die höfliche Befehlsform. Zu Freunden sagst du "tira", auf dem Schild steht "tirare".
  pt: «Puxe» klingt wie das englische "push" und unser "pushen", heißt aber "ziehen". Wo man drücken muss, steht "empurre".
  ja: «ドア», vom englischen "door", ist eine Tür mit Angeln. Am Griff steht oft nur das Zeichen «引».
live-in-condo:
  from: 5d0990
  labels: ich | wohnen | in | eine | Eigentumswohnung
  keywords: Wohnung, Apartment, Zuhause, Wohnanlage, Immobilie, wohnen
  glosses: 'live-ing-I = wohne-ich | pt/num = in-einer : in + einer'
  en: «Condo» ist kurz für "condominium", eine Eigentumswohnung. In Großbritannien heißt die Wohnung "flat".
  tr: Das Verb für wohnen heißt auch "sitzen". «Daire-» ist jede Wohnung, gekauft oder gemietet, und auch ein Kreis.
  es: «Departamento» sieht aus wie das englische "department", Abteilung, ist in weiten Teilen Lateinamerikas aber eine Wohnung. In Spanien sagt man "piso".
  de: Ein Wort verbindet «Eigentum-» und «-wohnung», mit einem s als Fuge. Türkisch, Spanisch, Französisch und Portugiesisch lassen hier offen, wem die Wohnung gehört.
  fr: In Frankreich ist ein «appartement» jede Wohnung, egal wem sie gehört. Bei Bedarf ergänzt man "en copropriété". In Québec sagt man "condo".
  it: «Condominio» ist das ganze gemeinsame Gebäude. Dein eigener Teil davon ist ein "appartamento".
  pt: «Num» verschmilzt "em" und "um". Wer in Brasilien in einem "condomínio" wohnt, meint oft eine bewachte Wohnanlage.
  ja: «マンション» kommt vom englischen "mansion", Villa, ist aber eine gewöhnliche Eigentumswohnung oder ein Wohnblock aus Beton.
chocolate-cake:
  from: b02c31
  labels: ich | kaufen | ein | Schokolade | Kuchen
  keywords: Torte, Schokoladenkuchen, Bäckerei, Konditorei, Geburtstag, Gebäck
  glosses: en:bought = kaufte | ja:bought = kaufte | have = habe | with-the = mit-der
  en: Das Nomen «chocolate» steht einfach vor «cake», wie in unserem "Schokoladenkuchen", nur getrennt geschrieben.
  tr: «Pasta» sieht aus wie die Pasta im Deutschen und Englischen, ist aber eine Torte. Nudeln heißen "makarna".
  es: «Pastel» sieht aus wie das deutsche "Pastell" und das englische "pastel", ist hier aber ein Kuchen. In weiten Teilen Südamerikas sagt man "torta", in Spanien "tarta".
  de: Das Deutsche kürzt die Schokolade im zusammengesetzten Wort zu «Schoko-», genau wie das Japanische. Die romanischen Sprachen nennen erst den Kuchen.
  fr: «Au» leitet die Geschmacksrichtung ein. Das Wort "cake" gibt es auch, aber für einen Kastenkuchen, der auch herzhaft sein kann.
  it: «Torta» ist nicht nur die Torte, sondern jeder Kuchen. Bestellst du eine in Mexiko, bekommst du ein belegtes Brötchen.
  pt: Ein Kuchen ist ein «bolo». Ein "pastel" ist in Brasilien eine frittierte Teigtasche, meist mit Fleisch oder Käse.
  ja: Beide Hälften stammen aus dem Englischen. Im Alltag kürzt man "chokorēto" zu «チョコ», wie wir zu "Schoko".
bookstore-closed:
  from: d64704
  labels: die | Buchhandlung | sein | geschlossen
  keywords: Buchladen, Bücher, Bibliothek, Bücherei, Öffnungszeiten, zu
  en: Ein «bookstore» verkauft Bücher, eine "library" verleiht sie. Die französische "librairie" dagegen verkauft sie.
  tr: Das Suffix «-çı» nennt ein Gewerbe. «Kitapçı» ist darum der Buchhändler und auch sein Laden.
  es: «Librería» sieht aus wie das englische "library", Bibliothek, doch hier zahlst du. Ausgeliehen wird in der "biblioteca".
  de: In «-handlung» steckt hier der Handel. Unsere "Bücherei" verleiht, die ähnlich gebauten romanischen Wörter meinen den Laden.
  fr: «Librairie» verwechselt man leicht mit dem englischen "library". Die Bibliothek heißt aber "bibliothèque".
  it: «Libreria» sieht aus wie das englische "library", Bibliothek, ist aber eine Buchhandlung oder ein Bücherregal. Ausleihen kannst du in der "biblioteca".
  pt: «Livraria» sieht aus wie das englische "library", Bibliothek, verkauft aber ihre Bücher. Zum Ausleihen gehst du in die "biblioteca".
  ja: «-屋» hinter der Ware nennt den Laden. «閉まっています» heißt, dass er geschlossen ist, nicht, dass er gerade schließt.
party-success:
  from: 049e24
  labels: die | Party | war | ein | Erfolg
  keywords: Feier, Fest, Fete, gelungen, erfolgreich, gut gelaufen
  glosses: tr/geçti = verlief
  en: Mit «a» ist «success» eine einzelne Sache, die gelungen ist. Das ähnliche spanische "suceso" ist nur ein Ereignis.
  tr: Im Türkischen "verläuft" ein Ereignis gut oder schlecht. «-lı» macht aus dem Nomen «başarı-», Erfolg, "erfolgreich".
  es: «Éxito» sieht aus wie das englische "exit", Ausgang, und wie unser "Exitus", heißt aber "Erfolg". Der Ausgang ist die "salida".
  de: Im Deutschen ist eine «Party» eine Feier. Im Englischen und Türkischen meint dasselbe Wort auch die Partei.
  fr: Eine Feier ist eine «fête», daher unsere Fete. "Un parti" ist eine Partei, "une partie" ein Teil oder eine Partie.
  it: «Successo» ist auch das Partizip "passiert", wie in "che è successo?". Hier zeigt «un», dass es das Nomen ist.
  pt: «Sucesso» heißt wirklich "Erfolg", anders als das spanische "suceso". «Foi» kann "war" oder "ging" bedeuten.
  ja: '«だった» ist die einfache Vergangenheit von "da". Für einen echten Triumph setzt du "dai", groß, davor: "daiseikō".'
got-letter:
  from: 2b9ecc
  labels: ich | bekommen | ein | Brief
  keywords: erhalten, Post, Umschlag, Schreiben, Briefkasten, kriegen
  glosses: have = habe
  en: «Got» heißt vor einem Nomen "bekam", vor einem Adjektiv aber "wurde", wie in "I got tired". "Become" heißt "werden", nicht "bekommen".
  tr: Das eine Verb «al-» deckt "nehmen", "kaufen" und "bekommen" ab. Was gemeint ist, verrät der Brief.
  es: «Carta» ist ein Brief, eine Speisekarte oder eine Spielkarte. Gruß- und Bankkarten heißen "tarjeta".
  de: 'Gleich zwei Fallen: «Bekommen» sieht aus wie das englische "become", werden, und «Brief» wie das englische "brief", kurz.'
  fr: Das Häkchen unter dem c von «reçu» erhält den scharfen s-Laut. Als Nomen ist dasselbe Wort eine Quittung.
  it: Ein Brief ist eine «lettera». Das spanische Wort dafür, "carta", heißt im Italienischen "Papier".
  pt: «Carta» ist hier ein Brief, sonst auch eine Spielkarte. Ein Buchstabe heißt "letra".
  ja: «手紙» schreibt sich "Hand" plus "Papier". Im Chinesischen bedeutet dasselbe Paar Toilettenpapier.
relatives-coming:
  from: 4dcc19
  labels: meine | Verwandte | kommen
  keywords: Familie, Verwandtschaft, Besuch, Angehörige, Gäste, Eltern
  glosses: my = meine | the = die
  en: «Relatives» umfasst Tanten, Onkel und Cousins. "Parents" sind im Englischen nur die Eltern.
  tr: Der Plural «-lar-» steht vor «-ım», mein. Steht das Subjekt "Verwandte" schon im Plural, darf das Verb im Singular bleiben.
  es: «Parientes» sieht aus wie das englische "parents", Eltern, heißt aber "Verwandte". Eltern sind "padres". Wer eine Ankunft meldet, beginnt oft mit dem Verb.
  de: «Verwandten» ist ein Adjektiv, das als Nomen dient und seine Endungen behält. Das Wort der spanischen, italienischen und portugiesischen Zeile ähnelt dem englischen "parents", Eltern.
  fr: '"Parents" kann Verwandte heißen, doch bei "mes parents" denkt jeder an die Eltern. Darum sagt man «famille».'
  it: «Parenti» sieht aus wie das englische "parents", Eltern, heißt aber "Verwandte". Mutter und Vater sind "genitori".
  pt: «Parentes» sieht aus wie das englische "parents", Eltern, meint aber die Verwandtschaft. Eltern sind "pais", der Plural von "Vater".
  ja: «親戚» kann ein Verwandter sein oder zwanzig. «んだ» bietet die Neuigkeit als Erklärung an, etwa dafür, dass du keine Zeit hast.
tastes-weird:
  from: 4214c4
  labels: diese | Milch | schmecken | komisch
  keywords: seltsam, sauer, verdorben, schlecht, Geschmack, merkwürdig
  glosses: a = einen | fr/goût = Geschmack | it/sapore = Geschmack | pt/gosto = Geschmack | ja/味 = Geschmack
  en: Die Milch ist das Subjekt von «tastes», und darauf folgt ein Adjektiv. Darum bekommt «weird» kein "-ly".
  tr: Der Satz hat kein Verb. «-ün» kennzeichnet die Milch als Besitzerin, und «tadı» ist der Geschmack, den sie hat.
  es: «Sabe» heißt "weiß" und "schmeckt". «Raro» bedeutet öfter "seltsam" als "rar".
  de: Unser «komisch» sieht aus wie das englische "comic", lustig. Im Alltag meinen wir damit aber meist "seltsam".
  fr: In Frankreich "hat" das Essen einen Geschmack, das Verb "goûter" heißt dort "probieren". «Bizarre» ist viel milder als unser "bizarr".
  it: «Latte» meint im Deutschen und Englischen einen Milchkaffee, hier aber nur Milch. Wer in Italien eine bestellt, bekommt keinen Kaffee.
  pt: «Esquisito» sieht aus wie das deutsche "exquisit" und das englische "exquisite", heißt aber "seltsam". Essen lobst du mit "delicioso".
  ja: Bei einem Geschmack steht «する», eigentlich "tun", ebenso bei Gerüchen und Geräuschen. Gesprochen ersetzt eine Pause das "wa" nach der Milch.
any-outlet:
  from: 78e215
  labels: geben (es gibt) | es | eine | Steckdose | hier
  keywords: Stecker, aufladen, Strom, Ladegerät, Akku, Stromanschluss
  glosses: an = eine | a = eine | fr/Y = da | it/C' = da
  en: «There» heißt hier nicht "dort", sondern entspricht dem "es" in "es gibt". Ein «outlet» ist hier kein Fabrikverkauf, britisch heißt es "socket".
  tr: «Priz» sieht aus wie das englische "prize", Preis, oder unsere "Prise", ist aber die Steckdose, vom französischen "prise". Der Stecker heißt "fiş".
  es: «Enchufe» kann die Steckdose oder der Stecker sein. In Spanien ist es auch "Vitamin B", also nützliche Beziehungen.
  de: Das Deutsche fragt mit «gibt es». Das Englische nimmt dafür das Verb "sein", Französisch und Portugiesisch nehmen "haben".
  fr: Das ist "il y a" als Frage, mit einem t, das die Vokale trennt. «Prise» heißt wörtlich "das Nehmen".
  it: «Presa» kommt von "prendere", nehmen. Der Stecker ist eine "spina", was auch "Dorn" heißt.
  pt: In Brasilien steht «tem», hat, ohne Subjekt für "es gibt". In Portugal sagt man lieber "há".
  ja: «コンセント» klingt wie das englische "consent", Zustimmung, ist aber eine Steckdose. Zustimmung heißt "dōi".
forgot-swimsuit:
  from: 5ec4de
  labels: ich | vergessen | mein | Badeanzug
  keywords: Badehose, Bikini, Badesachen, Strand, Schwimmbad, schwimmen
  glosses: have = habe
  en: Das Englische sagt hier «my», auch wenn der Besitzer klar ist. Der «swimsuit» eines Mannes heißt auch "trunks".
  tr: «Mayo-» sieht aus wie die Mayo im Deutschen und Englischen, ist aber ein Badeanzug, vom französischen "maillot". Die Soße heißt "mayonez".
  es: «Traje de baño» versteht man überall, in Spanien sagt man "bañador". "Mayo" ist im Spanischen der Monat Mai.
  de: «Badeanzug» besteht aus denselben Teilen wie das spanische "traje de baño", nur umgekehrt. Das spanische Wort gilt aber auch für die Badehose.
  fr: «Maillot» ist auch ein Sporttrikot. Fern vom Schwimmbad ergänzt du zur Sicherheit "de bain".
  it: «Costume» sieht aus wie das deutsche "Kostüm" und das englische "costume", ist am Strand aber der Badeanzug. Der Artikel genügt, er gehört ja dir.
  pt: «Maiô» ist ein Einteiler, betont auf der letzten Silbe. Betonst du die erste, wird daraus "maio", Mai.
  ja: «水着» ist "Wasser" plus "Kleidung", für alle. Wie "vergessen" heißt «忘れた» sich nicht erinnern und auch liegen lassen.
no-change:
  from: ef78e6
  labels: ich | nicht | haben | Kleingeld
  keywords: Münzen, Bargeld, Wechselgeld, bezahlen, passend, wechseln
  glosses: it/ho = ich-habe
  en: «Change» im Sinn von Kleingeld hat keinen Plural. Nach einer Verneinung steht meist «any» statt "some".
  tr: Kleingeld ist "kaputtes Geld". Statt ein Verb für "haben" zu nehmen, sagt das Türkische, dass dein Kleingeld nicht existiert.
  es: «Cambio» ist auch der Wechselkurs. Eine "moneda" ist eine Münze oder Währung, Geld heißt "dinero".
  de: Das Deutsche trennt «Kleingeld» und "Wechselgeld". Das Wort der englischen, spanischen und französischen Zeile kann beides heißen.
  fr: «Monnaie» sieht aus wie das englische "money", Geld, meint hier aber Kleingeld. Geld allgemein heißt "argent", Silber.
  it: «Spiccioli» ist ein Plural, wie "Münzen". Was du nach dem Bezahlen zurückbekommst, ist der "resto".
  pt: «Trocado», "gewechselt", sind Münzen und kleine Scheine. Das Wechselgeld, das dir zusteht, heißt "troco".
  ja: Die Münzen sind das Subjekt, und es gibt sie nicht. Das Wechselgeld beim Einkauf hat einen anderen Namen, "otsuri".
folder-on-table:
  from: 57d60d
  labels: die (Mappe) | Mappe | sein | auf | der (Tisch) | Tisch
  keywords: Ordner, Hefter, Schreibtisch, Unterlagen, Dokumente, Akte
  glosses: 'it/sul = auf-dem : auf + dem | pt/na = auf-dem : auf + dem'
  en: Der «folder» ist nach seiner Falte benannt. Ein "carpet" ist ein Teppich, anders als die spanische "carpeta".
  tr: '"Auf" ist hier ein Nomen: Die Mappe ist an der Oberseite des Tisches. «Dosya» kommt vom französischen "dossier".'
  es: «Carpeta» sieht aus wie das englische "carpet", Teppich, ist aber eine Mappe. Ein Teppich ist eine "alfombra".
  de: Unsere «Mappe» sieht aus wie das englische "map", das aber "Landkarte" heißt. Im Deutschen «liegt» sie, wo Englisch und die romanischen Zeilen "ist" sagen.
  fr: «Dossier» ist jede gewöhnliche Akte, ohne Beiklang von Geheimdienst. Eine leere Pappmappe ist eine "chemise", ein Hemd.
  it: «Sul» verschmilzt "su" und "il". «Cartella» ist auch ein Schulranzen, "cartello" dagegen ein Schild.
  pt: «Pasta» sieht aus wie die Pasta im Deutschen und Englischen, ist hier aber eine Mappe oder Aktentasche. Nudeln heißen "massa" oder "macarrão".
  ja: «ファイル», vom englischen "file", ist die Mappe selbst. "Auf" ist das Nomen «上», Oberseite, und folgt dem Tisch.
cell-phone-ringing:
  from: 92463f
  labels: dein | Handy | klingeln
  keywords: Telefon, Smartphone, Anruf, Mobiltelefon, läuten, rangehen
  glosses: the = das
  en: «Cell» meint die Funkzellen des Netzes, britisch sagt man "mobile". "Handy" heißt im Englischen "praktisch" und meint kein Telefon.
  tr: «Çalıyor» heißt auch "spielt" Musik und "stiehlt". Vollständig heißt das Handy "cep telefonu", Taschentelefon.
  es: In Spanien heißt das «celular» "móvil". Mit einer Tilde wird aus «sonando» "soñando", träumend.
  de: «Handy» sieht englisch aus, ist in dieser Bedeutung aber kein englisches Wort. Das englische "handy" heißt "praktisch".
  fr: «Portable» ist hier ein Nomen. Es kann auch ein Laptop sein, aber das Klingeln klärt die Sache.
  it: Das Handy klingelt "dir", darum ersetzt «ti» das "dein". Ein absichtlich kurzes Anklingeln heißt "squillo".
  pt: «Tocando» heißt auch "berührend" und Musik "spielend". In Portugal heißt das Handy "telemóvel".
  ja: «携帯», "Mitführen", ist kurz für "keitai denwa". Weggefallen ist ausgerechnet der Teil, der "Telefon" heißt.
grew-up-farm:
  from: 398081
  labels: ich | aufwachsen | auf | ein | Bauernhof
  keywords: Bauernhof, Kindheit, Land, Farm, Dorf, groß geworden
  glosses: up = auf | have = habe
  en: «Grew up» entspricht Wort für Wort "wuchs auf". Und wie bei uns lebt man «on», auf, einem Bauernhof.
  tr: «Çiftlik-» kommt von "çift", Paar, etwa von Pflugochsen. Nach k verhärtet sich die Endung "-de" zu «-te».
  es: Ein Verb deckt "wachsen" und "aufwachsen" ab. «Granja» geht auf das lateinische Wort für Korn zurück.
  de: Im Deutschen wächst man wie im Englischen «auf» einem Hof auf, in den romanischen Zeilen "in" einem Hof. Das Perfekt steht mit «bin».
  fr: «Grandi» kommt von "grand", groß, und bildet die Vergangenheit mit "haben". «Ferme» ist auch das Adjektiv "fest", die Firma heißt "firme".
  it: «Fattoria» sieht aus wie das englische "factory", Fabrik, ist aber ein Bauernhof. Die Fabrik heißt "fabbrica". Eine Frau sagt "cresciuta".
  pt: In Brasilien ist «fazenda» ein großer Hof und auch die Staatskasse. In Portugal heißt der Hof "quinta".
  ja: «で» nennt den Ort, an dem etwas geschieht, wie hier das Aufwachsen. Fürs bloße Dasein steht "ni".
intend-to-return:
  from: d7792d
  labels: ich | vorhaben | wiederkommen
  keywords: zurückkommen, Absicht, planen, beabsichtigen, zurückkehren, vorhaben
  glosses: back = zurück
  en: «Intend» nennt eine echte Absicht. "Pretend" ähnelt dem portugiesischen "pretendo", heißt aber "so tun, als ob".
  tr: Ein Plan ist etwas, das man "denkt". Die Rückkehr wird mit «-me-» zum Nomen und mit «-yi» zum Objekt.
  es: Direkt vor einem Infinitiv heißt «pienso» "ich habe vor", wie "ich gedenke". Mit "en" dazwischen ist es nur ein Gedanke.
  de: Das «-zu-» steht mitten im Verb "wiederkommen". Im Englischen bleibt "to" als eigenes Wort davor.
  fr: «Compte», "zähle", heißt vor einem Infinitiv "habe vor". Das französische "prétendre" bedeutet behaupten.
  it: «Tornare» heißt zurückkehren. Meide hier "pretendo", denn das heißt im Italienischen "ich verlange".
  pt: «Pretendo» sieht aus wie das englische "pretend", vortäuschen, heißt aber "ich habe vor". Vortäuschen ist "fingir".
  ja: Die Absicht ist das Nomen «つもり» und folgt dem Plan. «-くる» ergänzt, dass die Rückkehr hierher führt.
cheated-on-test:
  from: d0f3a9
  labels: er | schummeln | bei | der | Test
  keywords: Prüfung, abschreiben, spicken, Spickzettel, Schule, mogeln
  glosses: "en:cheated = schummelte | pt:cheated = klebte | at = bei | es/Copió = er-kopierte : kopieren + er | de/beim = beim : bei + dem | it/all' = bei-dem : bei + dem | pt/na = in-dem : in + dem"
  en: In den USA schummelt man «on» einem Test, in Großbritannien oft "in" ihm. Folgt eine Person, heißt "cheat on" sie betrügen, also fremdgehen.
  tr: In der Schule schummeln heißt "eine Kopie ziehen", auch mit Spickzettel. Das Verb passt ebenso gut zu "sie".
  es: In der Schule heißt schon «copió» allein "hat abgeschrieben". Beim Spielen hieße es "hizo trampa", machte eine Falle.
  de: «Geschummelt» bleibt harmlos und passt zu Tests und Spielen. Das englische "cheat" reicht bis zu Betrug und Untreue.
  fr: '«Triché» gilt für Prüfungen und Spiele. Vorsicht bei "passer un examen": Das heißt "eine Prüfung ablegen", nicht "bestehen".'
  it: «Copiato» meint Abschreiben vom Nachbarn und vom Spickzettel. Beim Kartenspiel betrügen heißt "barare".
  pt: In Brasilien "klebt", wer schummelt, und der Spickzettel ist eine "cola". In Portugal sagt man "copiou".
  ja: «カンニング-» kommt vom englischen "cunning", gerissen, heißt aber Schummeln bei einer Prüfung. "Gerissen" ist "zurui".
building-old:
  from: 3fa7ad
  labels: unser | Gebäude | sein | alt
  keywords: Gebäude, Wohnhaus, Altbau, Mietshaus, Wohnblock, Mehrfamilienhaus
  glosses: the = das
  en: «Building» ist das ganze Gebäude, ein "apartment" nur eine Wohnung darin. «Old» passt zu Menschen und Dingen.
  tr: «Apartman-» sieht aus wie das Apartment im Deutschen und Englischen, ist aber das ganze Haus. Eine Wohnung heißt "daire".
  es: «Edificio» ist jedes Gebäude. «Viejo» klingt nach Abnutzung, "antiguo" kann ein Lob sein.
  de: «Haus» gilt im Deutschen auch für ein Mietshaus. Beim englischen "house" denkt man an ein Einfamilienhaus.
  fr: Ein «immeuble» ist wörtlich eine "Immobilie", etwas Unbewegliches. Sein Gegenteil, "meuble", ist das Möbel.
  it: «Palazzo» kann ein Palast sein, ist aber auch das Alltagswort für ein Mehrfamilienhaus.
  pt: «Antigo» muss nicht antik sein. Vor dem Nomen heißt es "ehemalig".
  ja: «うちの», "vom Zuhause", ist das alltägliche "unser". «古い» gilt für Dinge und wäre beim Alter eines Menschen unhöflich.
waiting-for-bus:
  from: fac651
  labels: ich | warten | der | Bus
  keywords: Haltestelle, Bushaltestelle, warten, Verspätung, Nahverkehr
  en: Man wartet nicht "auf", sondern «for» etwas. "Attend" heißt teilnehmen, anders als das französische "attendre".
  tr: Das «-ü» am Ende von «otobüsü» meint einen bestimmten Bus. Ohne es wartest du auf irgendeinen.
  es: «Esperando» heißt "warten auf" und "hoffen auf". Das spanische "atender" bedeutet einen Kunden bedienen.
  de: Im Deutschen wartet man «auf» den Bus. Die türkische, die japanische und die romanischen Zeilen nehmen ihn als direktes Objekt.
  fr: «Attends» sieht aus wie das englische "attend", teilnehmen, heißt aber "warten auf". Teilnehmen ist "assister à".
  it: In «aspettando» steckt das "auf" schon drin. Reflexiv, wie in "mi aspetto", heißt das Verb "erwarten".
  pt: «Ônibus» bewahrt fast das ganze alte Wort "Omnibus". In Portugal sagt man "autocarro".
  ja: «待ってる» ist "matte iru" ohne das i, wie unter Freunden üblich. «バス» steht auch für das englische "bath", Bad.
clothes-dry:
  from: 2c25e1
  labels: die | Kleider | sein | trocken
  keywords: Kleidung, Klamotten, Trockner, trocknen, Wäscheleine, waschen
  glosses: es/ropa = Kleidung
  en: «Clothes» steht immer im Plural. "Cloth" ist nicht der Singular dazu, sondern der Stoff.
  tr: Das Türkische meldet, dass die Wäsche getrocknet ist. «Kuru-» ist das Adjektiv "trocken" und zugleich der Stamm dieses Verbs.
  es: «Ropa» sieht aus wie das englische "rope", Seil, heißt aber "Kleidung" und ist ein Singular. Ein Seil ist eine "cuerda".
  de: Was auf der Leine hängt, heißt im Deutschen «Wäsche», im Singular. Englisch, Französisch und Italienisch sagen hier "Kleider", im Plural.
  fr: «Vêtements» ist das Alltagswort für Kleidung, mit unserer "Weste" verwandt. «Secs» bekommt passend zu «vêtements» ein stummes Plural-s.
  it: Was nicht mehr nass ist, ist "asciutto". "Secco", verwandt mit dem spanischen "seco", gilt für Wein oder dürres Laub.
  pt: «Roupas» sieht aus wie das englische "ropes", Seile, heißt aber "Kleider". Seile sind "cordas". Auch der Singular "roupa" kann die ganze Wäsche meinen.
  ja: '"Trocken" ist hier ein Verb: Die Kleider sind getrocknet und jetzt trocken. Für eine durstige Kehle gibt es ein gleich klingendes Verb.'
spring-soon:
  from: 1e97b2
  labels: der | Frühling | kommen | bald
  keywords: Frühjahr, Jahreszeit, Wetter, demnächst, Lenz, in Kürze
  glosses: ja/来る = kommt
  en: Jahreszeiten kommen oft ohne "the" aus. «Spring» ist auch eine Feder, ein Sprung und eine Quelle.
  tr: «Yakında» heißt "bald" und "in der Nähe". Der Herbst ist "sonbahar", der letzte «bahar» des Jahres.
  es: «Pronto» ist hier ein gelassenes "bald", nicht das drängende "aber pronto!", das wir kennen.
  de: «Bald» schreibt sich genau wie das englische "bald", das aber "kahl" heißt. Steht es vorn, rückt das Subjekt hinter das Verb.
  fr: «Bientôt» ist ein Wort. Getrennt geschrieben heißt "bien tôt" "recht früh".
  it: «Presto» heißt in der Musik "schnell", im Alltag aber "bald" oder "früh".
  pt: «Logo» sieht aus wie das Logo im Deutschen und Englischen, ist hier aber kein Firmenzeichen. In Brasilien heißt es "bald", in Portugal oft "nachher".
  ja: Das Japanische hat kein Futur. Erst «もうすぐ» rückt das einfache Verb «来る» in die nahe Zukunft.
butter-in-fridge:
  from: 4714a4
  labels: die (Butter) | Butter | sein | in | der (Kühlschrank) | Kühlschrank
  keywords: Küche, Frühstück, Milchprodukte, Eisschrank, kühlen, Margarine
  glosses: 'de/im = im : in + dem | it/nel = in-dem : in + dem | pt/na = in-dem : in + dem'
  en: «Fridge» ist aus "refrigerator" gekürzt und bekommt dabei ein d, das dem langen Wort fehlt.
  tr: Der Kühlschrank ist ein Eisschrank, von «buz-», Eis. Die Endung «-nda» heißt "in", und ein Verb ist nicht nötig.
  es: «Refri» ist mexikanisch für "refrigerador", in Spanien sagt man "nevera". Ein spanischer "burro" ist ein Esel.
  de: «Butter» ist ein wahrer Freund und schreibt sich wie im Englischen. «Im» verschmilzt "in" und "dem", wie das italienische "nel".
  fr: «Frigo» sagt zu Hause jeder. "Réfrigérateur" ist förmlicher.
  it: «Burro» sieht aus wie das spanische "burro", Esel, ist aber Butter. Ein italienischer Esel ist ein "asino".
  pt: «Geladeira» kommt von "gelar", kühlen. In Portugal sagt man "frigorífico", was in Brasilien ein Schlachtbetrieb ist.
  ja: «ある» sagt, wo Dinge sind, für Menschen und Tiere steht "iru". Mit doppeltem t wird aus «バター» der Schlagmann beim Baseball.
brought-snack:
  from: ba0b2d
  labels: ich | mitbringen | ein | Snack
  keywords: Imbiss, Happen, Proviant, Knabberzeug, Jause, Zwischenmahlzeit
  glosses: en:brought = brachte | pt:brought = brachte | have = habe
  en: «Brought» (brachte) unterscheidet sich nur in einem Buchstaben von "bought" (kaufte). Einen «snack» isst man zwischendurch, anders als den "lunch".
  tr: '«-lık» nennt, wozu etwas dient: «Atıştırmalık» ist etwas zum Knabbern. Das bloße Nomen lässt die Menge offen.'
  es: In Mexiko ist ein «bocadillo» ein Häppchen, in Spanien ein belegtes Baguette. «Traje» ist auch das Nomen "Anzug".
  de: «Mit-» sagt ausdrücklich, dass du den Snack dabeihast. Das «-ge-» des Partizips steht dahinter, mitten im Wort.
  fr: Ein «en-cas» ist Essen "für den Fall", dass du Hunger bekommst. "Un snack" ist in Frankreich oft eine Imbissbude.
  it: Der Artikel "un" wird vor s plus Konsonant zu «uno». Der Nachmittagsimbiss der Kinder heißt "merenda".
  pt: «Lanche» kommt vom englischen "lunch", Mittagessen, ist aber ein Snack. Das Mittagessen heißt "almoço".
  ja: Bringen heißt tragen und kommen. Bleib bei «おやつ», denn "sunakku" kann eine kleine Hostessenbar sein.
want-autograph:
  from: 3e7bcf
  labels: ich | wollen | sein (von ihm) | Autogramm
  keywords: Unterschrift, signieren, Star, Fan, berühmt, Promi
  glosses: the = das
  en: Ein Star gibt ein «autograph», unter einen Vertrag kommt eine "signature". Und "ich will" heißt «I want», nicht "I will".
  tr: «İmza-» ist jede Unterschrift, berühmt oder nicht. «Onun» kann "sein" oder "ihr" heißen.
  es: «Su» kann auch "ihr" oder das höfliche "Ihr" sein. Die Unterschrift auf einem Formular ist eine "firma".
  de: «Will» sieht aus wie das englische "will", das aber meist "werde" heißt. Das Autogramm ist «von» ihm, wo Englisch, Spanisch, Französisch und Italienisch hier "sein" sagen.
  fr: «Son» richtet sich nach dem Autogramm, nicht nach dem Besitzer. Es kann darum ebenso gut "ihr" heißen.
  it: «Autografo» ist für Fans. Eine gewöhnliche Unterschrift heißt "firma", und das ist kein Unternehmen.
  pt: In Brasilien versteht man "seu" meist als "dein". Für "sein" steht darum «dele» (von ihm) hinter dem Nomen.
  ja: «サイン» kommt vom englischen "sign", Zeichen oder Schild, ist hier aber ein Autogramm. Ein Ladenschild heißt "kanban".
friend-likable:
  from: 6bd3cb
  labels: deine | Freundin | sein | sehr | sympathisch
  keywords: nett, freundlich, angenehm, liebenswert, Freund, Kompliment
  glosses: your = deine | the = die | friend-your = Freundin-deine
  en: Sympathisch heißt «likable». Wer "sympathetic" ist, fühlt dagegen mit dir, wenn es dir schlecht geht.
  tr: «Sempatik» heißt "sympathisch", nicht "mitfühlend" wie das englische "sympathetic". Für "mitfühlend" sagt man "anlayışlı".
  es: «Simpática» heißt nett und umgänglich, nicht "mitfühlend" wie das englische "sympathetic". Für "mitfühlend" sagt man "comprensiva".
  de: «Sympathisch» ist nicht das englische "sympathetic", denn das heißt "mitfühlend". Türkisch und die romanischen Sprachen meinen dasselbe wie wir.
  fr: «Sympa» ist kurz für "sympathique", nett. Es geht um eine Frau, aber "ta" wird vor einem Vokal zu «ton».
  it: «Simpatica» heißt wie bei uns, dass man sie gern um sich hat, nicht "mitfühlend" wie das englische "sympathetic". Das Gegenteil ist "antipatica".
  pt: «Simpática» heißt herzlich und nett, nicht "mitfühlend" wie das englische "sympathetic". Bei einer Frau endet es auf a, «muito» bleibt gleich.
  ja: Für "sympathisch" sagt man, dass der Eindruck, «感じ», gut ist. «ね» lädt zum Zustimmen ein.
long-day:
  from: 371b11
  labels: was für | ein | lang | Tag
  keywords: müde, anstrengend, erschöpft, Feierabend, geschafft, stressig
  en: «What» mit «a» ruft aus, statt zu fragen, wie "was für ein". Das englische "journey" war einst eine Tagesreise, heute ist es jede Reise.
  tr: «Bir» steht zwischen Adjektiv und Nomen. Die Reihenfolge ist also "langer ein Tag".
  es: «Largo» sieht aus wie das englische "large", groß, heißt aber "lang". Im Ausruf verbindet «tan» das Nomen mit seinem Adjektiv.
  de: In «was für ein» hat «für» seine Bedeutung verloren. In den romanischen Sprachen genügt ein Wort, ohne Artikel.
  fr: «Journée» sieht aus wie das englische "journey", Reise, ist aber der Tag in seinem ganzen Verlauf. Die Reise heißt "voyage".
  it: «Giornata» ist der Tag, wie du ihn erlebt hast, "giorno" der Tag im Kalender.
  pt: «Dia» endet auf a, ist aber männlich, daher «longo». Das portugiesische "largo" heißt "breit".
  ja: «一日» liest man "ichinichi", wenn ein ganzer Tag gemeint ist, und "tsuitachi" für den Monatsersten.
glass-empty:
  from: c746ed
  labels: mein | Glas | sein | leer
  keywords: nachschenken, Getränk, nachfüllen, Becher, ausgetrunken
  glosses: the = das
  en: «Glass» ist wie bei uns das Material und das Trinkgefäß. Eine "vase" ist nur für Blumen da.
  tr: Das k von "bardak" wird vor «-ım» zu ğ. Das Material Glas heißt "cam".
  es: «Vaso» sieht aus wie die Vase im Deutschen und Englischen, ist aber ein Trinkglas. Blumen kommen in den "florero".
  de: «Leer» schreibt sich genau wie das spanische "leer", lesen. «Glas» meint Gefäß und Material, was Türkisch und Spanisch trennen.
  fr: «Verre» klingt genau wie "vert", grün. "Glace" ist kein Trinkglas, sondern ein Eis oder ein Spiegel.
  it: «Bicchiere» ist mit unserem "Becher" verwandt. Das spanische Wort dafür, "vaso", ist im Italienischen eine Vase.
  pt: Ein «copo» ist ein Glas, keine Tasse. Ein "vaso" ist in Brasilien ein Blumentopf oder sogar die Toilette.
  ja: Das Japanische hat "Glas" zweimal entlehnt. Aus «グラス», vom Englischen, trinkt man, das Material heißt "garasu", vom Niederländischen.
skirt-short:
  from: f17940
  labels: dieser | Rock | sein | zu | kurz
  keywords: Kleidung, Größe, passen, Länge, Minirock, anprobieren
  en: Vor einem Adjektiv heißt «too» "zu", am Satzende "auch". Der Rock heißt «skirt», das englische "rock" ist ein Fels.
  tr: «Çok» steht für "sehr" und für "zu". «Etek» ist auch der Fuß eines Berges.
  es: «Corta» richtet sich nach dem Rock, «demasiado» bleibt, wie es ist. In Argentinien heißt der Rock "pollera".
  de: «Rock» sieht aus wie das englische "rock", das aber "Fels" heißt. Das Kleidungsstück ist dort ein "skirt".
  fr: «Courte» ist die weibliche Form von "court" und mit "kurz" verwandt. Eine "robe" ist einfach ein Kleid, noch ein falscher Freund.
  it: «Gonna» ist der Rock, und «corta» richtet sich nach ihm. Halte das Doppel-n lang.
  pt: «Demais» folgt dem Adjektiv. «Saia» ist auch der Befehl "raus!".
  ja: Für "zu" steht hier das Verb «-すぎる», überschreiten. Es hängt am Stamm von "kurz".
attended-class:
  from: 5ee631
  labels: ich | teilnehmen | an | der | Unterricht
  keywords: Kurs, Vorlesung, Schule, Unterrichtsstunde, anwesend, besuchen
  glosses: 'en:attended = besuchte | pt:attended = nahm-teil | have = habe | de/am = am : an + dem | fr/au = an-dem : an + dem | it/alla = an-dem : an + dem | pt/à = an-dem : an + dem'
  en: «Attended» braucht hier keine Präposition. "Attend to" heißt sich um etwas kümmern, "assist" heißt helfen.
  tr: Man schließt sich "dem" Unterricht an, mit der Dativendung «-e». Dasselbe Verb heißt auch jemandem zustimmen.
  es: «Asistí» sieht aus wie das deutsche "assistieren" und das englische "assist", heißt hier aber "ich nahm teil". Helfen ist meist "ayudar".
  de: In «teilgenommen» steht der Teil vorn, das englische "take part" dreht es um. Für «Unterricht» sagen Englisch und Spanisch hier wörtlich "Klasse".
  fr: «Assisté» sieht aus wie das deutsche "assistiert" und das englische "assisted". Mit "à", hier in «au», heißt es aber "teilgenommen". Ohne "à" heißt es "geholfen".
  it: «Assistito» sieht aus wie das deutsche "assistiert" und das englische "assisted", heißt mit "a" aber dabei sein. "Attendere" bedeutet warten.
  pt: «Assisti» sieht aus wie das deutsche "assistieren" und das englische "assist", heißt hier aber "nahm teil", beim Fernsehen "sah". «À» vereint Präposition und Artikel.
  ja: «出席» schreibt sich "hinausgehen" plus "Sitz". Das Lehnwort "kurasu" meint wie "Klasse" meist die Gruppe.
cries-because-sensitive:
  from: cfa080
  labels: sie (weint) | weinen | weil | sie (ist) | sein | sensibel
  keywords: empfindlich, empfindsam, Tränen, Gefühle, emotional, feinfühlig
  glosses: her = ihr
  en: Der Teilsatz nach «because» hat hier ein eigenes Subjekt. Sensibel heißt «sensitive», das englische "sensible" bedeutet "vernünftig".
  tr: 'Der Grund kommt zuerst und endet mit «için», für. «Olduğu» macht ihn zum Nomen: Sie weint "für ihr Sensibelsein".'
  es: «Sensible» heißt "sensibel", nicht "vernünftig" wie das englische "sensible". «Porque», weil, ist ein Wort, anders als die Frage "por qué".
  de: «Sensibel» ist nicht das englische "sensible", denn das heißt "vernünftig". «Weil» schickt «ist» ans Ende, anders als in den romanischen Sprachen.
  fr: «Sensible» heißt "sensibel", nicht "vernünftig" wie das englische "sensible". "Parce que", weil, verliert vor «elle» sein letztes e.
  it: «Sensibile» heißt "sensibel", nicht "vernünftig" wie das englische "sensible". «Perché» bedeutet "weil" und "warum".
  pt: «Sensível» heißt "sensibel", nicht "vernünftig" wie das englische "sensible". Nach «porque» muss «ela» nicht wiederholt werden.
  ja: Der Grund steht vor der Folge, und «から», weil, schließt ihn ab. «彼女は» ist das Thema beider Teilsätze.
if-boss-comes:
  from: 2b7111
  labels: Bescheid sagen | mir | falls | der | Chef | kommen
  keywords: Vorgesetzter, Boss, warnen, informieren, Chefin, benachrichtigen
  glosses: 'en/Tell = sag | tr/söyle = sag | ja/教えて = sag | fr/moi = mich | pt/Me = mich | es/Avísame = informier-mich : informieren + mich | it/Avvisami = informier-mich : informieren + mich'
  en: Nach «if» steht das Präsens «comes» für die Zukunft. Der Chef heißt «boss», denn ein englischer "chef" ist ein Koch.
  tr: «Patron» sieht aus wie der Patron im Deutschen und Englischen, ein Schutzherr oder Gönner, ist aber der Chef. Die Endung «-se» heißt "falls", ihr Teilsatz steht vorn.
  es: «Si» ohne Akzent heißt "falls", "sí" heißt "ja". In diesem Teilsatz darf das Subjekt «el jefe» dem Verb folgen.
  de: Unser «Chef» sieht aus wie das englische "chef", das aber "Koch" heißt. «Wenn» deckt Zeit und Bedingung ab, was das Englische in "when" und "if" trennt.
  fr: «Chef» ist wie bei uns jeder Vorgesetzte, während das englische "chef" nur den Koch meint. Nach diesem «si» bleibt das Verb im Präsens.
  it: «Se» heißt "falls", das italienische "si" dagegen "sich". Bei Verben des Ankommens steht das Subjekt «il capo» meist hinten.
  pt: Nach «se», falls, steht für Künftiges der Konjunktiv Futur. «Chegar» ist diese Form, auch wenn sie wie der Infinitiv aussieht.
  ja: Die Bedingung steht vorn und endet auf «-たら», das wie "wenn" Zeit und Bedingung abdeckt. «教えて» heißt "sag" und auch "lehre".
think-he-is-injured:
  from: ac8d85
  labels: ich | glauben | dass | er | sein | verletzt
  keywords: Verletzung, verwundet, Unfall, Wunde, Erste Hilfe, vermuten
  glosses: 'it:is = sei | tr/olduğunu = Sein-dessen-OBJ : sein + dass + dessen + OBJ'
  en: «That» verbindet die Teilsätze und fällt gesprochen oft weg. «Injured» meint den Körper, das französische "injurié" heißt "beleidigt".
  tr: 'Der Gedanke kommt zuerst, und «-duğ-» macht ihn zum Nomen: "sein Verletztsein". In Eile sagt man "sanırım yaralı".'
  es: «Que» (dass) fällt hier nicht weg. Auf «creo que» folgt das normale «está», auf "no creo que" der Subjuntivo.
  de: «Dass» schickt «ist» ans Ende, ohne "dass" steht das Verb an zweiter Stelle. Im Englischen ändert sich an der Stellung nichts.
  fr: «Blessé» sieht aus wie das englische "blessed", gesegnet, heißt aber "verletzt", wie in "Blessur". "Que" darf nicht fehlen und schrumpft vor «il» zu «qu'».
  it: Nach «credo che» (ich glaube, dass) steht in der Regel der Konjunktiv. Darum wird "è" zu «sia».
  pt: «Acho que» ist das alltägliche "ich glaube, dass", und «que» darf nicht fehlen. Bei einer schweren Wunde sagst du "ferido".
  ja: Der Gedanke kommt zuerst, und «と» schließt ihn wie ein gesprochenes Anführungszeichen. «思います», ich denke, beendet den Satz.
