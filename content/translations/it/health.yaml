headache:
  from: cee2e8
  labels: io | avere | testa | dolore
  keywords: emicrania, cefalea, dolore, antidolorifico, aspirina
  glosses: the = la
  en: L'inglese unisce la parte del corpo e il dolore in un solo nome, preceduto dall'articolo «a».
  tr: Il soggetto è la testa. Chi parla compare solo nella desinenza «-ım», mia.
  es: Come in "mi fa male la testa". «Me» dice già di chi è, quindi si usa «la» e non il possessivo.
  de: Un solo composto unisce «Kopf-» (testa) e «-schmerzen» (dolori), di norma al plurale.
  fr: In francese si ha "male alla testa". Cambia la parte del corpo per indicare altri dolori.
  it: Noi nominiamo prima il dolore, e «di» aggiunge dov'è. Inglese e tedesco fanno il contrario, in una parola sola.
  pt: «Estou com», "sto con", è il modo abituale in Brasile di riferire un sintomo.
  ja: «痛い» è un aggettivo che significa già "è doloroso". Qui «です» aggiunge solo cortesia.
need-doctor:
  from: d49ecc
  labels: io | aver bisogno | un | medico
  keywords: dottore, dottoressa, guardia medica, ambulatorio, malato, visita
  glosses: fr/besoin = bisogno
  en: «Need» regge l'oggetto direttamente, senza "di". «Doctor» vale per un uomo e per una donna.
  tr: Il turco dice che il tuo bisogno esiste. Ciò che ti serve prende la desinenza «-a», che significa proprio "a".
  es: «Médico» è il nome della professione. Per rivolgerti a uno di loro di' "doctor" o "doctora", come da noi.
  de: «Arzt» è il mestiere, mentre "Doktor" è soprattutto un titolo. Una donna è una "Ärztin".
  fr: Come da noi, si ha bisogno di qualcosa. «Médecin» è il medico, "médecine" la scienza.
  it: «Bisogno» è un nome, quindi si appoggia a «ho», come in francese. A inglese, spagnolo e tedesco basta un verbo.
  pt: «Preciso», ho bisogno, vuole «de» davanti a un nome. Davanti a un verbo i brasiliani di solito lo omettono.
  ja: Dici che vuoi farti visitare da un medico, con «-たい» per il desiderio. Il letterale "isha ga hitsuyō desu" suona più rigido.
not-feel-well:
  from: ea7e4e
  labels: io | non | sentirsi | bene
  keywords: sto male, malato, malessere, indisposto, malore
  glosses: pt:I-am = sto | pt:am = stare | pt:feeling = sentendo | good-not = buona-non | de/fühle = sento | fr/sens = sento
  en: Qui «well» è un aggettivo che significa "in salute". «Feel» non vuole il riflessivo.
  tr: Si sente «kendimi», sé stessi, in un certo modo. Il "non" è il piccolo «-mi-» in mezzo al verbo.
  es: «Me siento» può significare "mi sento" o "mi siedo". Qui, accanto a «bien», è "mi sento".
  de: Come da noi serve il riflessivo, «mich», ma «nicht» viene dopo. Altrettanto comune è "mir geht es nicht gut".
  fr: «Ne» e «pas» racchiudono pronome e verbo. Senza «me» il verbo spesso riguarda gli odori.
  it: Basta «mi» a distinguere la salute dall'udito di "non sento bene". L'inglese distingue "feel" da "hear", e qui non ha riflessivo.
  pt: Per come stanno in questo momento i brasiliani usano la forma progressiva. In Portogallo si dice "não me sinto bem".
  ja: Il soggetto è la sensazione, che non è buona. L'aggettivo "ii" diventa «よく-» davanti a «-ない».
where-hurts:
  from: 3e535d
  labels: dove | far male | Lei
  keywords: dolore, dolere, medico, visita, ferita
  glosses: your = Suo | to-you = a-Lei | de:does = fa | have = avete
  en: Il paziente non viene nominato. «It» sta per qualunque parte del corpo faccia male.
  tr: L'interrogativo prende la desinenza del possessivo, quindi il medico chiede "il Suo dove fa male?".
  es: Chi sente il dolore è indicato da «le», che è il nostro "Le" di cortesia. A un bambino si chiede "¿dónde te duele?".
  de: Il verbo "wehtun" si spezza in «tut» e «weh», proprio come "fa male".
  fr: Il soggetto è il paziente, che "ha male". Rispondi con "j'ai mal ici" e indica il punto.
  it: Usiamo due parole, «fa male», dove a spagnolo e portoghese basta un verbo. E con «Le» nominiamo il paziente, che l'inglese tace.
  pt: Bastano due parole, perché qui «dói» non ha un soggetto espresso. Indica il punto e rispondi "dói aqui".
  ja: «どこ» è segnato come soggetto, quindi la domanda è "quale punto è doloroso?".
pharmacy-open:
  from: 651186
  labels: essere | la | farmacia | aperta
  keywords: farmacista, medicine, orario, di turno, chiusa
  glosses: opened = aperta | it = essa | opened-is = aperta-è
  en: Per domandare «is» va in testa. Gli americani dicono anche "drugstore", i britannici "chemist's".
  tr: «Mı» trasforma l'affermazione in domanda. Fuori orario cerca la "nöbetçi eczane", la farmacia di turno.
  es: Essere aperti è uno stato passeggero, quindi il verbo è «está». «Abierta» si accorda con il nome che segue.
  de: Le medicine si vendono nella «Apotheke». La "Drogerie" ha cosmetici e vitamine, ma non farmaci con ricetta.
  fr: La domanda formale nomina prima il soggetto, poi lo riprende con «elle» dopo il verbo.
  it: "Le parole sono quelle dell'affermazione: domanda solo la voce. Spagnolo e portoghese hanno la nostra «farmacia», ma con l'accento sulla seconda sillaba."
  pt: La prima parola, «a», è l'articolo "la". In Brasile molte farmacie hanno l'insegna "drogaria".
  ja: «開いています» è una forma verbale. Dice che il negozio ha aperto e così è rimasto.
son-fever:
  from: 4d0064
  labels: mio | figlio | avere | febbre
  keywords: temperatura, bambino, influenza, malato, termometro, pediatra
  glosses: a = una | the = la
  en: Qui l'inglese dice "una febbre", con «a». In Gran Bretagna si sente spesso "has a temperature".
  tr: Il turco dice "la febbre di mio figlio esiste". La parola "ateş" significa sia "febbre" sia "fuoco".
  es: Dopo «tiene», «fiebre» non vuole l'articolo. Per una figlia cambia solo «hijo», che diventa "hija".
  de: L'ordine è il nostro, ma «Fieber» sta senza articolo.
  fr: «De la» è un partitivo, "della febbre", come se fosse una quantità. In «fils» la l è muta e la s si sente.
  it: Diamo l'articolo alla febbre, a differenza di spagnolo e tedesco. Lo omettiamo invece in «mio figlio», come con molti nomi di parentela al singolare.
  pt: Con un sintomo passeggero si "sta con". In Portogallo si dice anche "o meu filho tem febre".
  ja: Il semplice «息子» qui si intende come il figlio di chi parla. Quello di un altro è "musuko-san".
caught-cold:
  from: 9fe906
  labels: io | prendere | un | raffreddore
  keywords: raffreddato, influenza, naso che cola, starnuti, malato
  glosses: en:caught = ho-preso | pulled = ho-tirato | tr/Soğuk = freddo
  en: Con «a», «cold» è il raffreddore. "I got cold" vorrebbe dire solo che ti è venuto freddo.
  tr: Per dire che si è preso il raffreddore si dice alla lettera "prendere freddo", con lo stesso «soğuk» che descrive il tempo. Per il naso che cola si dice "nezle oldum".
  es: Basta un verbo riflessivo, "resfriarse", come "raffreddarsi". Il malanno è "un resfriado".
  de: 'Qui non c''è il verbo "prendere". «Erkältet» risale a "kalt", freddo: ti sei raffreddato.'
  fr: Il verbo è quello di chi acchiappa una palla. «Rhume» è il raffreddore, non un reumatismo.
  it: Noi prendiamo «il raffreddore», mentre inglese, francese e portoghese dicono "un raffreddore". Spagnolo e tedesco qui usano un verbo riflessivo.
  pt: Con «peguei» i brasiliani prendono anche l'autobus. In Portogallo il raffreddore è "uma constipação".
  ja: Prendere il raffreddore è alla lettera "tirarlo". «風邪» suona esattamente come la parola per "vento".
make-appointment:
  from: c8e60f
  labels: io | volere | fissare | un | appuntamento
  keywords: prenotare, visita, medico, dentista, ambulatorio, fissare
  glosses: request = chiedere | es/una = una | pt/uma = una
  en: Davanti a un suono vocalico l'articolo diventa «an». Puoi aggiungere "to make", ma il fissare è sottinteso.
  tr: Come da noi, l'appuntamento si prende. «Randevu» è il francese "rendez-vous" in grafia turca.
  es: Una «cita» può essere dal medico o galante, come il nostro appuntamento. In Argentina si chiede "un turno".
  de: È la stessa formula con cui si ordina al bar. Un «Termin» è un orario fissato, non un appuntamento galante.
  fr: «Prendre rendez-vous» è una formula senza articolo, come "prendere appuntamento". Qui non ha nulla di segreto o galante.
  it: «Vorrei» regge direttamente il nome, come in inglese e tedesco. Le altre lingue qui aggiungono un verbo, come "prendere" o "chiedere".
  pt: La visita dal medico o dal dentista è una «consulta», e la si "segna", come sul calendario.
  ja: La frase resta in sospeso su «が», "ma". Così la richiesta si ammorbidisce e invita l'addetto a proseguire.
am-pregnant:
  from: 874828
  labels: io | essere | incinta
  keywords: gravidanza, dolce attesa, bambino, maternità, gestante
  en: «Pregnant» qui è "incinta", non "pregnante", ed è la parola neutra da usare col medico. "I'm expecting" è un modo più delicato di dirlo.
  tr: La desinenza «-yim» trasforma l'aggettivo in una frase intera. La y tiene separate due vocali.
  es: «Embarazada» significa incinta, non imbarazzata. È uno stato passeggero, quindi vuole «estoy».
  de: «Schwanger» non ha desinenza femminile, perché un aggettivo che da solo completa «bin» non si accorda.
  fr: «Enceinte» è anche un nome che significa "recinto" o "cassa acustica". Qui significa "incinta".
  it: Con «incinta» ci basta "essere", mentre spagnolo e portoghese vogliono "estar". Il giapponese usa un verbo.
  pt: «Grávida» è la parola normale per "incinta". Sui cartelli dei posti riservati leggerai "gestante".
  ja: Il giapponese usa un verbo, "restare incinta", e «-います» dice che il risultato dura ancora.
take-medication:
  from: 61b07f
  labels: Lei | prendere | qualche | farmaco
  keywords: medicine, farmaci, pastiglie, pillole, terapia, medicinali
  glosses: do = aus. | de/Medikamente = farmaci | fr/médicaments = farmaci
  en: Il presente semplice chiede di un'abitudine. In una domanda neutra come questa «any» prende il posto di "some".
  tr: Un farmaco preso regolarmente si "usa". Il singolare nudo «ilaç» copre già ogni tipo e ogni numero.
  es: «Algún» è "alguno" troncato davanti a un nome maschile. «Toma» è la forma per "usted", il nostro Lei.
  de: Il plurale «Medikamente» non ha bisogno di "qualche". La domanda si fa mettendo il verbo in testa.
  fr: Un nome francese sta di rado da solo, quindi qui «des» è obbligatorio, mentre il nostro "dei" si può omettere.
  it: «Qualche» vuole il singolare anche quando pensiamo a più farmaci. Tedesco e francese qui usano il plurale.
  pt: «Remédio» è la parola comune per qualsiasi medicina, comprese quelle con ricetta.
  ja: Per "prendere" una medicina, anche in pastiglie, si usa il verbo "bere". «-でいます» chiede di un'abitudine in corso.
twice-a-day:
  from: 9bc1c4
  labels: prendere | lo | due | volte | al | giorno
  keywords: dose, dosaggio, posologia, medicina, pastiglie, ogni quanto
  glosses: time = volta | you = Lei | es/Tómelo = lo-prenda | en/Take = prenda | tr/alın = prenda | de/Nehmen = prenda | fr/Prenez = prendete | pt/Tome = prenda
  en: «Twice» è "due volte" in una parola, e qui «a» equivale al nostro "al".
  tr: Il turco comincia dal periodo, «günde», "in un giorno", poi conta e chiude con il verbo.
  es: Diversamente dall'italiano, «-lo» si attacca anche all'imperativo affermativo di cortesia. Così "tome" prende l'accento scritto.
  de: Aggiungi «-mal» al numero per contare le volte. Sull'etichetta leggerai "zweimal täglich".
  fr: In un imperativo affermativo «le» segue il verbo con un trattino. «Fois» finisce in s anche al singolare.
  it: 'Con il Lei mettiamo «lo» prima del verbo, con il tu dopo: "prendilo". Nell''imperativo affermativo spagnolo e francese lo mettono dopo in entrambi i casi.'
  pt: Il numero due ha un femminile, «duas», accordato con «vezes». La medicina resta sottintesa.
  ja: 'Il periodo precede il conteggio: "in un giorno, due volte". «-回» è il classificatore delle volte.'
something-for-cough:
  from: bd1ff1
  labels: qualcosa | per | la | tosse | per favore
  keywords: sciroppo, medicina, farmacia, mal di gola, rimedio
  glosses: en:a = una | tr:a = una
  en: Qui «for» significa "per alleviare", come il nostro "per". «Cough» si pronuncia più o meno "cof".
  tr: «İçin», per, segue il nome. «Bir şey», qualcosa, si scrive in due parole.
  es: "Come da noi, un sintomo nominato in generale vuole l'articolo: «la tos»."
  de: In tedesco un rimedio agisce «gegen», contro, il disturbo, che qui non ha bisogno di articolo.
  fr: La x di «toux» è muta, quindi suona proprio come "tout", tutto.
  it: Chiediamo qualcosa "per" la «tosse», con l'articolo. Il tedesco dice "contro" e qui non usa l'articolo.
  pt: I brasiliani spesso nominano il disturbo senza articolo. Nel parlato «para» diventa "pra", e «algo» è spesso "alguma coisa".
  ja: Chiedi alla lettera "qualcosa, medicina della tosse", e «何か» lascia la scelta al farmacista. Il prodotto si chiama "sekidome", fermatosse.
cannot-sleep:
  from: 5ffe08
  labels: io | potere | non | dormire | di | notte
  keywords: insonnia, sveglio, sonno, addormentarsi, fuso orario
  glosses: the = la | at-the = alla
  en: L'inglese dice «at night» senza articolo, anche se dice "in the morning". "Can" vale sia "potere" sia "riuscire".
  tr: Qui, davanti alla negazione «-mı-», "potere" è solo «-ya-». La desinenza di «geceleri» significa notte dopo notte.
  es: «De noche» è proprio il nostro "di notte". Va bene anche "por la noche".
  de: Una «-s» finale trasforma "Nacht" in "di notte". «Kann» manda l'altro verbo in fondo.
  fr: «La nuit» significa "di notte", senza preposizione. Per "non riesco" si dice anche "je n'arrive pas à dormir".
  it: Con «non riesco» diciamo che ci proviamo invano, come il portoghese. Inglese e tedesco qui usano lo stesso verbo di "non posso".
  pt: «Consigo» è il nostro "riesco". L'accento su «à» mostra che preposizione e articolo si sono fusi, come in "alla".
  ja: In questo verbo una sola sillaba, «-れ-», aggiunge "potere". "Nemurimasen" vorrebbe dire soltanto che non dormi.
feel-better:
  from: a855d8
  labels: io | sentirsi | meglio | oggi
  keywords: guarito, guarigione, migliorare, ripreso, salute
  glosses: good = bene | am = stare | pt:I-am = sto | feeling = sentendo | fr/sens = sento
  en: «Better» è il comparativo irregolare di "well", come "meglio". Può indicare un miglioramento o la piena guarigione.
  tr: Qui non c'è una parola apposta per "meglio". «Daha», più, va semplicemente davanti a «iyi».
  es: «Mejor» è sia "meglio" sia "migliore". Contiene già l'idea di "più", quindi nella lingua standard non vuole "más".
  de: Per "sto meglio" il tedesco dice alla lettera "a me va meglio". Con «heute» in testa il verbo resta comunque al secondo posto.
  fr: «Mieux» è il nostro "meglio". "Meilleur", migliore, qui non va bene.
  it: Per la salute usiamo "stare", senza riflessivo. E distinguiamo "meglio" da "migliore", che in inglese e spagnolo sono una parola sola.
  pt: In Brasile «me» sta tra l'ausiliare e il gerundio. Nel parlato «estou» si riduce spesso a "tô".
  ja: Gli aggettivi non hanno comparativo. Il miglioramento lo esprime «よくなった», "è diventato buono".
twisted-ankle:
  from: 1d951f
  labels: io | storcere | mia | la | caviglia
  keywords: storta, distorsione, slogatura, piede, gonfia, infortunio
  glosses: my = mia | en:twisted = ho-storto | ja:twisted = ho-storto | it:am = essere | es/el = il | de/den = il | pt/o = il
  en: Qui, per la propria caviglia, l'inglese usa il possessivo «my». "The ankle" sembrerebbe la caviglia di un altro.
  tr: La caviglia è, alla lettera, il "polso del piede". La k di "bilek" si ammorbidisce in ğ davanti alla desinenza per "mio".
  es: Come da noi, «me» dice di chi è la caviglia, che quindi prende il semplice «el».
  de: «Mir» indica il proprietario, e il participio va in fondo. Per la storta in sé di' "ich bin umgeknickt".
  fr: Come da noi, il riflessivo forma il passato con «suis». Ma «tordu» non cambia per una donna, perché l'oggetto lo segue.
  it: «Mi» corrisponde al possessivo inglese "my" e impone l'ausiliare «sono». Anche il tedesco usa il pronome, ma con "avere".
  pt: 'Basta l''articolo «o», senza riflessivo: si intende che la caviglia è tua. Molti dicono solo "torci o pé", il piede.'
  ja: «足首» è la caviglia, e si scrive con i caratteri di "piede" e "collo". Allo stesso modo il polso, "tekubi", unisce "mano" e "collo".
breathe-deeply:
  from: 0074eb
  labels: respirare | profondamente
  keywords: respiro, inspirare, polmoni, visita, a fondo
  glosses: you = Lei | en/Breathe = respiri | tr/alın = prenda | es/Respire = respiri | de/Atmen = respiri | fr/Respirez = respirate | pt/Respire = respiri
  en: Il verbo «breathe» ha una vocale lunga e una e finale. Il nome "breath", respiro, non ha né l'una né l'altra.
  tr: Respirare è alla lettera "prendere respiro", con «derin» davanti. La desinenza «-ın» rende cortese l'ordine.
  es: Qui l'aggettivo «hondo» fa da avverbio, senza cambiare. In America Latina è comune anche "respire profundo".
  de: Il verbo "einatmen" si spezza e lascia «ein» in fondo. Con "aus" al suo posto significa espirare.
  fr: Il suffisso «-ment» forma l'avverbio, come il nostro "-mente". Un medico può dire anche "respirez à fond".
  it: In questo verbo la «-i» basta a fare l'imperativo di cortesia, mentre il tedesco deve aggiungere il pronome. Spagnolo e portoghese qui usano una "-e".
  pt: «Fundo» non ha bisogno del suffisso degli avverbi. La stessa frase si dice per calmare qualcuno.
  ja: '«深呼吸» è un solo nome di tre caratteri: "profondo", "espirare" e "inspirare". «して», fare, ne fa un verbo.'
is-serious:
  from: ef4803
  labels: essere | esso | grave
  keywords: serio, pericoloso, preoccupante, diagnosi, gravità
  glosses: a = una | bad = brutto
  en: Di una malattia, «serious» significa grave. Di una persona, che non scherza.
  tr: Il turco chiede "una cosa seria?". "Ciddi mi?" da solo è spesso un sorpreso "davvero?".
  es: «Es grave» riguarda la malattia. "Está grave" dice che è grave il paziente.
  de: «Schlimm» è la parola comune per ciò che è brutto e preoccupante. "Seriös" significa invece "affidabile".
  fr: La domanda la fa il tono che sale. La risposta che speri è "ce n'est pas grave", che significa anche "non fa niente".
  it: A «è grave» non serve un soggetto, come in spagnolo e portoghese. Inglese, tedesco e francese qui ne mettono uno.
  pt: «Grave» è la scelta sicura, perché "é sério?" di solito significa "dici sul serio?".
  ja: Una malattia grave è alla lettera "pesante". Un caso lieve è "keishō", leggero.
without-prescription:
  from: 9b11dd
  labels: io | non | avere | ricetta
  keywords: prescrizione, farmacia, medicina, da banco, impegnativa
  glosses: a = una | de/kein = nessun
  en: L'articolo «a» resta anche dopo la negazione. I farmaci da banco si vendono "over the counter".
  tr: «Yok» è "non c'è" in una parola sola. Con «-m», mia, sul nome, dice che tu non ce l'hai.
  es: Come da noi, «receta» è sia medica sia di cucina. Dopo «no tengo» non ha bisogno di articolo.
  de: «Kein» sta per "non un". Come la nostra ricetta, il «Rezept» può essere del medico o di cucina.
  fr: Dopo questa negazione "une" lascia il posto a «d'». Il foglio del medico è una «ordonnance», un ordine.
  it: Diciamo «la ricetta» con l'articolo determinativo, dove spagnolo e portoghese qui non ne usano. Inglese e francese hanno un'altra parola per quella di cucina.
  pt: «Receita» qui è la ricetta del medico, ma è anche quella di cucina, e significa pure "entrate". Nel dubbio di' "receita médica".
  ja: Avere qualcosa con sé è "tenerlo". Nelle frasi negative «は» sostituisce spesso la particella dell'oggetto.
quit-smoking:
  from: 83297b
  labels: io | smettere | fumare
  keywords: sigarette, fumo, tabacco, fumatore, smettere
  glosses: en/quit = ho-smesso | ja/やめた = ho-smesso
  en: «Quit» è uguale al passato e al presente. L'abitudine che lasci prende «-ing», senza "di".
  tr: Si lascia la sigaretta, quindi il verbo "fumare" non serve. Quando serve, in turco per "fumare" si usa il verbo "bere".
  es: «Dejé» da solo significa di solito "lasciai". Con «de» e un verbo significa "ho smesso".
  de: «Aufgehört» contiene il verbo "hören", sentire, ma con «auf-» significa "smesso".
  fr: «De» lega "smettere" al verbo seguente, come il nostro "di". "Quitter" si usa per lasciare luoghi e persone.
  it: «Smesso» si lega all'infinito con «di», come in spagnolo, francese e portoghese. Turco e giapponese qui non dicono "fumare", ma nominano la sigaretta.
  pt: La preposizione conta. Con "para" al posto di «de» ti saresti fermato per fumare.
  ja: Qui l'oggetto di "smettere" è la sigaretta, non il fumare. «タバコ», preso dal portoghese, è la parola comune per le sigarette.
should-rest:
  from: 949e22
  labels: tu | dovere | riposarsi
  keywords: riposo, riposare, rilassarsi, sdraiarsi, stanco, consiglio
  glosses: yourself = ti | de/ausruhen = riposare | fr/reposer = riposare
  en: «Should» dà un consiglio, come "dovresti", e il verbo segue senza "to". "Rest" è riposare, non restare.
  tr: Una parola sola somma «dinlen-» (riposare), «-meli-» (dovere) e «-sin» (tu).
  es: «Descansar», riposare, è "cansar", stancare, con il prefisso di senso contrario «des-». «Deberías» è il nostro "dovresti".
  de: Il verbo è riflessivo, come "riposarsi". «Solltest» è un consiglio, mentre "sollst" riferisce un ordine.
  fr: «Te reposer» è "riposarti", con il pronome prima dell'infinito anziché attaccato in fondo.
  it: Il condizionale trasforma un obbligo in un consiglio. E agganciamo «-ti» all'infinito, dove inglese e spagnolo qui non hanno riflessivo.
  pt: «Deveria» è il condizionale di "dovere". Parlando è spesso sostituito dall'imperfetto "devia".
  ja: Il consiglio è un confronto, alla lettera "il lato in cui hai riposato è buono". Il verbo è al passato, anche se il riposo deve ancora venire.
threw-up:
  from: f46fb4
  labels: io | vomitare | questa | mattina
  keywords: vomito, nausea, rimettere, stomaco, intossicazione
  glosses: ja:vomited = ho-vomitato
  en: «Threw up», alla lettera "gettai su", significa "ho vomitato". "Vomited" è più clinico.
  tr: Attento alle vocali di «kustum». Con i puntini, "küstüm" significa "mi sono offeso".
  es: «Mañana» come avverbio è "domani", ma dopo «esta» è "mattina". Per un fatto di oggi la Spagna direbbe "he vomitado".
  de: '"Stamattina" è «heute früh», alla lettera "oggi presto", oppure "heute Morgen". Fuori dallo studio medico si dice "ich habe mich übergeben".'
  fr: «Vomi», vomitato, è la parola comune, a casa come dal medico. Questo verbo forma il passato con «ai», ho.
  it: «Sta-» è un "questa" accorciato e saldato al nome. Inglese, spagnolo e francese tengono le due parole separate.
  pt: I brasiliani dicono «hoje de manhã», "oggi di mattina". "Esta manhã" da loro suona più formale.
  ja: «今朝» si scrive "ora" più "mattina", ma ha la lettura speciale "kesa". Non richiede particelle.
feel-dizzy:
  from: 628259
  labels: io | sentirsi | stordito
  keywords: capogiro, vertigini, giramento, svenire, mancamento
  glosses: does = fa | fr/des = dei
  en: «Dizzy» vale sia per la stanza che gira sia per il sentirsi mancare. Nel secondo caso puoi dire "lightheaded".
  tr: Come noi, il turco dice che la testa gira. Il soggetto è la testa, quindi non serve un verbo come "sentirsi".
  es: «Mareado» qui è chi ha un capogiro. Risale a "mar", mare, e vale anche per il mal di mare o d'auto. Una donna dice "mareada".
  de: Questa frase non ha soggetto. Il capogiro semplicemente è «mir», a me.
  fr: Il plurale «des vertiges» indica i capogiri. "J'ai le vertige" si dice su un balcone alto.
  it: Per noi il soggetto è «la testa», e «mi» dice a chi gira. Inglese, spagnolo e portoghese qui descrivono la persona con un aggettivo.
  pt: Con «estou», «tonto» significa che ti gira la testa. Con "sou" significa sciocco. Una donna dice "tonta".
  ja: «がします» riferisce una sensazione che ti arriva. Odori, suoni e brividi usano lo stesso schema.
open-mouth:
  from: 178896
  labels: aprire | Sua | la | bocca
  keywords: dentista, gola, denti, visita, medico
  glosses: your = Sua | you = Lei | open = aperto | en/Open = apra | tr/açın = apra | es/Abra = apra | de/Machen = faccia | fr/Ouvrez = aprite | pt/Abra = apra | de/den = il
  en: L'inglese dice di chi è la bocca, anche quando è ovvio. Un dentista dice solo "open wide".
  tr: La parola "ağız" perde la seconda vocale quando si aggiunge «-ınız-», il "Suo" di cortesia.
  es: Come da noi basta «la», perché è ovvio di chi è la bocca. A un bambino si dice "abre la boca".
  de: Nel tedesco di tutti i giorni "aprire" è alla lettera "fare aperto", e «auf» va in fondo. Con "zu" al suo posto significa "chiudere".
  fr: Quando muovi una parte del tuo corpo il francese di solito usa l'articolo, qui «la», proprio come noi.
  it: «Apra» è l'imperativo di cortesia. Non diciamo di chi è la «bocca», a differenza di inglese e turco.
  pt: Parlando, l'articolo «a» si fonde con la fine di «abra». In tono informale i brasiliani dicono "abre a boca".
  ja: Il carattere «口» è il disegno di una bocca aperta. Anche l'istruzione di un medico può finire con «ください».
bee-stung:
  from: 45fa66
  labels: una | ape | pungere | mi
  keywords: puntura, vespa, insetto, pungiglione, allergia, gonfiore
  glosses: stung = punse | de:stung = punto | fr:stung = punto
  en: «Stung» è il passato di "sting". In inglese le api pungono, ma le zanzare "mordono".
  tr: Quale ape fosse non importa, quindi «arı» sta da solo, subito prima del verbo e dopo «beni».
  es: Come da noi, l'ape è la novità e va in fondo, pur essendo il soggetto. Lo stesso verbo vale per le zanzare.
  de: La vittima può stare in testa, perché la forma «mich» la segna già come oggetto.
  fr: «M'» precede entrambe le parti del verbo. Una donna scrive "piquée", che suona uguale.
  it: Mettiamo «un'ape» in fondo perché è la novità, come lo spagnolo. Inglese e francese qui cominciano dal soggetto.
  pt: 'In Brasile «me» precede il verbo. In Portogallo si attacca in fondo: "picou-me".'
  ja: Le disavventure si raccontano spesso dal lato della vittima, al passivo. «に» segna il colpevole, e «ハチ» comprende anche le vespe.
am-diabetic:
  from: 4afe26
  labels: io | essere | diabetico
  keywords: diabete, insulina, glicemia, diabetica, malattia
  en: Qui «diabetic» è un aggettivo, quindi non ha articolo. Molti preferiscono "I have diabetes".
  tr: L'espressione comune è alla lettera "malato di zucchero". I medici usano anche la parola "diyabet".
  es: Questa condizione duratura vuole «soy» anziché "estoy". Una donna dice "diabética".
  de: Il tedesco usa un nome senza articolo, come per le professioni. Una donna dice "Diabetikerin".
  fr: «Diabétique» finisce già in e, quindi è uguale per un uomo e per una donna.
  it: La nostra desinenza rivela che parla un uomo, mentre in inglese e francese non si capisce. Il giapponese qui nomina solo la malattia.
  pt: Qui «sou» indica una condizione duratura, mentre un malanno passeggero vuole "estou". Una donna dice "diabética".
  ja: Nomini la malattia e aggiungi «です». I suoi tre caratteri significano "zucchero", "urina" e "malattia".
wash-hands:
  from: 91905c
  labels: lavare | tue | le | mani
  keywords: sapone, lavarsi, igiene, germi, pulire
  glosses: your = tue | yourself = ti | en/Wash = lava | tr/yıka = lava | de/Wasch = lava | fr/Lave = lava | pt/Lava = lava
  en: L'imperativo è la semplice forma base. Al posto del nostro "ti" serve «your», tranne sui cartelli, dove può bastare "wash hands".
  tr: '«El-», mano, è seguito da tre suffissi: «-ler-» per il plurale, «-in-» per "tuo" e «-i» per l''oggetto.'
  es: Come da noi, «-te» sul verbo dice di chi sono le mani. «Manos» è femminile nonostante la o, quindi vuole «las».
  de: «Dir», a te, indica il proprietario delle mani. "Wasch dich" significherebbe "lavati".
  fr: Dopo un imperativo affermativo il pronome "te" diventa «toi», e come da noi rende inutile il possessivo.
  it: In «lavati» è il pronome a dire di chi sono le mani. Inglese e turco usano invece il possessivo.
  pt: Non servono né il possessivo né il riflessivo. «Lava» è l'imperativo del parlato, e sui cartelli si legge "lave".
  ja: «手» è una mano o entrambe, perché i nomi non hanno bisogno del plurale. Chiudere con «-て» fa una richiesta informale.
hurts-walking:
  from: e14153
  labels: esso | far male | quando | io | camminare
  keywords: dolore, gamba, piede, ginocchio, zoppicare, camminare
  glosses: does = fa | walking = camminare
  en: Qui «when» significa "ogni volta che". Il soggetto «it» ti evita di nominare il punto dolente.
  tr: Il suffisso «-yünce» significa "quando". Non prende desinenze personali, quindi chi cammina è sottinteso.
  es: '«Al caminar» è "quando cammino", alla lettera "al camminare". Chi parla compare solo in «me»: è a lui che fa male.'
  de: Qui «wenn» significa "ogni volta che". «Laufe» può voler dire "corro", ma nel parlato è spesso "cammino".
  fr: Qui «marche» è il normale camminare, non marciare. «Ça fait mal» è il nostro "fa male", con un soggetto in più.
  it: Né "fa" né «cammino» hanno un pronome, perché basta la forma del verbo. Inglese, tedesco e francese mettono un soggetto a entrambi i verbi.
  pt: Qui «ando» significa "cammino". Seguito da "de ônibus" o "de bicicleta" vuol dire "vado in".
  ja: «と» segue il verbo e dice che una cosa porta regolarmente all'altra. La causa deve venire per prima.
eyes-itch:
  from: d48870
  labels: miei | gli | occhi | prudere
  keywords: prurito, allergia, polline, collirio, irritati, bruciore
  glosses: my = miei | that = che | are = stanno | en/itch = prudono | es/pican = prudono | de/jucken = prudono | fr/démangent = prudono
  en: Gli occhi sono il soggetto di «itch», con il possessivo al posto del nostro "mi". "My eyes are itchy" dice lo stesso con un aggettivo.
  tr: Il verbo resta al singolare, come di solito accade quando un soggetto plurale non è umano.
  es: «Pican», prudono, è plurale perché il soggetto sono gli occhi, in fondo. Lo stesso verbo descrive il cibo piccante.
  de: 'Puoi anche cominciare dal pronome, come in italiano: "mir jucken die Augen". La j di «jucken» si legge come la i di "ieri".'
  fr: 'Il francese parlato riferisce il sintomo così: "ho gli occhi che prudono". «Yeux» è il plurale irregolare di "œil".'
  it: Usiamo "mi" e l'articolo «gli», con il soggetto in fondo, come lo spagnolo. Inglese e tedesco qui cominciano da "i miei occhi".
  pt: In Brasile un solo verbo, "coçar", significa sia "prudere" sia "grattare". In Portogallo si dice "tenho comichão nos olhos".
  ja: «かゆい» è un aggettivo, "che prude". Nulla indica se si tratta di un occhio o di entrambi.
insurance-covers:
  from: 9ff55b
  labels: mia | assicurazione | coprire | lo
  keywords: polizza, copertura, rimborso, spese, sanitaria
  glosses: my = mia
  en: Qui «cover» significa "pagare", come "coprire". «Does» prende la desinenza della terza persona, e il verbo principale resta nudo.
  tr: Per "coprire" una spesa si usa il verbo di chi accoglie un ospite. "Sigorta", assicurazione, è anche il fusibile.
  es: L'oggetto «lo» va in testa e il soggetto in fondo. «Seguro» qui è l'assicurazione; come aggettivo significa "sicuro".
  de: Il tedesco chiede semplicemente se l'assicurazione paga. Il breve oggetto «das» si infila prima del soggetto.
  fr: «Assurance» è femminile, ma davanti a vocale "ma" diventa «mon».
  it: A «mia» serve l'articolo, che le altre lingue qui non usano. E «lo» precede il verbo, mentre in inglese lo segue.
  pt: «Seguro» va bene per l'assicurazione di viaggio. I brasiliani chiamano la propria copertura sanitaria "plano" o "convênio".
  ja: Chiedi se l'assicurazione "fa effetto", con il verbo che si usa per una medicina che funziona.
broke-arm:
  from: 6e4c36
  labels: lei | rompere | suo | il | braccio
  keywords: frattura, rotto, osso, gesso, incidente, fratturato
  glosses: her = suo | it:is = essere
  en: «She» è il soggetto anche se è stato un incidente. Al posto del nostro "si" c'è «her», che qui indica il braccio di lei stessa.
  tr: Qui nulla indica il genere, quindi vale anche per un uomo. La terza persona non aggiunge desinenze a «kırdı».
  es: Come da noi, «se» dice che il braccio è il suo. Con "le" al suo posto lei avrebbe rotto il braccio a un altro.
  de: «Sich» mostra che il braccio è suo, ma l'ausiliare è "avere". «Hat» ti dice che «sie» è "lei" e non "loro".
  fr: A differenza di "rotta", «cassé» non va al femminile, perché la cosa rotta è il braccio, nominato dopo. In «bras» la s è muta.
  it: 'Solo la «-a» di «rotta» dice che è una donna: qui accordiamo con il soggetto. Il francese qui non accorda, ma dice "elle".'
  pt: Con il semplice «o», senza riflessivo, si intende che il braccio è suo. In Portogallo si dice "partiu o braço".
  ja: «骨折», frattura, si scrive "osso" più "rompere". «彼女», lei, può significare anche "fidanzata", perciò spesso si usa il nome.
drink-water:
  from: ca7ac5
  labels: bere | molta | acqua
  keywords: idratarsi, liquidi, disidratato, sete, tanta, bere
  glosses: you = Lei | take = prenda | en/Drink = beva | tr/için = beva | de/Trinken = beva | fr/Buvez = bevete | pt/Beba = beva
  en: «Plenty» significa quanto basta e anche di più. Davanti a un nome vuole «of».
  tr: Qui «için» è l'imperativo di cortesia "beva". Si scrive proprio come la parola che significa "per".
  es: In America Latina le bevande si "prendono", mentre la Spagna preferisce "beba". «Mucha» mostra che «agua» è femminile, nonostante "el agua".
  de: L'imperativo di cortesia conserva «Sie» dopo il verbo. «Viel» di solito non prende desinenze davanti a ciò che non si conta.
  fr: «Beaucoup» vuole "de" senza articolo, qui ridotto a «d'». Le tre vocali di «eau» fanno un solo suono, o.
  it: «Molta» è un aggettivo e si accorda con «acqua». Inglese e francese qui usano un'espressione invariabile seguita da "di".
  pt: In Brasile «bastante» di solito significa "molto", non solo "abbastanza".
  ja: Qui la quantità va con il verbo, dopo il nome e la sua particella. «水» è l'acqua fredda; quella calda è "oyu".
nearest-hospital:
  from: e8d6ef
  labels: dove | essere | il | vicino | più | ospedale
  keywords: pronto soccorso, clinica, medico, emergenza, guardia medica
  glosses: en/is = è | es/está = è | de/ist = è | fr/est = è | ja/です = è
  en: Un aggettivo breve di solito fa il superlativo con «-est». Quelli lunghi richiedono una parola a sé, come in "most modern".
  tr: «En» davanti a un aggettivo significa "il più". L'interrogativo va in fondo, proprio dove starebbe la risposta.
  es: Come da noi, «más» serve per comparativo e superlativo. È l'articolo «el» davanti al nome a dare "il più".
  de: «Nächste» è "nah", vicino, al superlativo, e significa anche "prossimo". «Krankenhaus», l'ospedale, è alla lettera "casa dei malati".
  fr: Diversamente dall'italiano, qui l'articolo compare due volte. Il secondo, «le», fa di «plus» un superlativo.
  it: A fare di «più» un superlativo basta l'articolo davanti a «ospedale». Il francese lo ripete, inglese e tedesco qui usano un suffisso.
  pt: «Fica» è il verbo abituale per dire dove sorge un edificio. Qui «próximo» significa "vicino"; prima di un nome, di solito "prossimo".
  ja: «一番», "numero uno", è il modo di dire "il più". Non confondere «病院», "byōin", con "biyōin", il parrucchiere.
tooth-hurts:
  from: d1c8af
  labels: mio | un | dente | far male
  keywords: mal di denti, dentista, carie, dolore, molare
  glosses: does = fa | is = sta | fr/une = una
  en: L'inglese dice «my tooth», il mio dente, anche se ne hai molti. Il plurale è l'irregolare "teeth".
  tr: La desinenza «-im» è "mio". Non togliere il puntino alla prima i, perché "dış" significa "esterno".
  es: Come da noi, il dente è il soggetto ma va in fondo, e «me» dice di chi è. Un molare è "una muela".
  de: Il verbo "wehtun" si spezza in «tut» e «weh», come "fa male". Per il mal di denti in generale di' "ich habe Zahnschmerzen".
  fr: 'Il soggetto è "io": alla lettera "ho male a un dente". Per il mal di denti in generale di'' "j''ai mal aux dents".'
  it: Il dente va in fondo, e «mi» rende inutile il possessivo. Inglese, tedesco e portoghese qui cominciano da "il mio dente".
  pt: Per un dolore di questo momento i brasiliani usano la forma progressiva «está doendo». In Portogallo si dice "dói-me um dente".
  ja: «歯» è un dente o più d'uno. «痛い» è un aggettivo, quindi non serve un verbo per "far male".
come-back-if-hurts:
  from: 1ae5fa
  labels: tornare | se | esso | far male
  keywords: ritornare, controllo, dolore, visita, medico
  glosses: back = indietro | to-you = a-Lei | you = Lei | pt/doer = farà-male | pt/Volte = torni | es/Vuelva = torni | en/Come = venga | tr/gelin = venga | de/Kommen = venga | fr/Revenez = tornate
  en: Qui dopo «if» il verbo resta al presente anche per il futuro. Le due metà della frase si possono scambiare.
  tr: '"Se" è il suffisso «-sa» sul verbo. Prima viene la condizione, in fondo l''imperativo.'
  es: 'Attenzione: «si» è il nostro "se", mentre "sí" con l''accento è "sì". Qui lo segue il presente, anche per il futuro.'
  de: «Wenn» manda il suo verbo in fondo, quindi «wehtut» resta in un pezzo solo. Da sola la frase sarebbe "es tut weh".
  fr: In questa condizione «si» vuole il presente, non il futuro. «Re-» aggiunge "di nuovo" a «-venez», venga.
  it: Ci basta «torni», dove inglese e tedesco usano "venire" più un avverbio. La frase con «se» può stare dopo; turco e giapponese qui la mettono prima.
  pt: Dopo questo «se», ciò che può ancora accadere vuole il congiuntivo futuro. Qui è identico all'infinito, «doer».
  ja: Il suffisso «-たら» significa "se" e chiude la condizione, che precede la richiesta.
