going-home:
  from: 5a9f5d
  labels: io | andare | a | casa
  keywords: rientrare, tornare, rincasare, andarsene, me ne vado
  glosses: going = andando | go-back = rientro | the = la | return = tornare
  en: Dopo «going», «home» da solo non vuole "to", anche se si va "to school" e "to work".
  tr: La desinenza «-e» fa le veci di "a". In questo verbo, davanti a vocale, la radice "git-" si ammorbidisce in «gid-».
  es: Con «me» il semplice andare diventa "me ne vado". Come da noi, senza articolo «casa» è la propria.
  de: «Nach Hause» è verso casa. Una volta arrivato sei "zu Hause".
  fr: «Rentre» è il verbo per tornare dove abiti, come "rientro", quindi spesso basta «je rentre».
  it: Il nostro «a casa» vale sia per andarci sia per starci. Tedesco, spagnolo e portoghese cambiano preposizione.
  pt: «Para» fa pensare che vai in un posto per restarci. Nel parlato si riduce a "pra".
  ja: Per andare a casa propria di solito non si dice "andare". «帰る» significa tornare al luogo a cui si appartiene.
turn-off-light:
  from: f46677
  labels: potere | tu | spegnere | la | luce
  keywords: lampada, buio, interruttore, spegni, dormire
  glosses: Q-you = Q-tu | can-you = puoi | de/das = il
  en: Le due parti di «turn off», spegnere, si possono separare, quindi va bene anche "turn the light off".
  tr: Per spegnere la luce si usa il verbo "chiudere", come per le porte. La desinenza dell'oggetto in «ışığı» indica una luce precisa.
  es: «Apagar» significa spegnere, non appagare. Vale per una candela, un fuoco e tutto ciò che è elettrico.
  de: «Kannst» manda l'altro verbo in fondo, dove «aus-» (spento) e «-machen» (fare) si scrivono uniti.
  fr: Tra amici una domanda tiene l'ordine dell'affermazione. «Éteindre», spegnere, è parente del nostro "estinguere".
  it: Con «spegnere» ci basta un verbo, per luci e fiamme. Inglese e tedesco qui uniscono un verbo generico a una particella.
  pt: «Apagar» è "spegnere" per luci e fiamme, e significa anche "cancellare". Per la TV o il telefono di' "desligar".
  ja: La luce di una stanza è semplicemente «電気», elettricità. «もらえる» chiede se puoi ricevere il favore.
take-off-shoes:
  from: 20da5f
  labels: per favore | togliere | Sue | le | scarpe
  keywords: togliersi, pantofole, ciabatte, ospite, ingresso, scalzi
  glosses: your = Sue | fr:your = vostre | you = Lei | es/los = i | de/die = i | pt/os = i
  en: Con «your» l'inglese dice di chi sono le scarpe, anche se è ovvio.
  tr: Una parola sola somma «ayakkabı-» (scarpa), «-lar-» (plurale), «-ınız-» (Suo) e la desinenza dell'oggetto.
  es: Come il nostro "si", «-se» dice di chi sono le scarpe, quindi basta l'articolo «los». Ma si attacca in fondo al verbo.
  de: Il verbo "ausziehen" si spezza attorno all'oggetto. «Sie» fa parte dell'imperativo di cortesia, e di chi siano le scarpe è ovvio.
  fr: Il francese usa il possessivo «vos» dove noi abbiamo "si". È uguale per un ospite o per tanti.
  it: È «si» a dire di chi sono le scarpe, dove inglese e francese qui usano il possessivo. Con il Lei precede il verbo, con il tu lo segue.
  pt: 'Basta l''articolo «os», senza riflessivo: nessuno penserebbe alle scarpe di un altro. "Tirar" qui è togliere.'
  ja: «脱いで» vale solo per ciò che si indossa. In una casa giapponese le scarpe si tolgono appena dentro la porta.
make-yourself-home:
  from: c66d39
  labels: sentirsi | come | a | casa
  keywords: accomodarsi, benvenuto, ospite, comodo, a proprio agio
  glosses: your = Sua | you = voi | de:you = Lei | do = fate | en/yourself = sé-stesso | en/Make = faccia | de/Fühlen = senta | tr/hissedin = senta
  en: Una frase fatta, alla lettera "fa' te stesso a casa". Invita l'ospite a rilassarsi e a non chiedere più permesso.
  tr: '«Evinizde» è un''intera espressione in una parola: "casa", "Sua", "a". Spesso si aggiunge dopo "gibi", come.'
  es: «Siéntase» significa "si senta". Cambia una vocale, "siéntese", e hai detto "si sieda".
  de: Il verbo è riflessivo, con «sich», come "sentirsi". «Zu» spesso indica il moto, ma in «zu Hause» lo stato.
  fr: La paroletta «chez» significa "a casa di", quindi non serve un nome per la casa.
  it: Noi invitiamo a "fare", come i francesi, dove spagnolo, tedesco, portoghese e turco qui dicono "sentirsi". Il possessivo segue «casa» e non ha articolo.
  pt: Un trattino lega «-se» al verbo. Chi ospita dice anche "fique à vontade", stia a suo agio.
  ja: Di casa non si parla. Chi ospita chiede semplicemente di rilassarsi, e «どうぞ» ne fa un invito.
dinner-ready:
  from: 510932
  labels: la | cena | essere | pronta
  keywords: a tavola, è pronto, mangiare, pasto, servita
  glosses: tr/hazır = pronto | de/Das = il | de/fertig = pronto | fr/Le = il | pt/O = il
  en: I pasti di ogni giorno di solito non hanno articolo. "The dinner" indica una cena precisa, per esempio un evento.
  tr: «Yemek» è un pasto qualsiasi, e anche il verbo "mangiare". Il nome completo della cena è "akşam yemeği".
  es: Con «está», «lista» significa "pronta". Con "es" significherebbe "sveglia, furba".
  de: La chiamata a tavola è uguale a ogni ora. Per nominare la cena di' "Abendessen".
  fr: In Francia «dîner» è la cena, ma in Québec e in Belgio spesso è il pranzo.
  it: «Pronta» si accorda con «cena», che qui ha l'articolo, a differenza dell'inglese. Per uno spagnolo "pronto" significa "tra poco".
  pt: «Jantar» è sia "cena" sia il verbo "cenare". L'articolo «o» ne fa un nome.
  ja: «ご飯» è il riso cotto, e quindi qualsiasi pasto. Il passato «できた» dice che si è appena finito di cucinare.
wash-dishes:
  from: 29db73
  labels: io | lavare | i | piatti
  keywords: stoviglie, rigovernare, faccende, lavello, lavandino, pulire
  glosses: fr:go = vado | de/das = il | fr/la = la | pt/a = la
  en: «I'll» fa un'offerta sul momento. Come "piatti", «dishes» comprende anche pentole, bicchieri e forchette.
  tr: «Bulaşık-» è una parola apposta per i piatti sporchi. «Ben» sta subito prima del verbo per sottolineare chi lo farà.
  es: Dire «yo» è il modo di offrirsi. Come da noi, un'offerta così vuole il presente.
  de: Vestiti e mani vogliono "waschen", i piatti di solito "spülen". «Geschirr» è un singolare per tutta la pila.
  fr: Lavare i piatti è «faire la vaisselle», con "fare", e il singolare «vaisselle» li comprende tutti. «Vais» forma un futuro vicino.
  it: Ci basta mettere «io» dopo il verbo per dire "ci penso io". Inglese e francese qui tengono il pronome prima del verbo.
  pt: Il singolare «louça» è tutto ciò che sta nel lavello. In Portogallo è spesso "loiça".
  ja: «私が» si dice perché il punto è chi lo farà. I piatti vengono per primi, come tema.
lock-door:
  from: 00d58e
  labels: tu | chiudere a chiave | la | porta
  keywords: serratura, chiavi, mandata, sicurezza, chiudere
  glosses: did = aus. | by = a | pt:locked = hai-serrato
  en: «Did» porta sia la domanda sia il passato, quindi «lock», chiudere a chiave, resta alla forma base.
  tr: Il nome «kilit-» (serratura) diventa verbo con «-le-». In questo passato «mi» segue la desinenza della persona.
  es: Come da noi si chiude con la chiave. Senza «con llave» chiedi solo se la porta è chiusa.
  de: Il semplice "geschlossen" è "chiuso". Con il prefisso «ab-» significa "chiuso a chiave".
  fr: Il modo comune di dirlo è "fermer à clé", come da noi, con la porta in mezzo. "Fermer" è chiudere, non fermare.
  it: Usiamo «chiuso» e «a chiave», con la porta in mezzo. Inglese, tedesco, turco e portoghese qui usano un verbo apposta.
  pt: «Trancou» è "hai chiuso a chiave" in un verbo solo. È parente di "tranca", la spranga di una porta.
  ja: «鍵» è sia la chiave sia la serratura, e la si "mette" alla porta. La domanda la fa il tono che sale.
take-shower:
  from: c37db1
  labels: io | dovere | prendere | una | doccia
  keywords: lavarsi, bagno, rinfrescarsi, farsi la doccia, darsi una lavata
  glosses: de:must = devo | fr:must = devo | pt/um = un
  en: Qui «need» vuole «to» davanti a un altro verbo. La doccia gli americani la prendono, con «take»; i britannici spesso la "hanno".
  tr: 'Alla lettera: "il mio prendere doccia è necessario", con "mio" nella «-m» di «almam». «Duş» viene dal francese "douche".'
  es: Fare la doccia qui è alla lettera "darsi una doccia". In buona parte dell'America Latina "necesito bañarme" ha lo stesso senso, senza vasca.
  de: Un solo verbo, «duschen», dice "fare la doccia". Segue «muss» direttamente, senza "zu".
  fr: In francese la doccia si "prende". «Dois» è il nostro "devo", e nulla lo lega al verbo seguente.
  it: Noi la doccia la "facciamo". Inglese, francese, portoghese e turco qui usano "prendere", lo spagnolo "darsi".
  pt: In Brasile «banho» è di norma una doccia, non un bagno in vasca. In Portogallo si dice anche "duche".
  ja: «浴び-» è farsi scorrere addosso qualcosa, acqua o sole che sia. «-なきゃ», "se non", è il "devo" informale.
take-out-trash:
  from: 887205
  labels: portare fuori | la | spazzatura
  keywords: immondizia, rifiuti, pattumiera, buttare, cassonetto, differenziata
  glosses: take = porta | bring = porta | de/den = il | pt/o = il
  en: Come "spazzatura", «trash» non ha plurale, per quanti siano i sacchi. In Gran Bretagna è "rubbish".
  tr: «Çık-» è "uscire", e «-ar» lo trasforma in "far uscire". Il tema nudo è l'imperativo informale.
  es: La direzione è dentro «saca», tira fuori. Con lo stesso verbo si prelevano i soldi in banca.
  de: «Raus» va in fondo. Come "porta", «bring» vale sia per portare via sia per portare qui.
  fr: Il francese porta fuori la pattumiera. Deve il nome a Eugène Poubelle, il prefetto che la impose a Parigi.
  it: A «porta» aggiungiamo "fuori", come in inglese e tedesco; a spagnolo e francese basta un verbo. La «spazzatura» è ciò che si spazza.
  pt: «Leva», porta, è l'imperativo che quasi tutti i brasiliani usano in casa. Nello scritto sarebbe "leve".
  ja: Fermarsi a «-て» fa una richiesta informale. Con lo stesso verbo si imbuca una lettera.
moved-last-week:
  from: 6ba4a1
  labels: noi | traslocare | la | scorsa | settimana
  keywords: trasloco, trasferiti, casa nuova, cambiare casa, indirizzo
  glosses: en:moved = abbiamo-traslocato | pt:moved = trasferimmo | are = siamo | one = si | es:past = passata | pt:past = passata | in-the = nella
  en: Qui «moved» da solo si intende come cambiare casa. "The last week", con l'articolo, sarebbe l'ultima settimana.
  tr: 'Il verbo, "traslocare", viene da «taşı-», trasportare: ci si trasporta in una casa nuova. «-k» è "noi".'
  es: «Nos mudamos» è uguale al presente e al passato. Qui a decidere è «la semana pasada».
  de: Nel senso di traslocare, questo verbo forma il passato con «sind», siamo. Con "haben uns" lo stesso verbo significa che ci siamo cambiati d'abito.
  fr: «On» è il normale "noi" del parlato. Messo prima di «semaine», «dernière» significherebbe l'ultima settimana.
  it: Con «traslocato» abbiamo un verbo apposta, dove l'inglese usa "muoversi". E distinguiamo "scorsa" da "ultima", mentre inglese e francese qui hanno una parola per entrambe.
  pt: «Nós» con l'accento è "noi", «nos» senza è "ci". Da solo, «mudamos» significa anche "abbiamo cambiato".
  ja: «先週» unisce "precedente" e "settimana", e non vuole particelle. Il verbo è quello del cambiare casa.
rent-high:
  from: 19ccdd
  labels: il | affitto | essere | molto | alto
  keywords: caro, canone, appartamento, padrone di casa, locazione, costo
  glosses: de/Die = la
  en: Come da noi, una somma come l'affitto è «high», alta, o "low". L'appartamento in sé è "expensive" o "cheap".
  tr: «Çok» è sia "molto" sia "troppo", quindi la frase suona facilmente come una lamentela.
  es: «Alquiler» si capisce ovunque, ma in Messico si dice "la renta", in Cile e Colombia "el arriendo".
  de: L'affitto è la «Miete». Non confonderla con "Rente", che è la pensione di chi ha smesso di lavorare.
  fr: Prezzi e affitti di solito sono «élevé», elevati. Per muri e montagne è più comune "haut".
  it: Davanti a vocale riduciamo l'articolo a «l'», cosa che spagnolo e portoghese non fanno. E «alto» vale per prezzi e persone, mentre l'inglese distingue "high" e "tall".
  pt: «Aluguel» è la parola brasiliana. In Portogallo l'affitto di casa è "a renda".
  ja: «高い» significa sia "è alto" sia "è caro". «家賃» si scrive con i segni di "casa" e "compenso".
someone-knocking:
  from: 0bc61a
  labels: qualcuno | bussare | porta
  keywords: porta, campanello, bussano, chi è, aprire, visita
  glosses: es:is = sta | es:knocking = toccando | pt:knocking = battendo | fr:knocks = batte | the = la | on-the = alla
  en: Come da noi, la porta è sottintesa. La prima k di «knocking» è muta.
  tr: «Çalıyor» vale per bussare e per suonare il campanello. Significa anche suonare uno strumento, e perfino rubare.
  es: «Tocando» di solito significa "toccando", ma con la porta vuol dire "bussando". In Spagna si dice "llaman a la puerta".
  de: «Da», lì, indica il rumore e spinge il soggetto dopo il verbo. Ancora più breve è "es klopft", bussano.
  fr: «Frappe» è il normale verbo per colpire. Con «à la porte» significa bussare.
  it: «Bussando» implica già la porta, che spagnolo, francese e portoghese qui nominano. «Sta» e «-ando» dicono che succede ora.
  pt: I brasiliani annunciano qualcuno di nuovo con «tem», "ha", cioè "c'è". In Portogallo si dice "está alguém a bater à porta".
  ja: «誰» è "chi", e «-か» lo trasforma in "qualcuno". Il verbo è l'inglese "knock" più "fare".
power-out:
  from: 1ddbbe
  labels: la | corrente | andare via
  keywords: blackout, luce, elettricità, saltata, contatore, interruzione
  glosses: de/Der = il | fr/Le = il
  en: «Power», alla lettera "potenza", è la parola comune per l'elettricità. «Went out» qui significa "è saltata", e si dice anche di un fuoco o di una candela che si spegne.
  tr: In un blackout l'elettricità è spesso al plurale. «-il-» rende passivo il verbo, quindi del taglio non si incolpa nessuno.
  es: Come da noi, se n'è andata la luce. «Luz» indica tutta l'elettricità di casa, anche in bolletta.
  de: «Strom» qui è la corrente, altrove anche un grande fiume. «Ausgefallen», qui "saltata", si dice pure di treni e lezioni soppressi.
  fr: 'Il francese descrive il risultato: la corrente è interrotta, alla lettera "tagliata". Un blackout è "une coupure de courant".'
  it: Per una notizia improvvisa spesso mettiamo prima il verbo e in fondo il soggetto. «Andata» si accorda con «corrente» prima ancora che sia nominata.
  pt: In Brasile, quando salta la corrente, si dice che la luce "finisce", come il caffè o i soldi. Sentirai anche "faltou luz", è mancata la luce.
  ja: «停電» unisce i segni di "fermare" ed "elettricità", e «した» ne fa un verbo.
faucet-leaks:
  from: 1c58cd
  labels: il | rubinetto | gocciolare
  keywords: perde, perdita, idraulico, lavandino, acqua, goccia
  glosses: es:is = sta | pt:is = sta | water-tap = acqua-gallo | es/La = la | pt/A = la
  en: «Faucet» è americano, i britannici dicono "tap". L'acqua del rubinetto è "tap water" per entrambi.
  tr: «Damla-» è "gocciolare", e «-t-» aggiunge "far". L'acqua gocciola, e il rubinetto la fa gocciolare.
  es: In buona parte dell'America Latina il rubinetto è la «llave», la chiave. La Spagna dice "grifo", l'Argentina "canilla".
  de: Il rubinetto è alla lettera un "gallo dell'acqua". Il presente «tropft» vale anche "sta gocciolando".
  fr: «Goutte» qui è "gocciola", ma è anche il nome "goccia". Per una perdita qualsiasi di' "le robinet fuit".
  it: Con «gocciola» ci basta il presente, dove inglese, spagnolo e portoghese qui usano il progressivo. Nella frase giapponese a gocciolare è l'acqua.
  pt: La goccia è il "pingo", da cui «pingando». In Portogallo si dice "está a pingar".
  ja: A gocciolare è l'acqua, non il rubinetto. «蛇口» si scrive con i segni di "serpente" e "bocca".
tidy-room:
  from: 7593a0
  labels: riordinare | tua | camera
  keywords: riordinare, disordine, stanza, sistemare, pulire, cameretta
  glosses: your = tua | gather = raccogli
  en: Con «up», pulire è più mettere a posto che usare acqua e sapone.
  tr: Riordinare una stanza è alla lettera "raccoglierla". La sola lettera «-n-» significa "tua".
  es: «Tu» senza accento è "tua". «Cuarto» qui è la camera, altrove anche "quarto"; la Spagna preferisce "habitación".
  de: Non perdere «auf» in fondo. Senza, stai ordinando di sgomberare la stanza.
  fr: '"Ranger" è mettere in ordine, in un solo verbo. «Ta» è femminile come «chambre», e non vuole l''articolo.'
  it: Usiamo tre parole dove spagnolo e francese hanno un verbo, e qui a «tua» serve l'articolo. Per un inglese «camera» è una macchina fotografica.
  pt: Con il verbo "arrumar" si riordina una stanza, si fa il letto e si prepara la valigia. In Brasile può significare anche "riparare".
  ja: «-なさい» è l'imperativo di genitori e insegnanti. Non usarlo mai con un superiore.
under-sofa:
  from: 0ea8a5
  labels: il (telecomando) | telecomando | essere | sotto | il (divano) | divano
  keywords: sofà, TV, televisione, perso, poltrona, dov'è
  glosses: de/Die = la | fr/La = la
  en: «Remote» sta per "remote control", comando a distanza. L'aggettivo è diventato il nome.
  tr: 'Alla lettera: "al disotto del divano". «Alt-» è un nome, e segue la cosa a cui appartiene.'
  es: «Debajo» vuole "de", che si fonde con "el" in «del». In Spagna il telecomando è "el mando".
  de: Il tedesco ama precisare se una cosa giace o sta in piedi. «Unterm» è la forma parlata di "unter dem".
  fr: «Canapé» è la parola comune per il divano. La tartina ha preso il nome da lì.
  it: «Sotto» regge il nome senza "di", che spagnolo e portoghese qui mettono. Con «tele-», lontano, facciamo una parola sola, come il francese.
  pt: Per dire dov'è un oggetto che si sposta si usa «está». In Portogallo il telecomando è "o comando".
  ja: «リモコン» è "remote control" accorciato. «下» è un nome, lo spazio sotto il divano.
water-plants:
  from: 227949
  labels: chi | annaffiare | le | piante
  keywords: fiori, innaffiare, bagnare, giardino, vasi, acqua
  glosses: ja/水 = acqua
  en: Il nome «water», acqua, diventa verbo senza cambiare affatto. Lo rivela la sua posizione dopo «will».
  tr: Le piante di casa si chiamano spesso "fiori" anche se non fioriscono mai. Il verbo viene da «su-», acqua.
  es: «Regar», annaffiare, è parente del nostro "irrigare". «Va a» è il futuro di tutti i giorni.
  de: «Gießt», alla lettera "versa", qui è "annaffia", e il presente fa da futuro. «Wer» significa "chi".
  fr: «Arroser» qui è annaffiare. Può anche voler dire festeggiare una bella notizia bevendo, come "bagnare".
  it: In questo verbo la desinenza «-erà» fa il futuro senza ausiliare, che inglese, spagnolo, francese e portoghese qui usano. «Chi» suona come il francese "qui".
  pt: «Vai» più l'infinito è il futuro del parlato. Il futuro semplice "regará" appartiene allo scritto.
  ja: Si dà acqua alle piante. Come soggetto, l'interrogativo «誰» vuole «が», mai "wa".
watching-tv:
  from: 163083
  labels: noi | guardare | la | TV
  keywords: televisione, tele, programma, film, serie, tivù
  glosses: are = stare | en:are = essere | es:we-are = stiamo | one = si | the = la | is = sta | see = vediamo
  en: Qui, senza articolo, «TV» indica i programmi. "The TV" è di solito l'apparecchio.
  tr: «Televizyon» non ha la desinenza dell'oggetto, perché intendi l'attività e non un apparecchio preciso.
  es: Per lo più la televisione si "vede" anziché guardarla. Come da noi, «tele» resta femminile.
  de: Il verbo "fernsehen", vedere lontano, significa da solo "guardare la TV", e si spezza in due. «Gerade» aggiunge che succede ora.
  fr: Nel parlato «on» sostituisce "nous". Significa "noi" ma vuole il verbo al singolare, come "si guarda".
  it: Noi diamo l'articolo alla «TV», che inglese e portoghese qui lasciano senza. «Guardando» per uno spagnolo è "custodendo".
  pt: «A gente», alla lettera "la gente", è il "noi" quotidiano del Brasile. Il suo verbo è al singolare.
  ja: «テレビ» è la prima metà di "television". Il parlato informale accorcia "mite iru" in «見てる».
house-garden:
  from: 9eccc8
  labels: la | casa | avere | un | giardino
  keywords: cortile, prato, orto, verde, spazio esterno
  glosses: de/Das = il
  en: Per gli americani il «garden» è dove crescono fiori o ortaggi. Il prato attorno alla casa è lo "yard".
  tr: Il turco non ha un verbo comune per "avere". Dice che un giardino della casa esiste.
  es: 'Dopo «tiene» una dotazione comune può stare senza articolo. "Un" ritorna se la descrivi: "un jardín grande".'
  de: «Garten» è maschile, quindi come oggetto vuole «einen». Comprende sia il prato sia le aiuole.
  fr: «A» senza accento è il nostro "ha". Con l'accento, "à" è la preposizione.
  it: Per noi la casa "ha" un «giardino», mentre in turco e in giapponese qui il giardino "esiste". E lo distinguiamo dall'orto, a differenza dell'inglese.
  pt: La «a» iniziale è l'articolo "la", e «um» è "un". Il cortile sul retro è il "quintal".
  ja: 'Qui non si usa "avere": si dice che lì esiste un giardino. Le particelle «には» suonano per caso come «庭».'
neighbors-quiet:
  from: 360cb2
  labels: nostri | vicini | essere | tranquilli
  keywords: vicinato, silenziosi, rumore, calmi, condomini, vicino di casa
  glosses: our = nostri | are = sono
  en: Nel parlato americano «our» e «are» spesso suonano uguali. «Quiet» ha due sillabe, a differenza di "quite", piuttosto.
  tr: «Sessiz» è «ses-» (suono) più «-siz» (senza). Non ha bisogno di ripetere il plurale.
  es: «Son» descrive come sono di norma. "Quietos" vorrebbe dire che stanno fermi.
  de: Dopo «sind» l'aggettivo non prende desinenza. Prima del nome sì, come in "ruhige Nachbarn".
  fr: «Nos», «voisins» e «calmes» finiscono tutti con la s del plurale, e qui nessuna delle tre si pronuncia.
  it: I nostri «vicini» sono semplicemente l'aggettivo "vicino" usato come nome. E il plurale si sente su ogni parola, mentre in francese resta per lo più muto.
  pt: '«Tranquilos» dice che non danno fastidio. In Portogallo si comincerebbe con l''articolo, come da noi: "os nossos".'
  ja: «うち», casa, è il modo in cui una famiglia dice "noi". «隣» è "la porta accanto", ingentilito da «お-» e «-さん».
use-kitchen:
  from: 5437ec
  labels: potere | io | usare | la | cucina
  keywords: cucinare, permesso, fornelli, ostello, ospite
  en: «May» chiede il permesso in modo un po' più formale di "can". Come verbo, «use» finisce con una s sonora.
  tr: La k di "mutfak" si ammorbidisce in ğ davanti alla desinenza dell'oggetto. "Io" sta sulla particella «miyim».
  es: Come "posso", «puedo» vale per permesso e capacità. In molti paesi «cocina», oltre che la stanza, è il fornello.
  de: Qui «darf» chiede il permesso. Non confondere «Küche» con "Kuchen", la torta.
  fr: Davanti a un «je» invertito, "peux" diventa «puis». Come "cucina", «cuisine» è sia la stanza sia l'arte.
  it: A fare la domanda è solo la voce, mentre inglese, tedesco e francese qui invertono verbo e soggetto. E la nostra «cucina» è stanza e arte, che l'inglese distingue.
  pt: I brasiliani di solito chiedono il permesso con il solo «posso», senza "eu". Il gruppo nh di «cozinha» suona come il nostro gn.
  ja: Per chiedere il permesso domandi se va bene anche se lo fai. È comune anche il prestito "kitchin".
turn-down-music:
  from: 11acc7
  labels: abbassare | la | musica
  keywords: volume, forte, rumore, più piano, abbassare
  glosses: turn = gira | make = fa'
  en: Si dice «turn», girare, anche senza manopola. Con un'offerta, "turn down" significa rifiutarla.
  tr: Si riduce il suono della musica. Con «kıs» si abbassa anche la fiamma del fornello.
  es: «Baja» è "abbassa", e al computer "scarica". In Messico sentirai "bájale a la música".
  de: Abbassare la musica è alla lettera "farla più silenziosa", senza idea di alto o basso. Il contrario è "lauter".
  fr: Con «baisse» si abbassano anche prezzi e tapparelle. Pronuncia la doppia s sorda, mai sonora.
  it: Il nostro verbo ha dentro "basso", come in spagnolo, francese e portoghese. Inglese e tedesco qui usano due parole, turco e giapponese abbassano il "suono".
  pt: «Música», la musica, è anche una singola canzone. I brasiliani dicono spesso "abaixa o som", abbassa il suono.
  ja: Ciò che abbassi è il suono. Il segno «音» si legge "on" nella parola per musica e "oto" da solo.
nobody-home:
  from: 174fd3
  labels: nessuno | non | essere | a | casa
  keywords: vuota, assenti, fuori, usciti, non risponde
  glosses: the = la | there = ci | tr:anybody = alcuno | ja:anybody = alcuno
  en: «Nobody» nega già da solo, quindi l'inglese standard non aggiunge "not". Gli americani di solito omettono "at" davanti a «home».
  tr: «Yok» è "non c'è" in una parola sola. È ciò che dà a «kimse» il senso di "nessuno".
  es: Come da noi, le due negazioni non si annullano. Quando «nadie» segue il verbo, «no» deve precederlo.
  de: «Es» occupa solo il primo posto, perché il verbo possa stare al secondo. Il vero soggetto è «niemand».
  fr: Con «n'», «personne» significa "nessuno" e sostituisce "pas". Con l'articolo, "une personne" è una persona.
  it: Ci servono sia «non» sia «nessuno», mentre a inglese e tedesco basta una negazione. «In casa» sta senza articolo, a differenza del francese "à la maison".
  pt: Per "c'è" i brasiliani usano «tem», "ha". In Portogallo si dice "não está ninguém em casa".
  ja: «誰も» significa "nessuno" insieme a un verbo negativo. «いない» è per persone e animali, non per le cose.
where-put:
  from: 75c0a3
  labels: dove | dovere | io | mettere | questo
  keywords: posare, appoggiare, sistemare, riporre, posto, dove va
  en: Qui «should» chiede istruzioni, e c'entra poco con il dovere. «Put» ha bisogno di un luogo che lo accompagni.
  tr: La desinenza «-ayım» propone di fare qualcosa, come "che io metta?". Mettere è un movimento, quindi si chiede "verso dove".
  es: Come da noi, per chiedere istruzioni basta il presente. «Esto» è il "questo" per una cosa che non hai nominato.
  de: «Wo» e «hin-» insieme chiedono "verso dove". «-stellen» mette una cosa in piedi; per una cosa piatta si dice "hinlegen".
  fr: «Est-ce que» segna la domanda senza cambiare l'ordine. Ancora più colloquiale è "je mets ça où".
  it: Ci basta il presente, dove inglese e tedesco qui aggiungono "dovere". E non precisiamo se la cosa sta in piedi o distesa, come invece fa qui il tedesco.
  pt: Nei libri "isto" è "questo" e «isso» è "codesto", ma i brasiliani dicono «isso» per entrambi.
  ja: Chiedi dove andrebbe bene se lo mettessi. Nel parlato informale una pausa sostituisce la particella dopo «これ».
whose-socks:
  from: 8c6e4e
  labels: chi | di | calzini | essere | questi
  keywords: calze, proprietario, bucato, appartenere, tuoi, vestiti
  glosses: are = sono | this = questi
  en: «Whose», di chi, si porta in testa anche il nome. Suona esattamente come "who's", cioè "who is".
  tr: «Bu» resta singolare davanti a un nome plurale. La desinenza «-in» trasforma "chi" in "di chi".
  es: Come noi, lo spagnolo chiede "di chi", con «de» in testa. In buona parte del Sudamerica i calzini sono "medias".
  de: «Das» resta singolare anche con «sind». Altrettanto comune è "wem gehören die Socken", a chi appartengono.
  fr: In francese le cose sono "a" qualcuno. La risposta è "à moi", miei.
  it: Noi diciamo "di chi" in due parole, e il nome va in fondo. Inglese e tedesco hanno una parola sola, qui seguita subito dal nome.
  pt: «De quem» è il nostro "di chi", e poi viene il verbo. I brasiliani dicono «essas» anche per cose che hanno in mano.
  ja: «靴下» si scrive con i segni di "scarpa" e "sotto". Questa domanda informale non ha bisogno di verbo.
feed-cat:
  from: 379dc8
  labels: io | già | nutrire | a | il | gatto
  keywords: pappa, crocchette, micio, cibo, animale, nutrire
  glosses: en:fed = ho-nutrito | es:gave = dare | ja:gave = ho-dato | de/die = la
  en: Gli americani usano tranquillamente «already» con il passato semplice. I britannici preferiscono "I've already fed".
  tr: «Mama» è la pappa di animali e neonati. «Bile» di solito significa "perfino", ma qui, dopo il verbo al passato, è "già".
  es: Come da noi, si "dà da mangiare". «Le» anticipa il gatto prima che sia nominato.
  de: Il verbo, "dar da mangiare", viene da "Futter", il cibo per animali. Un gatto è «die Katze», a meno che tu non sappia che è maschio.
  fr: «Déjà» si infila tra le due parti del passato. «Nourri» è il nostro "nutrito", ma qui è del tutto colloquiale.
  it: Noi "diamo da mangiare a", come lo spagnolo. Inglese, tedesco e francese qui usano un solo verbo, con il gatto come oggetto diretto.
  pt: Si dà cibo al gatto. Nel parlato «para o» si fonde in "pro".
  ja: Molti padroni danno all'animale «ご飯», la parola per un pasto umano. Il termine neutro per il mangime è "esa".
go-to-bed:
  from: 255ae1
  labels: esso | essere | ora | di | andare a letto
  keywords: dormire, nanna, coricarsi, tardi, sonno, notte
  glosses: the = la | in-the = nella | en/time = tempo | de/Zeit = tempo
  en: Come "letto", «bed» non ha articolo quando ci vai a dormire. "Go to the bed" significa solo avvicinarsi al letto.
  tr: 'Due nomi fanno tutta la frase: "ora del coricarsi". La «-i» finale li lega.'
  es: Come da noi, il momento giusto è la «hora», non il "tiempo". Qui «acostarse» è coricarsi; addormentarsi è "dormirse".
  de: I tedeschi "vanno a dormire", e «zu» si infila subito prima dell'ultimo verbo.
  fr: «Se coucher» è coricarsi. Detto del sole, lo stesso verbo significa "tramontare".
  it: Noi diciamo «ora», dove inglese e tedesco qui dicono "tempo". E usiamo "andare" con «a letto», mentre spagnolo e francese usano un verbo riflessivo.
  pt: Quando è il momento di qualcosa, si dice alla lettera che "sta nell'ora". Nel parlato «está» si riduce a "tá".
  ja: Un verbo descrive un nome semplicemente standogli davanti. «寝る» vale sia coricarsi sia dormire.
live-upstairs:
  from: e31669
  labels: loro | abitare | a | il | superiore | piano
  keywords: vicini, superiore, appartamento, su, vivere
  glosses: are-living = abitando-stanno
  en: «Upstairs», alla lettera "su per le scale", indica il piano di sopra dal modo in cui ci si arriva. Qui non vuole preposizione né articolo.
  tr: Abitare a un indirizzo è alla lettera "stare seduti" lì. La desinenza «-lar», il plurale dei nomi, qui significa "loro".
  es: «Piso» è il piano di un edificio, e in Spagna anche l'appartamento. In breve si dice "viven arriba".
  de: Si abita "in" uno «Stock», qui un piano, altrove anche un bastone. Questo «sie» è "loro", anche se suona come il Lei di cortesia.
  fr: Una sola vocale distingue «au-dessus», sopra, da "au-dessous", sotto.
  it: Qui usiamo quattro parole, con «piano», dove all'inglese ne basta una. Il "loro" invece sta tutto nel verbo.
  pt: «Andar» è sia il piano di un edificio sia il verbo "camminare". «No» significa "nel", non è una negazione.
  ja: «上» è un nome, quindi «の» lo lega a «階». Senza «彼らは» la frase sarebbe probabilmente intesa come "abito di sopra".
oven-on:
  from: 5da2b0
  labels: io | lasciare | il | forno | acceso
  keywords: fornello, dimenticato, cucina, spegnere, gas
  glosses: en:left = ho-lasciato | on = acceso | tr/açık = aperto
  en: Qui «on» non è una preposizione. Funziona come l'aggettivo "acceso" e descrive lo stato del forno.
  tr: Un apparecchio acceso è «açık», alla lettera "aperto". Come "forno", "fırın" è anche la panetteria.
  es: Come da noi, anche un forno elettrico è "acceso" come un fuoco. Molti latinoamericani dicono invece "prendido".
  de: «An-» (acceso) e «-gelassen» (lasciato) formano una parola sola in fondo. Con un motore, la stessa parola significa "avviato".
  fr: «Four» è il forno. Come "acceso", «allumé» si dice di tutto, dalla candela al computer.
  it: «Acceso» si accorda con il forno. Inglese e tedesco qui usano invece una particella invariabile.
  pt: Un apparecchio acceso è «ligado», alla lettera "collegato". Con lo stesso verbo, "ligar", si telefona.
  ja: «-っぱなし» significa che una cosa è stata fatta e lasciata così, qui per sbadataggine. «だった» mostra che te ne sei appena ricordato.
painted-walls:
  from: 1f7324
  labels: io | dipingere | le | pareti | di | bianco
  keywords: imbiancare, tinteggiare, muri, pitturare, colore, fai da te
  glosses: en:painted = ho-dipinto | ja:painted = ho-dipinto | fr/les = i
  en: Dopo il nome, «white» è il risultato, senza "di". In "the white walls" sarebbe il colore che avevano prima.
  tr: Le pareti si dipingono "a" bianco. La desinenza «-a» è la stessa che indica una meta.
  es: Come da noi, dopo «de» il colore è un nome, quindi «blanco» non si accorda con «paredes».
  de: Le pareti vogliono il verbo "streichen", i quadri "malen". «Weiß» qui è "bianco"; per caso si scrive come la forma per "so".
  fr: Il nuovo colore è introdotto da «en». «Peint» suona proprio come "pain", pane.
  it: Dopo «pareti» introduciamo il colore con "di", mentre inglese e tedesco qui non usano preposizioni. E abbiamo perfino un verbo apposta, "imbiancare".
  pt: Come da noi si dipinge "di" un colore. Una casa ha le «paredes», mentre attorno a un cortile c'è un "muro".
  ja: La desinenza avverbiale «-く» indica il risultato. Con lo stesso verbo si spalmano il burro e la crema.
seen-glasses:
  from: 059204
  labels: tu | vedere | miei | occhiali
  keywords: lenti, persi, trovare, cercare, dove sono, occhiali da vista
  glosses: my = miei | de:my = miei | saw = hai-visto
  en: «Have you seen» in realtà chiede dove sono adesso. Come "occhiali", «glasses» è plurale anche per un solo paio.
  tr: Il singolare "gözlük" è una cosa per il «göz-», l'occhio. L'armonia vocalica qui dà una ü a tutte le desinenze.
  es: Buona parte dell'America Latina qui usa il passato semplice. In Spagna si dice "¿has visto mis gafas?".
  de: «Brille» è singolare, un solo oggetto. Il plurale "Brillen" indicherebbe più paia.
  fr: Le «lunettes», gli occhiali, sono alla lettera piccole lune. Nel parlato veloce «tu as» diventa "t'as".
  it: I nostri «occhiali» sono plurali, mentre in tedesco e turco un paio è singolare. E «miei» vuole l'articolo, che le altre lingue qui non usano.
  pt: Il passato semplice «viu» vale "hai visto". «Óculos» è plurale, anche se molti brasiliani dicono "meu óculos".
  ja: Il giapponese chiede "non li hai visti?". La negazione è più garbata e non si aspetta una risposta precisa.
close-door-leaving:
  from: 531746
  labels: chiudere | la | porta | quando | tu | uscire
  keywords: uscendo, andare via, uscita, chiudere, accostare
  glosses: make = fa' | go = vai
  en: Come da noi, dopo «when» il verbo resta al presente, anche se l'uscita deve ancora avvenire.
  tr: Il suffisso «-ken» significa "quando" o "mentre", e la sua frase viene prima. Non prende desinenze personali, quindi "tu" è sottinteso.
  es: Se «cuando» guarda al futuro il verbo va al congiuntivo, «salgas», che significa "tu esca". "Sales" descriverebbe un'abitudine.
  de: «Zu» chiude l'imperativo, e prima di «wenn» ci vuole una virgola. «Wenn» significa sia "quando" sia "se".
  fr: «Quand» apre una frase con un soggetto suo. Altrettanto comune è il più breve "en partant", uscendo.
  it: Dopo «quando» ci basta il presente «esci», che dice già "tu". Spagnolo e portoghese qui vogliono un congiuntivo.
  pt: Se «quando» guarda avanti, il verbo va al congiuntivo futuro. Qui è identico all'infinito, «sair».
  ja: «とき» è un nome, "momento". Segue il verbo per dire "quando", e tutta quella frase precede la richiesta.
bread-i-bought:
  from: d516ef
  labels: dove | essere | pane | che | io | comprare
  keywords: pagnotta, spesa, cucina, trovare, filone, sparito
  glosses: en:bought = ho-comprato | pt:bought = ho-comprato | ja:bought = ho-comprato | en/is = è | es/está = è | de/ist = è | fr/est = è
  en: «I bought» segue il nome che descrive. Il "che", "that", si può omettere, perché il pane è l'oggetto di «bought».
  tr: «Aldığım» è "che ho comprato" in una parola. Sta prima di «ekmek», proprio come un aggettivo.
  es: Come il nostro "che", «que» lega il comprare al pane e non si può omettere. La desinenza di «compré» dice chi l'ha comprato.
  de: Il secondo «das» significa "che" e segue il genere di «Brot». Manda in fondo entrambi i verbi, con «habe» per ultimo.
  fr: «Que» non si può omettere. È il "che" oggetto, mentre il soggetto vuole "qui".
  it: Qui il nostro «che» non si può omettere, mentre l'inglese lo tralascia. Turco e giapponese mettono la relativa prima del pane.
  pt: «Que» lega il comprare al pane e non si può omettere. «Cadê» è il modo quotidiano in Brasile di dire "onde está", dov'è.
  ja: «買った», comprato, descrive il pane semplicemente standogli davanti. Il giapponese non ha un "che" relativo.
eat-if-hungry:
  from: bb2834
  labels: mangiare | se | tu | essere | affamato
  keywords: cibo, spuntino, serviti, appetito, frigo, mangiare
  glosses: en/you're = tu-sei | pt/estiver = sarai | en/Eat = mangia | tr/ye = mangia | es/Come = mangia | de/Iss = mangia | fr/Mange = mangia | pt/Come = mangia
  en: La parte con «if» può stare prima o dopo. Quando viene prima, la segue una virgola.
  tr: Una parola sola somma «aç-» (affamato), «-sa-» (se) e «-n» (tu). Prima viene la condizione, in fondo l'imperativo.
  es: «Si» senza accento è il nostro "se", seguito dal presente. Come da noi, la fame si ha.
  de: «Wenn» manda il suo verbo in fondo. Da sola la frase sarebbe "du hast Hunger".
  fr: «Si» non cambia l'ordine della sua frase. Come da noi si ha fame, e «faim» non vuole articolo.
  it: Il nostro «se» è "si" in spagnolo e in francese. La condizione può stare prima o dopo, mentre turco e giapponese di norma la mettono prima.
  pt: Dopo «se», "está" diventa «estiver», il congiuntivo futuro, per ciò che potrebbe verificarsi. Avere fame è "stare con fame".
  ja: Il suffisso «-たら» significa "se" e chiude la condizione, che viene prima. Avere fame è avere la pancia vuota.
