how-much:
  from: 04d7e2
  labels: wie | viel | das | kosten
  keywords: Preis, teuer, kaufen, bezahlen, Geld, Kosten
  en: «Does» bildet nur die Frage und nimmt «cost» die Endung ab. Ebenso üblich ist "how much is this?".
  tr: Ein Verb ist nicht nötig, nur "das, welche Menge?". Du hörst auch "kaç para", wie viel Geld.
  es: «Cuánto» ist "wie viel" in einem Wort. «Esto» ist sächlich, du kannst also auf etwas zeigen, ohne sein Geschlecht zu kennen.
  de: Das Deutsche nimmt das Verb «kostet», wie die romanischen Sprachen. Türkisch und Japanisch kommen hier ohne ein Wort für "kosten" aus.
  fr: 'Gesprochen bleibt «ça» vor dem Verb. «Combien» kann auch am Ende stehen: "ça coûte combien".'
  it: Das Subjekt «questo» folgt dem Verb, wie bei uns. Nach der Summe an der Kasse fragst du mit "quant'è?".
  pt: In Brasilien sagt man «isso» auch zu etwas in der eigenen Hand. In Portugal steht dafür "isto".
  ja: «いくら» fragt schon nach dem Preis, ein Verb "kosten" ist unnötig. «これ» ist etwas in deiner Nähe.
pay-by-card:
  from: 85788e
  labels: können | ich | zahlen | mit | Karte
  keywords: Kreditkarte, EC-Karte, kontaktlos, bezahlen, Kasse, Kartenzahlung
  glosses: the = der
  en: 'Nach «by» steht das Zahlungsmittel ohne Artikel. "With" braucht einen: "with a card".'
  tr: Für "mit" und "können" stehen hier Suffixe. Das "ich" kommt ganz zuletzt, an der Fragepartikel «miyim».
  es: Eine Bankkarte ist eine «tarjeta», hier ohne Artikel. "Carta" ist ein Brief, eine Speisekarte oder eine Spielkarte.
  de: «Zahlen» steht am Schluss, hinter «mit Karte». Englisch und die romanischen Sprachen nennen hier die Karte zuletzt.
  fr: Die steigende Stimme genügt für die Frage. Auf Schildern steht für die Bankkarte oft nur "CB".
  it: Im Italienischen zahlt man "mit der Karte". «Carta» heißt auch "Papier", und die Debitkarte nennt man oft "bancomat".
  pt: «Cartão» steht hier ohne Artikel. Rechne in Brasilien mit der Rückfrage "crédito ou débito?".
  ja: '«で» folgt dem Zahlungsmittel. Für "können" ändert sich nur ein Vokal: Aus "haraimasu" wird "haraemasu".'
like-shoes:
  from: 24b3c4
  labels: ich | mögen | diese | Schuhe
  keywords: mögen, Turnschuhe, Stiefel, Sneaker, schön, Schuhgeschäft
  glosses: please = gefallen | love = liebe | liked = mochte | this = diese
  en: Subjekt ist, wer mag, anders als bei "gefallen". "This" wird im Plural zu «these».
  tr: Gefällt dir etwas, das du gerade gesehen hast, nimmst du die Vergangenheit. «Bu» ändert sich vor einem Plural nicht.
  es: Wie bei "gefallen" sind die Schuhe das Subjekt. «Gustan» steht darum im Plural und richtet sich nicht nach dir.
  de: Die Schuhe sind das Subjekt und «gefallen» dir, wie im Spanischen und Italienischen. In der englischen und der französischen Zeile bist du das Subjekt.
  fr: «Bien» dämpft «aime» zu einem lockeren "mögen". Bist du begeistert, sag "j'adore".
  it: Die Schuhe sind das Subjekt, darum steht der Plural «piacciono». Bei einer einzelnen Sache hieße es "mi piace".
  pt: Ein erster Eindruck steht meist in der Vergangenheit. Das Verb verlangt "de", das mit "esses" zu «desses» verschmilzt.
  ja: Die Schuhe sind dir "in den Sinn getreten", so sagt man, dass einem etwas gefällt. «靴» hat keine Pluralform.
just-looking:
  from: f81e48
  labels: ich | nur | schauen | danke
  keywords: umsehen, stöbern, bummeln, gucken, Verkäufer, umschauen
  en: «Just» heißt hier "nur" und steht zwischen den beiden Teilen des Verbs.
  tr: «Bak-» ist absichtliches Schauen, im Gegensatz zu "gör-", sehen. «-ıyor-» sagt, dass du es gerade tust.
  es: «Solo» vor dem Verb heißt "nur", "estoy solo" aber "ich bin allein". In Mexiko sagt man oft "viendo" statt «mirando».
  de: «Nur» folgt hier dem Verb, das an zweiter Stelle bleibt. Die türkische, spanische und portugiesische Zeile beginnen mit "nur".
  fr: «Juste» folgt dem Verb. Sag beim Betreten des Ladens "bonjour", auch wenn du dich nur umsehen willst.
  it: «Sto» und «guardando» bilden die Verlaufsform von "schauen". Man sagt auch "do un'occhiata", ich werfe einen Blick.
  pt: «Olhando» ist mit "olho", Auge, verwandt. Eine Frau sagt «obrigada», ein Mann "obrigado".
  ja: «だけ», nur, folgt dem, was es einschränkt. Das "danke" übernimmt meist eine leichte Verbeugung.
try-on:
  from: 87cfc7
  labels: können | ich | anprobieren | es
  keywords: Kleidung, Umkleide, Anprobe, Größe, passen, probieren
  glosses: on = an
  en: «On» entspricht unserem "an-", und «it» muss in der Mitte stehen. "Try on it" ist falsch.
  tr: «Dene-» ist jede Art von Ausprobieren. Weil du das Kleidungsstück in der Hand hältst, sind "das" und "an" unnötig.
  es: «Me» macht aus «probar», probieren oder kosten, "anprobieren". Bei etwas Weiblichem wie "camisa" nimmst du "la".
  de: Die Vorsilbe «an-» macht klar, dass es um Kleidung geht. Türkisch, Französisch, Italienisch und Portugiesisch sagen hier nur "probieren".
  fr: «Essayer» braucht kein "an". Vor seinem Vokal werden "le" und "la" beide zu «l'», das Geschlecht ist also egal.
  it: Das Pronomen «-lo» hängt am Infinitiv und richtet sich nach dem Stück. Bei "la gonna" heißt es "provarla", bei Schuhen "provarle".
  pt: «Experimentar» ist das Alltagsverb fürs Probieren von Kleidung und Essen. Ein offensichtliches "es" fällt in Brasilien meist weg.
  ja: 'Um Erlaubnis fragst du so: "Ist es gut, auch wenn ich es anprobiere?" «試着» verbindet die Zeichen für "probieren" und "anziehen".'
too-expensive:
  from: 869041
  labels: es | sein | zu | teuer | für | mich
  keywords: Preis, kostspielig, leisten, handeln, feilschen, Budget
  glosses: de/mir = mir
  en: «Too» heißt wie unser "zu", dass deine Grenze überschritten ist. Etwas, das "very expensive" ist, kaufst du vielleicht trotzdem.
  tr: «İçin», "für", folgt seinem Pronomen. «Çok» heißt "sehr" und "zu".
  es: «Mí», mich, trägt einen Akzent, anders als "mi", mein. Mit gerolltem rr wäre «caro» ein Auto.
  de: Der Dativ «mir» genügt im Deutschen. Alle anderen Zeilen haben ein Wort für "für".
  fr: «Cher» heißt "teuer" und am Briefanfang "lieber". Nach «c'est» bleibt es männlich, egal worum es geht.
  it: Der Akzent unterscheidet «è», ist, von "e", und. Bei etwas Weiblichem sagst du "cara".
  pt: Das "zu" steht hier hinter "teuer". Nach «para» lautet "mich" «mim».
  ja: «高-» heißt "hoch" und "teuer". Die Endung «-すぎます», überschreitet, macht daraus ein Verb.
bigger-size:
  from: 655b82
  labels: Sie | haben | eine | groß | mehr | Größe
  keywords: Größe, zu klein, Kleidung, passen, Konfektionsgröße, weiter
  glosses: you-have = Sie-haben | ja:TOPIC = THEM.
  en: Kurze Adjektive steigert man meist wie bei uns mit «-er», und "big" verdoppelt davor sein g.
  tr: Du fragst, ob "seine größere Größe" existiert. «Beden-» heißt auch "Körper", die Schuhgröße ist "numara".
  es: «Talla» ist die Kleidergröße. Schuhe haben einen "número", andere Dinge einen "tamaño".
  de: Mit «eine Nummer größer» umgeht das Deutsche die "größere Größe". Die anderen Zeilen fragen wörtlich nach einer größeren Größe.
  fr: «Taille» ist die Größe und wie bei uns die Taille, die Schuhgröße heißt "pointure". Eine Nummer größer ist "la taille au-dessus".
  it: «Ha» ist das höfliche "Sie haben". Für "größer" stehen hier zwei Wörter, und beide folgen dem Nomen.
  pt: «Maior» ist die unregelmäßige Steigerung von "grande". "Mais grande" gilt hier als Fehler.
  ja: Adjektive haben keine Steigerungsform, darum ergänzt «もっと» ein "mehr". Du fragst, ob es die Größe gibt, nicht, wer sie hat.
take-this-one:
  from: e74d54
  labels: ich | nehmen | dieses
  keywords: kaufen, auswählen, entscheiden, aussuchen, möchte, nehmen
  en: «'ll» zeigt einen spontanen Entschluss. «One» vertritt den Namen der Sache.
  tr: «Al-» heißt "nehmen" und "kaufen". Als Objekt wird "bu" zu «bunu».
  es: «Me llevo» heißt "ich nehme mit". Bei etwas Weiblichem sagst du "esta".
  de: Gesprochenes Deutsch sagt «das hier» statt "dieses", ähnlich wie das Französische. Das Präsens genügt, wo das Englische hier ein Futur nimmt.
  fr: «Celui-ci» heißt "der hier", "celui-là" "der da". Bei etwas Weiblichem sagst du "celle-ci".
  it: «Questo» steht allein, ohne Nomen. Für eine Wahl in diesem Moment steht wie bei uns das Präsens.
  pt: «Levar», mitnehmen, ist das "nehmen" beim Einkaufen. «Vou» davor bildet die Zukunft des Alltags.
  ja: «します» heißt meist "machen", nach «に» hier aber "sich entscheiden für". So bestellt man auch im Restaurant.
no-bag:
  from: 765e29
  labels: ich | nicht | brauchen | Tüte
  keywords: Tasche, Beutel, Plastiktüte, Sackerl, Kasse, Tragetasche
  glosses: a = eine | have = habe | the = die | tr/gerek = Bedarf | fr/besoin = Bedarf
  en: Ein zählbares Nomen behält sein «a» auch im verneinten Satz. «Bag» gilt für Papier, Plastik und Leder.
  tr: Das Türkische sagt ganz ohne Person "an einer Tüte besteht kein Bedarf". «Poşet-» ist die Plastiktüte, vom französischen "pochette".
  es: Ein Artikel ist nicht nötig, denn es geht um jede beliebige Tüte. Das männliche "bolso" ist in Spanien eine Handtasche.
  de: «Keine» vereint "nicht" und "eine" und verneint das Nomen. Englisch und die romanischen Sprachen verneinen hier das Verb.
  fr: «Pas» teilt die Wendung "Bedarf haben". An der Kasse genügt "pas besoin de sac".
  it: Die Tüte ist das Subjekt, und sie dient dir nicht. In weiten Teilen Italiens heißt sie "busta".
  pt: Eine «sacola» ist eine Einkaufstüte mit Henkeln, "bolsa" eine Handtasche. In Portugal sagt man "saco".
  ja: Die Tüte "ist nicht nötig". Viele sagen sanfter "daijōbu desu", es geht schon so.
give-receipt:
  from: a23826
  labels: können | ich | haben | der | Kassenbon
  keywords: Quittung, Kassenzettel, Beleg, Rechnung, Kasse, Kassenbon
  glosses: could-you = könnten-Sie | you = Sie
  en: «Could I have» ist viel sanfter als "give me". «Receipt» ist die Quittung und kein Rezept, sein p ist stumm.
  tr: Du fragst, ob du ihn nehmen kannst, und "ich" hängt an der Fragepartikel «miyim». Die Objektendung «-i» meint einen bestimmten Bon.
  es: Das Spanische fragt, ob der andere ihn geben könnte. Das wörtliche "¿podría tener...?" klingt fremd.
  de: Das Deutsche fragt, ob du ihn «haben» könntest. Spanisch und Portugiesisch drehen es hier um und bitten den anderen, ihn zu geben.
  fr: «Je» hinter dem Verb ergibt eine sehr höfliche Frage. Der Kassenbon heißt auch "le ticket".
  it: «Potrei», könnte ich, ist sanfter als "posso". «Lo» ist der männliche Artikel vor s plus Konsonant.
  pt: Du bittest den anderen, ihn zu geben, mit «me» vor «dar». Der amtliche Steuerbeleg heißt in Brasilien "nota fiscal".
  ja: «いただけます» ist ein bescheidenes "bekommen können". «レシート» ist der Kassenbon, eine Quittung für Spesen heißt "ryōshūsho".
return-shirt:
  from: e1f987
  labels: ich | wollen | zurückgeben | dieses | Hemd
  keywords: Rückgabe, umtauschen, Erstattung, Geld zurück, Umtausch, reklamieren
  glosses: return = Rückgabe | it-is-that = nämlich
  en: Mit Objekt heißt «return» "zurückgeben", ohne Objekt "zurückkehren". Ein «shirt» ist meist ein richtiges Hemd.
  tr: Das Nomen «iade» braucht «etmek», um zum Verb zu werden. Das k von "gömlek" wird vor der Objektendung zu ğ.
  es: «Devolver» heißt zurückgeben, "volver" zurückkommen. Eine «camisa» hat Knöpfe, anders als eine "camiseta".
  de: «Zurückgeben» besteht aus "zurück" und "geben" und steht am Ende. Englisch und die romanischen Sprachen setzen ihr Verb vor das Hemd.
  fr: «Voudrais» ist höflicher als das bloße "veux". Eine «chemise» ist ein ganz normales Hemd mit Knöpfen.
  it: «Restituire» ist das gewöhnliche Wort fürs Zurückgeben. Die Rückgabe selbst heißt im Laden "il reso".
  pt: Bei «devolver» willst du dein Geld zurück. Zum Umtauschen bittest du um "trocar".
  ja: «返品» heißt "Ware zurückgeben", und "wollen" ist die Endung «-たい». Das offene Ende mit «が», aber, mildert die Bitte.
anything-cheaper:
  from: b31a66
  labels: geben (es gibt) | es | etwas | billig | mehr
  keywords: billiger, preiswert, Preis, Schnäppchen, günstig, Angebot
  glosses: a = eine | one = eines | fr/y = da | it/C' = da
  en: Adjektive stehen meist vor dem Nomen. Auf «anything» folgen sie aber, wie in "etwas Billigeres".
  tr: «Var» sagt, dass es etwas gibt, und «mı» macht daraus eine Frage. Gibt es nichts, lautet die Antwort "yok".
  es: «Hay» ist "es gibt" in einem Wort. «Algo» heißt "etwas", und das Adjektiv folgt wie bei uns.
  de: Nach «etwas» wird das Adjektiv zum Nomen, samt Steigerung und Endung. «Günstig-» umgeht dabei den Beiklang von "billig".
  fr: Ein Alltagswort für "billig" fehlt, darum heißt "billiger" «moins cher», weniger teuer. Das kann ohne Nomen stehen.
  it: «Qualcosa» braucht vor einem Adjektiv «di». «Economico» ist das normale Wort für "billig".
  pt: In Brasilien steht «tem», hat, ohne Subjekt für "es gibt". In Portugal und in förmlichen Texten heißt es "há".
  ja: «の» nach einem Adjektiv vertritt das Nomen, so wie in "ein billigeres".
in-blue:
  from: 5b54c9
  labels: es | erhältlich sein | in | Blau
  keywords: Farbe, erhältlich, vorrätig, andere Farbe, auf Lager
  glosses: it/C' = da
  en: Hier bewegt sich nichts. «Come in» sagt im Laden, in welchen Farben und Größen es etwas gibt.
  tr: 'Das Türkische fragt: "Existiert sein Blaues?" Die Endung «-si» macht aus der Farbe ein Nomen, das blaue Exemplar.'
  es: Waren "kommen" in Farben. Du kannst auch fragen "¿lo tiene en azul?", haben Sie es in Blau?
  de: Das Deutsche fragt mit «gibt es», und die Ware ist das Objekt. Im Englischen und Spanischen ist sie Subjekt und "kommt" in Blau.
  fr: Das Französische fragt, ob es in Blau "existiert". Nach «en» bleibt die Farbe männlich, egal worum es geht.
  it: «Blu» ist ein dunkles Blau. Das hellere "azzurro" gilt im Italienischen als eigene Farbe.
  pt: '«Tem» allein fragt, ob der Laden es hat. Ein Ja ist dasselbe Wort noch einmal: "tem".'
  ja: Du fragst nach "dem Blau davon". «青» heißt auch das Grün der Ampel.
sell-stamps:
  from: 56a5c0
  labels: Sie | verkaufen | Briefmarken
  keywords: Porto, Postkarte, Post, Brief, frankieren, Marken
  glosses: you-all = ihr | some = einige | you-all-sell = ihr-verkauft
  en: «You» meint den Laden als Ganzes. Das einfache Präsens fragt, was er üblicherweise führt.
  tr: Ware im Allgemeinen bleibt im Singular und ohne Endung. «Pul» heißt auch Fischschuppe oder Paillette.
  es: Der Plural «-en» spricht den Laden samt Personal an. Briefmarken heißen in Spanien "sellos", in Mexiko oft "timbres".
  de: Die Vorsilbe «ver-» macht aus "kaufen" das Gegenteil. In den anderen Zeilen ist das Verb für "verkaufen" nicht von "kaufen" abgeleitet.
  fr: Der Plural braucht «des», wo bei uns kein Artikel steht. In Frankreich gibt es Briefmarken meist im "tabac".
  it: Das Personal eines Ladens spricht man oft im Plural an, mit «-ete», auch wenn nur eine Person bedient.
  pt: Der Plural «vocês» fragt nach dem Geschäft. Der Singular "você" meinte die Person an der Kasse selbst.
  ja: «-ています» fragt, was regelmäßig im Angebot ist. Das bloße "urimasu ka" fragte, ob man bereit ist zu verkaufen.
kilo-apples:
  from: b8e7f1
  labels: ein | Kilo | Äpfel | bitte
  keywords: Obst, Markt, Gewicht, Kilogramm, Apfel, einkaufen
  glosses: one = ein
  en: «Of» verbindet das Maß mit der Ware. In den USA wiegt man in "pounds", und ein Kilo sind etwa 2,2 davon.
  tr: Nach einem Maß bleibt das Nomen im Singular. Wie bei uns steht kein Wort dazwischen.
  es: «Un» ist Artikel und Zahlwort. Für die Hälfte sagst du "medio kilo", ohne Artikel.
  de: Die Ware folgt direkt auf das Maß, wo Englisch und die romanischen Sprachen ein "von" brauchen. Den Plural «Äpfel» zeigt allein der Umlaut.
  fr: Nach der Mengenangabe steht hier bloßes «de», nicht "des". «Pommes» sind Äpfel, erst mit "de terre" werden Kartoffeln daraus.
  it: Den k-Laut schreibt man vor i mit ch, daher «chilo». «Mele» sind Äpfel, keine Melonen.
  pt: In Brasilien bleiben Obst und Gemüse oft im Singular. «Quilo» schreibt sich mit qu, das Zeichen ist trotzdem kg.
  ja: Die Ware kommt zuerst, die Menge folgt nach «を». «キロ» steht für Kilogramm und für Kilometer.
when-close:
  from: c9fb0d
  labels: um | welche | Uhrzeit | Sie | schließen
  keywords: Öffnungszeiten, Ladenschluss, zumachen, geöffnet bis, Feierabend
  glosses: you-all-close = ihr-schließt | what-hour = welche-Stunde
  en: 'Die Frage lässt "at", um, meist weg. In der Antwort steht es aber: "at six".'
  tr: 'Das Türkische fragt wie wir "um wie viel Uhr". «-ta» heißt "um" und steht auch in der Antwort: "beşte", um fünf.'
  es: Die Uhrzeit ist «hora», nicht "tiempo". Der Plural «cierran» spricht das ganze Personal an.
  de: Dem Deutschen genügt «wann». Alle anderen Zeilen fragen ausdrücklich nach der Uhrzeit.
  fr: Gesprochen bleiben die Fragewörter am Ende, genau dort, wo die Antwort stehen wird.
  it: Der Plural «-ete» spricht das Geschäft an. Viele kleine Läden schließen auch mittags, du hörst also vielleicht zwei Zeiten.
  pt: «Horas» steht schon in der Frage im Plural. Das "a" des gepflegten "a que horas" fällt in Brasilien oft weg.
  ja: «閉まります» heißt "zugehen" und hat kein Objekt. Schließt ein Mensch etwas, steht ein anderes Verb, "shimemasu".
suits-you:
  from: 3247e2
  labels: diese | Farbe | stehen (kleiden) | dir
  keywords: Kompliment, gut aussehen, passen, Kleidung, schick, kleidet
  glosses: it/sta = steht
  en: «Suits» entspricht "steht dir", "fits" dagegen "passt" von der Größe. Britisch schreibt man "colour".
  tr: Wie bei uns steht die Person im Dativ, daher «sana». Vom selben Stamm kommt "yakışıklı", gut aussehend.
  es: Die Farbe "bleibt dir gut". Bei einem Kleidungsstück kann «queda bien» auch heißen, dass es passt.
  de: Was gut aussieht, «steht» dir, ganz ohne ein "gut". Spanisch, Französisch und Italienisch sagen hier ein "gut" dazu.
  fr: Die Farbe "geht dir gut". «Cette» heißt "diese" und "jene".
  it: «Ti sta bene» ist ein Kompliment, genau wie "steht dir gut". Nach einem Missgeschick heißt es aber "geschieht dir recht".
  pt: Die Farbe "kombiniert mit" dir, wie ein Kleidungsstück mit einem anderen. «Cor» ist weiblich, daher «essa».
  ja: «その» zeigt auf etwas beim Gegenüber, das "dir" ist also klar. In lockerer Rede ersetzt eine Pause die Partikel.
cash-only:
  from: 9914ce
  labels: wir | nur | annehmen | Bargeld
  keywords: bar, Barzahlung, keine Karte, bezahlen, Geld, Münzen
  glosses: the = die | but = als
  en: «Only» steht vor dem Verb, obwohl es «cash» einschränkt. Auf Schildern steht kurz "cash only".
  tr: '"Annehmen" ist hier das Nomen «kabul» mit einem Hilfsverb. Die Endung «-uz» heißt "wir".'
  es: Als Nomen heißt «efectivo» Bargeld, nicht "effektiv". Bar zahlen ist "pagar en efectivo".
  de: «Nur» steht direkt vor dem «Bargeld», wie im Italienischen. Englisch, Spanisch und Portugiesisch setzen es hier vor das Verb.
  fr: «N'» mit «que» heißt "nur", Bargeld wird hier also nicht abgelehnt. «Espèces» heißt auch "Arten".
  it: «Contanti» ist ein Plural und kommt von "contare", zählen. «Solo» steht direkt vor dem Wort, das es einschränkt.
  pt: «Dinheiro» heißt einfach "Geld", meint an der Kasse aber Scheine und Münzen.
  ja: 'Der Laden stellt fest: "Die Zahlung ist nur Bargeld." «のみ» ist das förmliche Gegenstück zum alltäglichen "dake".'
wrap-it:
  from: ebc84e
  labels: können | Sie | einpacken | es
  keywords: Geschenk, Geschenkpapier, verpacken, einwickeln, Verpackung
  en: Das w von «wrap» ist stumm. Willst du sicher Papier und Schleife, sag "gift-wrap".
  tr: Du bittest darum, "ein Paket zu machen". Im Restaurant bekommst du mit denselben Worten dein Essen zum Mitnehmen.
  es: «-lo» hängt am Infinitiv und wird bei etwas Weiblichem zu "-la". Mit "para regalo" bekommst du Geschenkpapier.
  de: Das Objekt «es» steht vor «einpacken», wie im Französischen. Spanisch und Italienisch hängen es hier hinten ans Verb.
  fr: «L'» steht vor dem Verb, zu dem es gehört, nicht vor «pouvez». Für Geschenkpapier bittest du um "un paquet cadeau".
  it: Das Verb kommt von "carta", Papier, heißt also wörtlich "es einpapieren".
  pt: Gesprochen fällt das Objekt in Brasilien meist weg, "embrulhá-lo" klingt schriftsprachlich. Bei einem Geschenk ergänzt du "para presente".
  ja: Das "können" bezieht sich auf dich, nicht auf das Personal. «もらえます» fragt, ob du den Gefallen des Einpackens bekommen kannst.
bought-yesterday:
  from: 285acc
  labels: ich | kaufen | es | gestern
  keywords: Kauf, Rückgabe, Umtausch, Kassenbon, kaufen, Einkauf
  glosses: en:bought = kaufte | es:bought = kaufte | pt:bought = kaufte | ja:bought = kaufte | have = habe
  en: Eine abgeschlossene Zeit wie «yesterday» verlangt die einfache Vergangenheit. Das wörtliche "I have bought" geht damit nicht.
  tr: Vollständig heißt kaufen "satın almak". Man sagt aber einfach «aldım», was auch "ich nahm" bedeutet.
  es: Der Satz beginnt mit seinem Objekt, «lo». Das betonte «-é» trägt das "ich" und die Vergangenheit.
  de: Das Deutsche nimmt das Perfekt auch mit «gestern», was im Englischen ein Fehler wäre. «Habe» und «gekauft» umklammern den Rest.
  fr: «L'» verbirgt das Geschlecht der Sache, geschrieben zeigt es aber das Verb. Bei etwas Weiblichem schreibst du "achetée".
  it: Das Pronomen "lo" schrumpft vor «ho», dessen h stumm ist, zu «l'». Bei etwas Weiblichem lautet das Partizip "comprata".
  pt: 'In Brasilien fällt "es" meist weg, wenn man die Sache vor sich hat. In Portugal bleibt es: "comprei-o ontem".'
  ja: Eine Zeitangabe und ein Verb ergeben einen ganzen Satz. «昨日» hat keine Partikel, und «-ました» ist die höfliche Vergangenheit.
give-discount:
  from: 9b4f5c
  labels: können | Sie | geben | mir | ein | Rabatt
  keywords: handeln, feilschen, billiger, Nachlass, Ermäßigung, Preis
  glosses: me = mir
  en: «Give» nimmt wie "geben" zwei Objekte hintereinander, erst die Person, dann die Sache. Ein "to" ist nicht nötig.
  tr: Einen Rabatt "macht" man. «İndirim» ist wörtlich eine Senkung und steht auch beim Schlussverkauf im Schaufenster.
  es: Der Verkäufer "macht" dir einen Rabatt. Auf dem Markt kannst du auch um "una rebaja" bitten.
  de: Im Deutschen gibt man einen «Rabatt», wie im Englischen und Portugiesischen. Türkisch, Spanisch und Italienisch "machen" ihn.
  fr: Jemandem "einen Preis machen" heißt, ihn zu senken. Das förmliche Wort für Rabatt ist "réduction".
  it: Einen Rabatt "macht" man, und «sconto» kennen wir als Skonto. "Un" wird vor s plus Konsonant zu «uno».
  pt: In Brasilien verniedlicht man «desconto» gern zu "descontinho". Meist bekommt ihn, wer "à vista" zahlt, alles auf einmal.
  ja: «値引き» heißt wörtlich "Preis-Abziehen". Gefeilscht wird in Japan selten, außer auf Flohmärkten und in Elektronikläden.
real-leather:
  from: f07444
  labels: sein | das | echt | Leder
  keywords: Kunstleder, Imitat, original, Material, Fälschung, Echtleder
  en: Ein Material steht wie bei uns ohne Artikel. Auf Etiketten steht für "echt" meist "genuine", im Gespräch sagt man «real».
  tr: «Mi» macht die Frage und folgt dem, was in Zweifel steht. «Deri» ist Leder und auch Haut.
  es: «Auténtico» folgt seinem Nomen. In Mexiko und Spanien heißt feines Leder meist "piel", was auch Haut bedeutet.
  de: Weil kein Artikel dasteht, zeigt «echtes» mit «-es» selbst das Geschlecht. Das Französische braucht hier einen Artikel.
  fr: Vor dem Material steht hier der Teilungsartikel «du». Vor dem Nomen heißt «vrai» "echt", dahinter "wahr".
  it: «Pelle» ist die Haut und auch weiches Leder. Das feste Leder für Sohlen und Gürtel heißt "cuoio".
  pt: «Legítimo» sieht aus wie "legitim", heißt hier aber "echt" und steht hinten. In Portugal sind Lederwaren meist "de pele".
  ja: «本» kennt man vor allem als "Buch", als Vorsilbe heißt es aber "echt". «革» ist Leder.
sold-out:
  from: a63978
  labels: alles | sein | ausverkauft
  keywords: vergriffen, nicht vorrätig, weg, nichts mehr da, nicht lieferbar
  en: «Out» ergänzt wie unser "aus-", dass nichts übrig ist. Es steht aber hinter dem Verb.
  tr: 'Das Türkische meldet ein Ereignis: "Alles ist ausgegangen." «Tükendi» steht auch im Onlineshop an vergriffenen Artikeln.'
  es: «Agotado» sagt man von Ware, die ausgegangen ist. Bei einem Menschen heißt es "erschöpft".
  de: «Ausverkauft» hat dieselben zwei Teile wie das englische "sold out", nur umgekehrt. Die romanischen Zeilen sagen wörtlich "erschöpft".
  fr: «Épuisé» kommt von "puits", Brunnen, wie "erschöpft" vom Schöpfen. Eine ausverkaufte Vorstellung ist "complet".
  it: Das Verb steht vor seinem Subjekt. «Tutto esaurito» steht auch am vollen Theater oder Hotel.
  pt: '«Esgotado» kommt von "gota", Tropfen: Der Vorrat ist bis zum letzten geleert. «Tudo» folgt gern dem Verb.'
  ja: «売り切れ» ist ein Nomen aus "verkaufen" und "ausgehen". Es leuchtet am Automaten auf, wenn ein Getränk alle ist.
who-is-next:
  from: 8e6da0
  labels: wer | sein | Nächster
  keywords: Schlange, an der Reihe, dran, warten, Schalter, anstehen
  glosses: turn = Runde | the-one-in-line = der-in-Reihe | fr/le = die
  en: «Next» steht allein, ohne Artikel oder Nomen. «Who's» klingt genau wie "whose", wessen.
  tr: «Sıradaki» besteht aus «sıra-» (Reihe), «-da-» (in) und «-ki» (derjenige). Am Schalter ruft man oft nur dieses Wort.
  es: 'Das Spanische nimmt ein Verb: "Wer folgt?" Wer sich in Spanien anstellt, fragt "¿quién es el último?", wer ist der Letzte?'
  de: «Nächste» dient als Nomen und braucht den Artikel, wie im Italienischen und Portugiesischen. Das Englische kommt ohne aus.
  fr: Das Französische fragt, wer an der Reihe ist. «Le tour» ist die Runde, "la tour" der Turm.
  it: «Prossimo» braucht wie bei uns seinen Artikel. Am Schalter hörst du auch "a chi tocca?", wer ist dran?
  pt: «Próximo» heißt "nächster" und "nah". Die männliche Form steht, wenn man nicht weiß, wer es sein wird.
  ja: «どなた» ist das respektvolle "wer" und passt für Kunden. Im Alltag sagt man "dare".
lend-euros:
  from: 011fa6
  labels: leihen | mir | zehn | Euro
  keywords: borgen, ausleihen, Geld, Bargeld, schulden, pumpen
  glosses: me = mir | give = gib | en/Lend = leih | fr/Prête = leih | pt/empresta = leih | ja/貸して = leih
  en: Das Englische trennt «lend», verleihen, von "borrow", sich leihen. Viele fragen lieber "can I borrow ten euros?".
  tr: Geld leihen heißt "Schuld geben". Verleihst du einen Gegenstand, etwa ein Buch, sagst du "ödünç" statt «borç».
  es: Das angehängte «-me» bringt eine Silbe mehr. Darum bekommt «préstame» einen Akzent, der die Betonung festhält.
  de: '"Leihen" kann verleihen und sich ausleihen heißen, was das Englische trennt. «Euro» bleibt nach der Zahl im Singular, wie im Türkischen und Italienischen.'
  fr: Das x von «dix» klingt vor «euros» wie ein stimmhaftes s und verbindet beide Wörter.
  it: «Euro» bleibt im Plural unverändert. An die Du-Befehlsform hängt sich «-mi».
  pt: Gesprochen beginnt man in Brasilien mit «me», was die Schulgrammatik nicht gern sieht. In Portugal heißt es "empresta-me".
  ja: Die Form auf «-て» ist allein schon eine freundliche Bitte. Der Betrag steht ohne Partikel direkt davor.
going-to-market:
  from: 35ac0a
  labels: ich | gehen | zu | der | Markt
  keywords: einkaufen, Wochenmarkt, Basar, Besorgungen, Stände, Lebensmittel
  glosses: 'going = gehend | es/Voy = ich-gehe | pt/Vou = ich-gehe | es/al = zum : zu + dem | de/zum = zum : zu + dem | fr/au = zum : zu + dem | it/al = zum : zu + dem | pt/à = zum : zu + dem | en/the = dem'
  en: «I'm going» kann heißen, dass du unterwegs bist oder erst gleich losgehst.
  tr: «Pazar-» ist der Markt im Freien, unser "Basar", und auch der Sonntag. Ein türkischer "market" ist ein Lebensmittelladen.
  es: '"A" und "el" verschmelzen zu «al», wie unser "zum". «Voy» gehört zum Verb "ir", auch wenn man es der Form nicht ansieht.'
  de: «Zum» zieht "zu dem" zusammen, auch in den romanischen Zeilen verschmelzen Präposition und Artikel. «Gehe» legt aber nahe, dass du zu Fuß bist, was deren Verben offenlassen.
  fr: Die Präposition "à" und der Artikel "le" verschmelzen zu «au», gesprochen als einfaches o.
  it: «Al» verbindet "a" und "il". «Vado» ist die unregelmäßige Ich-Form von "andare".
  pt: Der Akzent auf «à» zeigt zwei Wörter in einem, "zu" und "der". Eine «feira» ist ein Wochenmarkt, "mercado" oft ein Lebensmittelladen.
  ja: Wer zu einer Besorgung aufbricht, sagt "ich gehe und komme". «くる» verspricht, dass du zurückkommst.
pants-tight:
  from: 8b2a93
  labels: diese | Hose | sein | eng
  keywords: Jeans, zu klein, Größe, passen, kneift, Kleidung
  glosses: this = diese | en/pants = Hosen | it/pantaloni = Hosen
  en: Auch für eine einzige Hose steht der Plural. In Großbritannien sind «pants» Unterhosen, sag dort also "trousers".
  tr: Allein die Reihenfolge macht den Satz. Mit «dar» vor «pantolon» hieße es nur "diese enge Hose".
  es: «Me queda» sagt, wie dir ein Kleidungsstück sitzt. Eine Hose kann «pantalón» oder "pantalones" heißen.
  de: Eine «Hose» ist im Deutschen ein Singular. Englisch und Italienisch setzen sie hier in den Plural, samt Verb.
  fr: Eine Hose ist wie bei uns ein Singular, "des pantalons" wären mehrere. «Serré» heißt auch ein kleiner, starker Kaffee.
  it: Eine einzige Hose steht im Plural. «Questi» und «stretti» bekommen passend das «-i».
  pt: Ein Akzent trennt «esta», diese, von «está», ist. «Calça» steht in Brasilien im Singular, in Portugal sagt man "calças".
  ja: «きつい» heißt allein schon "ist eng" und beschreibt auch harte Arbeit. Im Laden heißt «ズボン» oft "pantsu".
spent-all:
  from: 57514a
  labels: ich | ausgeben | all | mein | Geld
  keywords: pleite, blank, Bargeld, Budget, ausgeben, nichts übrig
  glosses: en:spent = gab-aus | es:spent = gab-aus | pt:spent = gab-aus | have = habe | the = das | it/tutti = alle | it/i = die | it/miei = meine | it/soldi = Gelder
  en: «All» steht vor «my», wie in "all mein". Mit demselben Verb gibt man im Englischen Geld aus und verbringt Zeit.
  tr: 'Derselbe Buchstabe hat zwei Aufgaben: In «paramı» heißt das m "mein", in «harcadım» "ich".'
  es: '"Gastar" heißt Geld ausgeben, Zeit verbringt man mit "pasar". In weiten Teilen Lateinamerikas heißt Geld "plata", Silber.'
  de: Das «-ge-» des Partizips steht zwischen «aus-» und dem Verb, und das ganze Wort rückt ans Ende. Englisch und die romanischen Sprachen nennen hier das Geld zuletzt.
  fr: «Argent» ist Geld und Silber. «Dépensé» gilt nicht für Zeit, die verbringt man mit "passer".
  it: Das Alltagswort für Geld, «soldi», ist ein Plural. Darum stehen auch «tutti», «i» und «miei» im Plural.
  pt: «Todo» gehört zu einem Nomen und bringt meist den Artikel «o» mit. Ohne Nomen heißt es "gastei tudo".
  ja: Geld wird einfach "benutzt". Die Endung «-ちゃった» fügt hinzu, dass es weg ist und du das ein wenig bereust.
think-about-it:
  from: 75a612
  labels: ich | nachdenken | über | es
  keywords: überlegen, entscheiden, vielleicht, unsicher, später, Bedenkzeit
  glosses: fr:go = gehe
  en: «Think about» heißt sich etwas überlegen. Im Laden ist das oft die höfliche Art zu gehen, ohne etwas zu kaufen.
  tr: Die Endung «-eyim» heißt "lass mich". «Biraz» mildert den Satz, und worüber du nachdenkst, bleibt ungesagt.
  es: Eine Entscheidung abwägen heißt "es denken", ohne Präposition. "Pensar en" bedeutet nur an etwas denken.
  de: «Darüber» packt "über" und "das" in ein Wort, ähnlich wie "y" im Französischen und "ci" im Italienischen. Erst «nach» macht das Denken zum Abwägen.
  fr: Der eine Buchstabe «y» steht für "darüber". «Réfléchir» betont das Abwägen stärker als "penser".
  it: '«Ci» heißt "darüber", und «-ò» heißt "ich werde". Vorsicht: "Ci penso io" bedeutet "ich kümmere mich darum".'
  pt: «Nisso» verschmilzt "em" und "isso", du denkst also "darin". Im Laden genügt oft «vou pensar».
  ja: «-おきます» ergänzt, dass du es für später tust. Das Personal hört darin meist ein höfliches Nein.
handmade:
  from: 0e84f1
  labels: dieser | Teppich | sein | Hand | gemacht
  keywords: Handarbeit, Kunsthandwerk, handgeknüpft, Souvenir, handgewebt, Kelim
  glosses: by = von
  en: '«Handmade» ist Stück für Stück unser "handgemacht": die Hand vorn und keine Präposition.'
  tr: «El yapımı» sind zwei Nomen, wie "Handarbeit", verbunden durch das «-ı» am Ende. Ein «halı» hat einen Flor, Flachgewebe heißt "kilim".
  es: «Hecha» ist weiblich wie «alfombra», ein Wort aus dem Arabischen. «Está» stellt es als Ergebnis der Arbeit dar.
  de: «Handgemacht» ist ein Wort, mit der Hand vorn, wie im Englischen und Japanischen. Die romanischen Zeilen nennen die Hand zuletzt.
  fr: «Fait main», "gemacht Hand", ist die Kurzform von "fait à la main", wie sie Händler und Etiketten verwenden.
  it: «A mano» steht ohne Artikel. «Fatto» richtet sich nach der Sache, eine Tasche wäre also "fatta a mano".
  pt: «Feito» ist das unregelmäßige Partizip von "fazer". Ein «tapete» ist ein Teppich und keine Tapete, Teppichboden heißt in Brasilien "carpete".
  ja: In dieser Zusammensetzung wird "tsukuri", Machen, zu "zukuri". «手作り» sagt man auch von hausgemachtem Essen.
second-is-free:
  from: 78aafd
  labels: das | zweite | sein | gratis
  keywords: kostenlos, umsonst, Angebot, Aktion, zwei für eins, geschenkt
  en: «One» vertritt das Nomen und ist hier keine Zahl. «Free» heißt "gratis" und "frei".
  tr: «İki-» heißt "zwei", «-nci-» macht daraus "zweite", und «-si» ergänzt "davon". Amtlich steht "ücretsiz" statt «bedava».
  es: Kostenlos ist «gratis», "libre" dagegen frei im Sinn von unbesetzt. Auf Schildern heißt dieses Angebot "2x1".
  de: Artikel und Adjektiv genügen, und «das» verrät das Geschlecht der ungenannten Sache. Das Englische ergänzt hier das Stützwort "one".
  fr: Läden sagen lieber «offert», geschenkt, als das schlichte "gratuit". Es ist also mehr als eine Offerte.
  it: «Gratis» ist unveränderlich. Im Restaurant wäre «il secondo» das Hauptgericht.
  pt: Der Artikel allein lässt «segundo» für die Sache stehen. Im Gespräch heißt «grátis» oft "de graça".
  ja: «-目» macht aus «二つ», zwei Stück, "das zweite". «無料» schreibt sich "ohne" und "Gebühr".
where-fitting-room:
  from: 62b06a
  labels: wo | sein | die | Umkleidekabine
  keywords: Umkleide, Anprobe, anprobieren, Kabine, Kleidung, umziehen
  glosses: en/is = ist | es/está = ist | fr/est = ist | it/è = ist | ja/です = ist
  en: Im «fitting room» siehst du, ob etwas passt. In den USA sagt man auch "dressing room", in Großbritannien "changing room".
  tr: Die Endung «-i» verbindet die beiden Nomen zur "Probierkabine". «Nerede» kommt zuletzt und braucht kein "ist".
  es: «Probador» kommt von "probar", probieren. Wer nach dem Ort fragt, nimmt «está», nicht "es".
  de: Das Deutsche benennt die «Umkleidekabine» nach dem Umziehen. Türkisch, Spanisch, Französisch und Japanisch benennen sie hier nach dem Anprobieren.
  fr: Erst kommt die Kabine, dann ihr Zweck. «Essayage» kommt von "essayer", probieren.
  it: «Camerino» ist eine kleine "camera", ein Kämmerchen, und auch die Garderobe im Theater. "Dove" verliert vor «è» sein e.
  pt: Für einen festen Ort steht «fica», das sonst "bleibt" heißt. «Provador» kommt von "provar", anprobieren oder kosten.
  ja: «試着室» schreibt sich "probieren", "anziehen" und "Raum". «どこ» bleibt, wo die Antwort stehen wird, direkt vor «です».
pretty-but-small:
  from: 2ff54f
  labels: es | sein (hübsch) | hübsch | aber | sein (klein) | klein
  keywords: schön, niedlich, Größe, eng, Kleidung, zu klein
  glosses: es/Es = ist | es/es = ist | fr/est = ist | it/È = ist | it/è = ist | pt/É = ist | pt/é = ist
  en: Ein ganzer Teilsatz nach «but» braucht sein eigenes Subjekt, darum steht «it's» zweimal. Kürzer geht auch "it's pretty but small".
  tr: Jedes Adjektiv ist ein ganzer Teilsatz, ohne "es" und "ist". «Ama» steht dazwischen und braucht kein Komma.
  es: «Pero» entspricht "aber". Das andere Wort, "sino", entspricht "sondern", wie in "nicht groß, sondern klein".
  de: Nach «aber» fehlt das zweite «es ist», das Komma ist trotzdem Pflicht. Das Türkische setzt hier keins.
  fr: «Mais» verbindet zwei ganze Teilsätze, jeder mit eigenem «c'est». Nach «c'est» bleiben beide Adjektive männlich, egal worum es geht.
  it: «Ma» verbindet zwei Teilsätze, und keiner braucht ein "es". Bei etwas Weiblichem sagst du "carina" und "piccola".
  pt: «Mas» heißt "aber", "mais" heißt "mehr". In weiten Teilen Brasiliens klingen beide gleich.
  ja: Nach «です» bedeutet «が» so viel wie "aber" und kennzeichnet kein Subjekt. Es schließt den ersten Teilsatz, die Pause kommt also danach.
buy-if-fits:
  from: c0fd0d
  labels: ich | kaufen | es (kaufen) | falls | es (passen) | passen
  keywords: Größe, anprobieren, Kleidung, nehmen, falls, sitzen
  en: Beide Teilsätze meinen die Zukunft, aber nur der Hauptsatz bekommt «'ll». Nach «if» bleibt das Verb im Präsens.
  tr: Die Bedingung kommt zuerst, und "falls" ist die Endung «-sa». «Olur-», sonst "wird", heißt bei Kleidung "passt".
  es: «Si» ohne Akzent heißt "falls", "sí" heißt "ja". Jeder Teilsatz kann vorn stehen, und das Präsens genügt für beide.
  de: «Wenn» gilt für Bedingung und Zeit, was Englisch und die romanischen Sprachen trennen. Und «es» steht zweimal, wie im Englischen.
  fr: 'Eine Bedingung mit «si» steht hier im Präsens, nicht im Futur. Kleidung, die passt, "geht dir": «ça me va».'
  it: «Se» heißt "falls", nicht zu verwechseln mit "sì", ja. Jeder Teilsatz kann vorn stehen, und das Präsens genügt für beide.
  pt: Die Bedingung steht oft vorn. Nach «se» sieht «servir» aus wie ein Infinitiv, ist aber der Konjunktiv Futur.
  ja: Die Bedingung kommt zuerst, und "falls" ist die Endung «-ば», die sie abschließt. Was passt, ist die Größe, nicht das Stück.
