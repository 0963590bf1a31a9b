have-reservation:
  from: 8c8c0b
  labels: eu | ter | uma | reserva
  keywords: reservei, check-in, recepção, hotel, reservar
  glosses: my = minha | it/Ho = tenho | en/have = tenho | de/habe = tenho | fr/ai = tenho
  en: «Reservation» serve para quarto, mesa ou voo. Na Grã-Bretanha também se ouve "a booking".
  tr: Ter se diz "minha reserva existe". O dono só aparece na terminação «-um».
  es: «Reservación» é o usual no México e na América Central. A Espanha e boa parte da América do Sul dizem "reserva".
  de: Substantivos formados com «-ung» são femininos, daí «eine». Igualmente comum é "ich habe reserviert", eu reservei.
  fr: O «-tion» corresponde ao nosso "-ção". Acrescente "au nom de" para dizer em que nome está a reserva.
  it: «Prenotazione» é uma anotação feita de antemão. O verbo reservar é "prenotare".
  pt: A nossa «reserva» dispensa o sufixo longo que inglês, espanhol, alemão, francês, italiano e turco usam aqui.
  ja: A reserva é algo que se faz, e não que se tem. «しています» diz que ela foi feita e continua valendo.
room-available:
  from: 3b223c
  labels: você | ter | um | quarto | disponível
  keywords: vaga, disponível, livre, hospedagem, reservar, pousada
  glosses: do = aux. | de/Haben = tem | fr/Avez = tem | es/una = uma | fr/une = uma | it/una = uma
  en: «Available» aqui vem depois do substantivo. Pedir "a free room" pode soar como se você não quisesse pagar.
  tr: Você pergunta se "o seu quarto vazio" existe. A resposta é «var», tem, ou "yok", não tem.
  es: «Habitación» é o quarto, e não a moradia, e «libre» é desocupado. No México se diz muito "cuarto".
  de: «Frei» vem depois do substantivo e por isso não leva terminação. As pousadas põem «Zimmer frei» em uma placa na porta.
  fr: «Chambre» é o quarto de dormir. O hotel lotado põe a placa "complet".
  it: «Camera» é o quarto, e não a máquina de fotos. Para perguntar ao hotel como um todo, use o plural "avete".
  pt: O nosso quarto está «vago», enquanto em espanhol, alemão, francês e italiano o quarto está aqui "livre".
  ja: «空いている», "está vago", é um verbo posto antes do substantivo que descreve. Você pergunta se existe um quarto assim.
cannot-find-key:
  from: b7be36
  labels: eu | conseguir | não | achar | minha | chave
  keywords: perdi, sumiu, cartão, encontrar, trancado para fora
  glosses: my = minha | the = a | de/finde = acho | fr/trouve = acho
  en: O inglês costuma usar «can't» para uma busca que não dá certo. "I don't find my key" soa estrangeiro.
  tr: Duas palavras dizem tudo. Depois de «bul-», achar, vêm «-amı-» para "não conseguir", «-yor-» para agora e «-um» para "eu".
  es: O espanhol diz só "não encontro". A vogal o de "encontrar" vira «-ue-» quando é tônica.
  de: «Nicht» espera até depois do objeto, então a frase parece boa notícia até a última palavra.
  fr: Não é preciso "conseguir". «Ma» é feminino porque «clé» é, seja quem for o dono.
  it: «Non trovo» basta para "não consigo achar". Para frisar a tentativa, diga "non riesco a trovare".
  pt: «Não consigo» mostra que tentamos, como o "can't" inglês. Espanhol, alemão, francês e italiano dizem aqui só "não acho".
  ja: O sujeito é a chave, que não aparece. Quem procura nem é citado.
breakfast-included:
  from: 8a3c8e
  labels: estar | o | café da manhã | incluído
  keywords: pequeno-almoço, desjejum, diária, incluso, refeição, preço
  glosses: is = está | it/La = a
  en: Em inglês os nomes das refeições costumam vir sem artigo. Levar «is» para o início faz a pergunta.
  tr: «Kahvaltı» vem de "kahve altı", "sob o café", o que se come antes dele. «Mi» faz a pergunta.
  es: O sujeito pode esperar até o fim da pergunta. «Desayuno» desfaz o "ayuno", jejum, como o nosso "desjejum".
  de: «Frühstück» é, literalmente, o "pedaço de cedo". As tabelas de preço costumam dizer "inklusive" em vez de «inbegriffen».
  fr: «Compris» significa "incluído" e "entendido". O café da manhã é um "pequeno almoço", mas no Quebec é só «déjeuner».
  it: As palavras são as da afirmação, e só a voz pergunta. «Inclusa» é feminino para concordar com «colazione».
  pt: Damos à refeição o nome da bebida, «café da manhã»; a palavra turca também vem de "café". Portugal diz "pequeno-almoço", como o francês.
  ja: O café da manhã vem "anexo" ao quarto. «朝食» é a palavra dos hotéis; em casa é "asagohan".
wifi-password:
  from: bc9039
  labels: qual | ser | a | wi-fi | senha
  keywords: wifi, internet, rede, palavra-passe, conectar, código
  glosses: what-is = qual-é | fr/le = o | de/das = o
  en: Dois substantivos ficam lado a lado, sem "de". O último, «password», é o que você quer.
  tr: 'A terminação «-si» liga os dois substantivos: "wi-fi senha-dele". «-dir» é um "é" um pouco formal.'
  es: Para obter uma informação, pergunte «cuál», como em português. A senha é «clave»; a chave da porta é "llave".
  de: O alemão pergunta "como" é uma senha, um nome ou um número. O wi-fi se chama «WLAN», dito "vê-lan".
  fr: «Code» é um substituto curto e comum de "mot de passe". «Wifi» se diz "uifí".
  it: «Qual è» se escreve sem apóstrofo. Os dois substantivos vêm do inglês, mas ficam na ordem italiana.
  pt: A senha vem primeiro, e «do» diz de quê. Inglês, alemão, turco e japonês começam pelo wi-fi.
  ja: «の» liga os substantivos como o nosso "de", mas na ordem inversa. «Wi-Fi» costuma ficar em letras latinas.
price-per-night:
  from: 13588a
  labels: quão | muito | ser | isso | por | noite
  keywords: diária, preço, valor, tarifa, pernoite, quarto
  glosses: es/Cuánto = quanto | fr/combien = quanto | it/Quanto = quanto | ja/いくら = quanto
  en: '"Quanto" são duas palavras, «how much», que com «is» perguntam o preço. Na fala, «per night» muitas vezes é "a night".'
  tr: «Geceliği» é "a diária" do quarto, tirada de «gece-», noite. A mesma palavra também pode ser camisola.
  es: Quase igual ao português. «Cuánto» se escreve com c e acento, e a tarifa pede «por», e não "para".
  de: «Pro» significa "por" e não leva artigo. Na fala, "was kostet", o que custa, é igualmente comum.
  fr: Na fala, «combien» fica onde virá o preço na resposta, como em "é quanto?". «Par nuit» não leva artigo.
  it: O italiano tem a palavra "per", mas a diária costuma levar «a», como em «a notte».
  pt: «Quanto» é uma palavra só, onde inglês, alemão e turco usam duas. E perguntamos pela noite, mas pagamos a "diária".
  ja: «泊» conta pernoites. Pôr "uma noite" ao lado de «いくら» basta para dizer "por".
leave-luggage:
  from: 92bf21
  labels: poder | eu | deixar | minhas | malas | aqui
  keywords: bagagem, guardar, maleiro, guarda-volumes, mochila
  glosses: my = minhas | de:my = minha | en/Can = posso | de/Kann = posso | fr/Puis = posso | de/Gepäck = bagagem | it/i = os
  en: «Bags» inclui as malas. "Luggage", bagagem, significa o mesmo, mas é incontável.
  tr: 'O substantivo empilha três terminações: «-lar-» (plural), «-ım-» (minhas) e «-ı» (objeto). O "eu" chega por último, em «miyim».'
  es: «Mis» concorda com «maletas» só no número, sem gênero. "Malas" significa "más", e na Argentina se diz "valijas".
  de: «Gepäck» é singular, como "bagagem", sejam quantas forem as malas. «Lassen», deixar, vai para o fim.
  fr: «Bagages» é masculino, contável e costuma vir no plural, ao contrário da nossa bagagem.
  it: É claro que as malas são de quem fala, então basta o artigo «i». O curto «qui» se encaixa logo depois do verbo.
  pt: «Minhas» concorda em gênero e número; o espanhol e o francês, no plural, marcam só o número. Em espanhol, «malas» seriam "más".
  ja: «預け-» é deixar algo aos cuidados de alguém, e também depositar dinheiro no banco. «-られます» acrescenta "poder".
no-hot-water:
  from: 40849e
  labels: suj. vazio | haver | não | quente | água
  keywords: chuveiro, fria, banho, aquecedor, reclamação, ducha
  glosses: "no = nenhuma | de/Es = suj.-vazio | fr/Il = suj.-vazio | fr/y = aí | it/c' = aí | en/There's = há : suj.-vazio + haver | de/kein = nenhum"
  en: Aqui «there» não aponta lugar nenhum e só ocupa a vaga do sujeito. «No» nega o substantivo, por isso o verbo dispensa "not".
  tr: «Yok» é "não tem" em uma palavra só. O oposto é "var".
  es: «Hay» é o nosso "tem" de existência e fica igual diante de plural. Na torneira, o C é de «caliente».
  de: «Es gibt», "isso dá", significa "tem". A água quente da torneira costuma ser chamada só de morna, "warm".
  fr: A negação abraça «y a» na expressão "il y a". A fala rápida reduz o começo a «y a pas».
  it: «C'è», "aí é", é o nosso "tem". «Calda» parece a calda de doce, mas significa quente.
  pt: No Brasil, «tem» sem sujeito vale por "há". Inglês, alemão e francês usam aqui um sujeito vazio.
  ja: A água quente tem palavra própria, «お湯», diferente de "mizu", água fria. Diz-se que a água quente "não sai".
another-towel:
  from: 93f8b6
  labels: eu | precisar | uma | outra | toalha
  keywords: extra, outra, camareira, banho, banheiro, adicional
  glosses: an-other = uma-outra | a = uma | one = uma | fr/Il = suj.-vazio | en/need = preciso | de/brauche = preciso | de/ein = um | it/un = um
  en: «Another» é "an" e "other" escritos juntos. Pode ser mais uma ou uma diferente.
  tr: '«Bir» e «daha» cercam o substantivo para dizer "mais uma". «Lazım» não é verbo: a toalha é "necessária a mim".'
  es: «Otra» vem sem artigo. Dizer "una otra", como o nosso "uma outra", é um erro clássico de quem aprende.
  de: «Noch ein» pede mais uma, e "ein anderes", uma troca. «Handtuch», "pano de mão", é toalha de qualquer tamanho.
  fr: «Il me faut» diz que algo é necessário "a mim", com um «il» vazio. «Serviette» é toalha e também guardanapo.
  it: A toalha é o sujeito de «serve». «Asciugamano» é, literalmente, um "enxuga-mão".
  pt: «Mais uma» deixa claro que é uma toalha extra. O "outra" do inglês, do espanhol, do francês e do italiano também pode ser uma troca.
  ja: Coisas planas, como toalhas e bilhetes, se contam com «枚». «もう» antes de número significa "mais".
wake-at-seven:
  from: c8c239
  labels: acordar | me | a (preposição) | sete | horas | por favor
  keywords: despertar, despertador, alarme, manhã, cedo, recepção
  glosses: the = as | at-the = às | en/Wake = acorde | de/Wecken = acorde | it/svegli = acorde | ja/起こして = acorde
  en: Depois de «at», um número sozinho se entende como hora. No hotel, esse serviço é a "wake-up call".
  tr: «Uyan-» é acordar por si, e «-dır-» faz disso acordar outra pessoa. "Às" é a terminação «-de».
  es: «Las» é feminino plural por causa das "horas" subentendidas. Acordar alguém é "despertar"; "acordar" é combinar.
  de: As horas levam «um», que em outros casos é "em torno de", mas aqui é exato. O despertador é "Wecker".
  fr: «Merci de» faz o pedido agradecendo de antemão. Aqui não se omite «heures».
  it: '«Mi» vem antes do imperativo cortês. Para um amigo, iria para o fim: "svegliami".'
  pt: «Às» guarda o artigo das "horas", palavra que omitimos e que o francês diz aqui. E o nosso «acorde» tira alguém do sono, sentido que o "acordar" espanhol não costuma ter.
  ja: Sete muitas vezes é "nana", mas antes de «時» normalmente é "shichi". O serviço de despertar é "mōningu kōru".
room-noisy:
  from: 6cb860
  labels: o | quarto | ser | demais | barulhento
  keywords: barulho, ruído, silêncio, reclamação, dormir
  glosses: es/La = a | fr/La = a | it/La = a
  en: «Too» indica excesso, por isso a frase é uma reclamação. "Very" só descreveria o quarto.
  tr: «Gürültü-» é barulho, e «-lü» significa "com". Muita gente usa "çok", muito, também para "demais".
  es: «Ruidosa» concorda com o substantivo feminino, mas «demasiado» aqui é advérbio e não varia.
  de: «Laut» serve para som alto e lugar barulhento. Antes de adjetivo, «zu» significa "demais".
  fr: «Bruyante» é parente de "bruit", barulho. O «-e» do feminino faz soar o t que vem antes.
  it: «Rumorosa» vem de "rumore", que é barulho, e não boato.
  pt: «Demais» vem depois do adjetivo, como a terminação do japonês. Nas outras seis frases, a palavra vem antes.
  ja: O "demais" é um verbo, «-すぎます», "excede". Ele se prende ao radical de "urusai", barulhento.
leaving-tomorrow:
  from: 5573a4
  labels: nós | partir | amanhã
  keywords: check-out, sair, partir, partida, última noite
  glosses: "travel = viajamos | en/We're = estamos : nós + estar | fr/partons = partimos"
  en: O presente com «-ing» serve também para um plano já fechado. Não é preciso "will".
  tr: «Ayrıl-» é separar-se de um lugar ou de uma pessoa. Dita por um casal, a frase também poderia anunciar a separação.
  es: «Vamos» sozinho é só ir. Com «nos», vira ir embora.
  de: O verbo "abreisen" se divide, e «ab» fecha a frase. Com "an" no lugar, o sentido seria "chegamos".
  fr: «Partons» pode ficar sozinho, enquanto "quitter" exige dizer o que se deixa. O presente basta para um plano firme.
  it: «Partiamo» é para sair de viagem. Só dar uma saída do hotel seria "usciamo".
  pt: «Embora», que nasceu de "em boa hora", transforma "ir" em "partir". O espanhol consegue o mesmo com um pronome.
  ja: O japonês não tem tempo futuro, então «明日» marca o tempo. «出発» é também a palavra das placas de embarque no aeroporto.
one-more-night:
  from: 0a4bc9
  labels: poder | eu | ficar | uma | mais | noite
  keywords: estender, prorrogar, diária extra, estadia, reserva
  glosses: en/Can = posso | de/Kann = posso | fr/Puis = posso
  en: '«More» fica entre o número e o substantivo: "uma mais noite". «Stay» dispensa "for" antes da duração.'
  tr: «Daha» vem depois daquilo de que você quer mais. «-abil-» pede permissão, além de falar de capacidade.
  es: 'No sentido de ficar em um lugar, o verbo é pronominal, daí o «-me». «Más» vem depois do substantivo: "uma noite mais".'
  de: «Noch», "ainda", significa "mais" quando vem antes de número. «Bleiben» espera no fim.
  fr: «Rester» é ficar. Algo a mais é «de plus», posto depois do substantivo.
  it: «In più» é "a mais" e vem depois do substantivo. «Restare» é o verbo comum para ficar.
  pt: Pomos «mais» antes do número, como alemão e japonês. Espanhol, francês, italiano e turco põem aqui o "mais" depois do substantivo.
  ja: «一泊» já significa uma estadia de uma noite, então você só pergunta se pode "fazer" mais uma.
which-floor:
  from: c23202
  labels: qual | andar | estar | a | piscina | em
  keywords: piso, pavimento, nadar, onde, térreo, cobertura
  glosses: is = está | de/der = o
  en: «On» fica no fim, longe de «floor». Nos EUA, o primeiro andar é o nosso térreo.
  tr: A terminação «-ta» significa "em". É a forma que "-da" assume depois de consoante surda, como t.
  es: «En» abre a pergunta, e o andar é «piso». A piscina é "alberca" no México e "pileta" na Argentina.
  de: Como nós, o alemão está "em" um andar. A contagem começa acima do térreo, o "Erdgeschoss".
  fr: «Étage» é um andar acima do térreo, que tem nome próprio, "rez-de-chaussée".
  it: «Piano» é o andar de um prédio. Também significa "plano", "devagar" e "baixinho".
  pt: Chamamos o piso de «andar», igual ao verbo. E localizamos com «fica», onde inglês, espanhol, alemão, francês e italiano usam aqui ser ou estar.
  ja: «何» ocupa o lugar do número antes do contador de andares, «階». O térreo conta como primeiro andar.
separate-beds:
  from: 161f9e
  labels: nós | preferir | separadas | camas
  keywords: solteiro, duas camas, casal, quarto duplo, individuais
  glosses: would-have = teríamos | en/prefer = preferimos | fr/préférons = preferimos | fr/des = uns
  en: Como adjetivo, «separate» termina em um "rit" fraco. Como verbo, termina em "reit".
  tr: Preferir é "fazer preferência". «Yatak» fica no singular porque nomeia um tipo de coisa, e não camas específicas.
  es: 'É idêntico ao português: «separadas» segue «camas» e concorda com esse substantivo. A cama de casal é "cama matrimonial".'
  de: A preferência está no advérbio «lieber», "de preferência". O verbo "bevorzugen" existe, mas é mais formal.
  fr: Aqui o substantivo no plural leva «des». Os sites de reserva chamam essas camas de "lits jumeaux", camas gêmeas.
  it: «Letti» e «separati» mostram o plural com «-i». O quarto com cama de casal é "matrimoniale".
  pt: «Preferimos» e o resto se escrevem exatamente como em espanhol. A diferença é o pronome, que a nossa frase diz e a espanhola omite.
  ja: Você declara a escolha dizendo que ela é boa, «がいい». O sinal «々» repete o caractere anterior.
sheets-dirty:
  from: 1a7dad
  labels: os | lençóis | estar | sujos
  keywords: roupa de cama, lençol, manchado, trocar, camareira, reclamação
  glosses: are = estão | is = está | de/Die = a | de/schmutzig = suja | es/Las = as | it/Le = as
  en: O plural aparece em «sheets» e «are», mas não em «the» nem no adjetivo.
  tr: Um substantivo e depois um adjetivo formam uma frase completa. Inverta os dois e você tem só "lençóis sujos".
  es: «Están» descreve o estado. Ponha a tônica na primeira sílaba de «sábanas», ou você dirá "savanas".
  de: «Bettwäsche» é singular, como "roupa de cama", por isso o verbo é «ist». Um lençol é "Laken".
  fr: «Sales» significa "sujos" e nada tem a ver com sal. O p e o s de «draps» são mudos.
  it: Um lençol é o masculino "lenzuolo", mas o jogo de cama é «le lenzuola», um plural feminino em a.
  pt: Marcamos o plural nas quatro palavras, e em «lençóis» o l ainda vira «-is». Aqui o turco o marca uma vez só, e o japonês, nenhuma.
  ja: «汚れています» diz que os lençóis se sujaram e continuam assim. «シーツ» vem do plural inglês, mas serve para um lençol só.
change-rooms:
  from: c2f90c
  labels: eu | querer | trocar | quarto
  keywords: mudar, outro, troca, diferente, apartamento
  en: «Rooms» vai no plural porque a troca envolve dois. "Change the room" poderia ser redecorá-lo.
  tr: A ordem é quarto, trocar, querer, eu. «Değiş-» é ficar diferente, e «-tir-» acrescenta a ideia de causar a mudança.
  es: «Cambiar de» sem artigo é o nosso "trocar de". "Cambiar la habitación" pode ser modificar o quarto.
  de: «Wechseln» é trocar uma coisa por outra, como dinheiro. Mudar alterando é "ändern".
  fr: «Changer de» pede o singular sem artigo, como "trocar de". O mesmo molde serve para trocar de trem ou mudar de ideia.
  it: Não há nada entre «cambiare» e «camera», nem o nosso "de". O substantivo puro mostra que você quer outro.
  pt: «Queria» é passado na forma, mas é um desejo cortês de agora. «Trocar de» tem o "de" que o italiano dispensa.
  ja: A terminação «-たい» significa "querer". Deixar a frase no ar com «が», "mas", passa educadamente a vez ao atendente.
window-stuck:
  from: e7a9ca
  labels: a | janela | não | abrir
  keywords: emperrada, travada, quebrada, ar, conserto
  glosses: open = aberta | de/Das = o
  en: «Won't» aqui não é futuro. Fala da janela como se ela se recusasse, igual ao nosso "não quer abrir".
  tr: «Aç-» é abrir algo. O passivo «-ıl-» faz da janela a coisa que é aberta, ou, aqui, que não é.
  es: Com «se», a janela "não se abre". Não importa quem está tentando.
  de: A janela "não vai aberta". "Aufgehen" é o que a janela faz, e "aufmachen" é o que você faz com ela.
  fr: A coisa que abre "se abre". O reflexivo «s'» fica com o verbo, entre «ne» e «pas».
  it: «Si» deixa a janela ser o sujeito de «apre». A janela do carro ou do trem é "finestrino".
  pt: A nossa janela simplesmente não «abre». Espanhol, francês e italiano acrescentam aqui um "se".
  ja: O japonês tem muitos verbos em pares. «開きません» diz que a janela não abre, e "akemasen", que você não a abre.
paid-online:
  from: b09959
  labels: eu | já | pagar | pela internet
  keywords: online, pagamento, antecipado, site, reserva, pago
  glosses: en:paid = paguei | es:paid = pagar | ja:paid = paguei | de:have = tenho | fr:have = tenho
  en: O inglês americano usa o passado simples com «already», como nós. O britânico prefere "I've already paid".
  tr: Paga-se "da internet", com a terminação «-ten». «Zaten» dá a entender que não é preciso cobrar de novo.
  es: O u mudo de «pagué» mantém o som do g, como em "paguei". "Por internet" é tão comum quanto «en línea».
  de: Os dois advérbios ficam entre «habe» e «bezahlt». Não confunda «schon» com "schön", bonito.
  fr: «Déjà», como em "déjà vu", se encaixa entre o auxiliar e o particípio. «En ligne» é a tradução de "online".
  it: «Già» separa as duas partes do passado. O italiano adota «online» sem mudar nada.
  pt: «Já» com o passado simples faz o que alemão, francês e italiano fazem aqui com auxiliar e particípio. E «pela» funde "por" e o artigo.
  ja: «ネット» é um pedaço de "intānetto", e «で» o marca como meio. Com verbo no passado, «もう» é "já".
dogs-allowed:
  from: 6fc523
  labels: ser | cachorros | permitidos
  keywords: animais, pet, cães, bicho de estimação, permitido, cão
  glosses: are = são | the = os
  en: A passiva omite quem faz a regra. Sem artigo, «dogs» são cães em geral.
  tr: O singular «köpek» vale por cães em geral. «Kabul ediliyor» é a passiva de "kabul etmek", aceitar.
  es: «Se» forma a passiva, como em "aceitam-se". O verbo vai no plural porque o sujeito é «perros»; "cachorros" são filhotes.
  de: 'O verbo abre a pergunta: "são cães permitidos?". «Hunde» é o plural de "Hund".'
  fr: O substantivo fica na frente, e «ils» o repete depois do verbo para perguntar. Cães em geral levam «les».
  it: O sujeito vem por último, e «ammessi» já está no plural para concordar com ele. Cães como espécie levam o artigo «i».
  pt: Perguntamos direto ao pessoal, com «vocês», onde inglês, espanhol, alemão, francês, italiano e turco usam aqui uma construção passiva. Em Portugal e em espanhol, «cachorros» são filhotes.
  ja: Você pergunta se um cão também pode pernoitar. A forma de "poder" do verbo faz o papel de "permitido".
here-is-id:
  from: 736b69
  labels: aqui | estar | meu | documento
  keywords: identidade, RG, passaporte, identificação, check-in, carteira
  glosses: is = está | this = isto
  en: «Here is» acompanha o gesto de entregar, e o sujeito vem depois do verbo. «ID» se diz letra por letra, "ai-di".
  tr: «İşte» apresenta algo sem verbo; a um funcionário se diz mais "buyurun". O último k de "kimlik" se suaviza antes de «-im».
  es: «Identificación» se entende em toda parte. A carteira de identidade tem nomes locais, como "cédula" e "DNI".
  de: «Ausweis» é qualquer documento de identificação. A carteira de identidade é "Personalausweis", e o passaporte, "Reisepass".
  fr: «Voici» nasceu de "vois ci", "veja aqui". «Pièce» aqui é um documento oficial; em outros casos, moeda ou cômodo.
  it: «Ecco» não é verbo, mas diz todo o "aqui está", como "eis". Quando pedem um «documento», é o de identidade.
  pt: «Documento» sozinho já é a identidade, como em italiano. Francês, italiano e turco trocam o nosso "aqui está" por uma palavra só.
  ja: «こちら» apresenta com cortesia o que você está entregando. «身分証» é, literalmente, "prova de condição".
sea-view:
  from: 0cab48
  labels: ele | ter | mar | vista
  keywords: oceano, praia, varanda, sacada, quarto, frente ao mar
  glosses: a = uma | on = sobre | on-the = sobre-o | fr/la = a
  en: «Sea» vem antes de «view», como um adjetivo. Os hotéis americanos costumam anunciar "ocean view".
  tr: A terminação «-sı» une «deniz» e «manzara-» em uma ideia só. Depois você pergunta se isso existe.
  es: A vista é "ao mar", e «al» funde "a" e "el". A Espanha prefere o plural "vistas".
  de: «Meerblick» é um composto e dispensa artigo. «Es» é neutro porque representa "das Zimmer", o quarto.
  fr: «Elle» retoma "chambre", quarto, que é feminino em francês. O «-t-» não significa nada e só separa duas vogais.
  it: A vista é "sobre o mar", com "su" e "il" fundidos em «sul». Os anúncios encurtam para "vista mare".
  pt: A nossa vista aponta «para» o mar; a do francês e a do italiano ficam "sobre" o mar. E «tem» dispensa o sujeito.
  ja: Não é preciso o substantivo "vista". Você pergunta se o mar é visível, com «見えます».
do-not-disturb:
  from: 42cc76
  labels: por favor | não | perturbar
  keywords: incomodar, aviso de porta, privacidade, dormindo, camareira
  glosses: do = aux. | one = se | request = rogo
  en: Os avisos escrevem «do not» por extenso e omitem o objeto. Em voz alta, você diria "please don't disturb me".
  tr: «Rahatsız» é «rahat-», à vontade, mais «-sız», sem. O "não" é «-me-», dentro do verbo auxiliar.
  es: Os avisos costumam dar ordens no infinitivo. Aqui «molestar» é apenas incomodar, sem o peso que tem em português.
  de: O aviso usa o infinitivo, no fim, e assim evita escolher entre "du" e "Sie".
  fr: «Prière de» é o "favor" dos avisos, como em "favor não perturbar". Antes de infinitivo, «ne» e «pas» ficam juntos.
  it: «Si prega di», "roga-se", é como um aviso diz "por favor". O verbo é o mesmo de "prego".
  pt: O aviso brasileiro usa um imperativo de verdade, «não perturbe». Espanhol, alemão, francês e italiano usam o infinitivo, como Portugal.
  ja: O aviso japonês diz "por favor, não me acorde". «-ないで» com «ください» pede que alguém não faça algo.
use-elevator:
  from: 07e6a8
  labels: por favor | usar | o | elevador
  keywords: ascensor, subir, andar, escada, pegar
  glosses: de:take = pegue | it:take = pegue | en/use = use | tr/kullanın = use | es/Use = use
  en: O verbo «use» termina com som de z, ao contrário do substantivo. Na Grã-Bretanha, o «elevator» é "lift".
  tr: «Asansör-» é o francês "ascenseur" em grafia turca. A terminação de objeto «-ü» mostra que é um elevador específico.
  es: «Use» se escreve como o nosso, mas o s soa como ss. O México diz "elevador".
  de: O elevador se "pega", e «den» o marca como objeto. «Aufzug» é um "puxa para cima", também chamado "Fahrstuhl".
  fr: Pega-se o elevador como se pega um ônibus. «Ascenseur» é parente do nosso "ascensorista".
  it: «Prenda» é o "pegue" cortês; um amigo ouviria "prendi". "Lo" se reduz a «l'» antes de vogal.
  pt: Dizemos «elevador», como o inglês americano. Espanhol, francês, italiano e turco usam aqui a raiz do nosso "ascensorista".
  ja: Os funcionários falam aos hóspedes com «ご-», um substantivo e «ください». A versão comum é "tsukatte kudasai".
slept-well:
  from: 38fbe1
  labels: nós | dormir | muito | bem
  keywords: sono, descansados, noite, descanso, confortável
  glosses: en:slept = dormimos | es:slept = dormir | de:have = temos | fr:have = temos | could-sleep = pudemos-dormir
  en: «Slept» é o passado irregular de "sleep". O verbo pede o advérbio «well», e não "good".
  tr: «İyi» é "bom" e "bem". No passado, o "nós" é só o «-k» final.
  es: «Dormimos» é presente e passado, como em português. Antes de advérbio, "muito" é «muy», e não "mucho".
  de: «Gut» serve para "bom" e "bem". Vem antes de «geschlafen», que aqui fecha a frase.
  fr: '«Très bien» entra no meio do verbo, entre auxiliar e particípio: "temos muito bem dormido".'
  it: A terminação «-issimo» embute o "muito" em "bene". Soa mais caloroso que "molto bene".
  pt: «Dormimos» é igual no presente e no passado, como em espanhol. Alemão, francês e italiano marcam aqui o passado com um auxiliar.
  ja: «眠れました» é "conseguimos dormir", o jeito usual de contar uma boa noite. «よく» também pode ser "com frequência".
clean-later:
  from: ae5f4d
  labels: poder | você | limpar | tarde | mais
  keywords: camareira, arrumar, limpeza, agora não, depois, quarto
  glosses: en/Can = pode | de/Können = pode | fr/Pouvez = pode
  en: «Later» é "late", tarde, com «-er» para "mais", e aqui não marca uma hora certa. O quarto fica subentendido.
  tr: «Temiz-» é o adjetivo "limpo", e «-le-» faz dele um verbo. «Daha sonra» é, literalmente, "mais depois".
  es: «Más tarde» é o nosso "mais tarde". Repare no i de «limpiar», que falta em "limpar".
  de: «Später» junta «-er», "mais", a "spät", tarde. «Putzen» também é o verbo de escovar os dentes.
  fr: O s de «plus» e o d de «tard» são mudos. Arrumar o quarto todo também se diz "faire le ménage".
  it: «Più» vem antes de «tardi», como em português. «Pulire» é limpar, e não polir, e «può» é o "pode" cortês.
  pt: «Mais tarde» são duas palavras, onde inglês e alemão usam uma terminação. E a nossa «tarde», como a do espanhol, é também parte do dia.
  ja: «後で» é "depois", sem comparação nenhuma. «掃除» é limpar cômodos, e não roupa ou louça.
fill-form:
  from: 454b62
  labels: por favor | preencher | este | formulário
  keywords: ficha, cadastro, registro, completar, check-in
  glosses: en:fill = encha | es:fill = encha | de:fill = encha | tr/doldurun = preencha | it/Compili = preencha
  en: Os americanos dizem «fill out», e os britânicos, muitas vezes "fill in". Aqui, "fora" e "dentro" dão no mesmo.
  tr: «Doldurun» é o mesmo verbo de encher um copo. Depois de «bu», o objeto tem de levar a terminação, aqui «-u».
  es: «Llene» serve para encher e preencher. A Espanha diz "rellene".
  de: «Füllen», encher, e «aus» formam "preencher", mas «aus» tem de ir lá para o fim.
  fr: «Veuillez», "queira", é o "por favor" formal de atendentes e avisos. «Formulaire» é o papel; "forme" é forma.
  it: «Compili» e «modulo» parecem "compile" e "módulo", mas são as palavras comuns para preencher e formulário.
  pt: Distinguimos «preencha» de "encha". Espanhol, francês e turco usam aqui o mesmo verbo de encher um copo.
  ja: Escreve-se "no" formulário, daí a partícula «に». «記入» junta os caracteres de "registrar" e "entrar".
which-hotel:
  from: 9e9d15
  labels: qual | hotel | estar | você | em
  keywords: hospedado, onde, hospedagem, pousada, alojamento
  en: O inglês do dia a dia deixa «at» para o fim. "At which hotel", na nossa ordem, é correto, mas soa formal entre amigos.
  tr: «Oteldesin» é uma frase inteira, "você está no hotel", feita de «otel-», «-de-» (em) e «-sin» (você).
  es: Logo antes de substantivo, o usual é «qué», e não "cuál". O l de «hotel» não ganha o som de u que tem no Brasil.
  de: «Welchem» está no dativo porque você já está lá. "In welches Hotel" perguntaria para onde você vai.
  fr: 'O francês informal mantém a ordem da afirmação e deixa a pergunta para o fim: "você está em que hotel?".'
  it: «Albergo» é qualquer hotel, e não albergue. «Sei» é "você está" e também "seis".
  pt: A preposição abre a nossa pergunta, enquanto na inglesa fica no fim. E «você» continua antes do verbo.
  ja: «泊まってる» é "está hospedado", com o i de "-te iru" omitido na fala. O «の» final faz uma pergunta amigável.
turn-on-heat:
  from: e3a54a
  labels: como | eu | ligar | o | aquecedor
  keywords: aquecimento, calefação, radiador, termostato, frio, acender
  glosses: do = aux. | on = ligado | make = faço | how-doing = como | es/la = a | de/die = a
  en: Ligar é «turn on», "girar", mesmo quando não há nada para girar. Os americanos dizem «the heat», e os britânicos, "the heating".
  tr: Em turco se "abre" o aquecimento, a luz e a TV. «Nasıl» fica logo antes do verbo.
  es: «Prendo» é o "ligo" do dia a dia na América Latina. A Espanha diz "enciendo" ou "pongo".
  de: Ligar é, literalmente, "fazer ligado", e «an» vem por último. Termine com "aus" para perguntar como se desliga.
  fr: «Comment» com infinitivo pergunta como fazer, sem sujeito. «Allumer» também é acender uma vela.
  it: «Accendo» serve para acender o fogo e ligar aparelhos. «Riscaldamento» tem "caldo", quente, no miolo.
  pt: Com «ligo», o aparelho se conecta. Espanhol, francês e italiano o "acendem", e o turco o "abre".
  ja: «どうやって», "fazendo como", pergunta pelo método. Procure «暖房» no controle do ar-condicionado.
must-cancel:
  from: 1c093f
  labels: eu | ter que | cancelar
  keywords: cancelamento, reserva, desmarcar, desistir, reembolso
  glosses: en:have = tenho | to = que | de/muss = devo | fr/dois = devo
  en: «Have to» é o nosso "ter que". Sugere que foram as circunstâncias que decidiram, e não quem fala.
  tr: O turco diz que "meu cancelar é necessário". A pessoa é o «-m» de «etmem», e «lazım» fica igual para qualquer pessoa.
  es: «Tengo que» é "tenho que". Cuidado com «cancelar», que em boa parte da América Latina também pode ser pagar a conta.
  de: «Stornieren», parente de "estornar", é para reservas e pedidos. Para consulta ou festa, o verbo é "absagen".
  fr: «Annuler» lembra "anular", mas é o "cancelar" de todo dia, sem nada de jurídico.
  it: «Disdire» é "desdizer" uma reserva. "Cancellare" também significa apagar.
  pt: Expressamos a obrigação com «preciso». Francês e italiano dizem "devo", que para nós poderia soar como "é provável que eu cancele".
  ja: 'Duas negações fazem o "ter que": se você não cancelar, não dá. «キャンセル» vem do inglês.'
bed-comfortable:
  from: 7a4e1c
  labels: esta | cama | ser | tão | confortável
  keywords: macia, gostosa, aconchegante, colchão, dormir, conforto
  glosses: good = boa | ja/寝心地 = conforto
  en: Um «so» enfático é um "muito" com sentimento, como o nosso "tão". Entre amigos, «comfortable» encolhe para "comfy".
  tr: «Yatak» vem de «yat-», deitar-se. «Rahat» descreve a coisa confortável e a pessoa tranquila.
  es: A terminação «-ísima», com um s só, diz "muitíssimo". A tônica e o acento gráfico de "cómoda" passam para essa terminação.
  de: «So» é "tão" e começa com som de z. Dito de uma pessoa, «bequem» significa comodista.
  fr: «Confortable» descreve coisas. A pessoa que está confortável está "à l'aise", à vontade.
  it: «-issimo» põe o entusiasmo dentro do adjetivo. "Comodo" também significa "prático".
  pt: Dizemos «essa» até da cama em que estamos deitados. Espanhol e italiano mantêm aqui o equivalente de "esta".
  ja: «寝心地» é a sensação de dormir em algo. Há palavras parecidas para a sensação de sentar, vestir ou viajar em algo.
checkout-time:
  from: 0594b5
  labels: a (preposição) | que | hora | ser | o | check-out
  keywords: saída, horário, desocupar, sair, até quando, checkout
  glosses: en/is = é | es/es = é | de/ist = é | fr/est = é | it/è = é | ja/です = é
  en: O substantivo «checkout» é uma palavra só e aqui não leva artigo. O verbo são duas, "check out".
  tr: «Çıkış» também é a palavra das placas de saída, e o check-in é "giriş", entrada. "A" é a terminação «-ta».
  es: «Hora» fica no singular, e a pergunta começa com "a". Um evento pede «es», e muitos hotéis usam «check-out»; outros dizem "la salida".
  de: O alemão pergunta "a quanto de relógio". A palavra "wann", quando, também serve.
  fr: O check-out é simplesmente o «départ», a partida. Podem responder com "libérer la chambre", liberar o quarto.
  it: A pergunta precisa do «a». Como a maioria dos substantivos vindos do inglês, «check-out» é masculino.
  pt: Perguntamos pelas «horas», no plural, e na fala tiramos o "a". Espanhol, francês e italiano usam o singular e mantêm a preposição.
  ja: «何» ocupa o lugar do número antes de «時», "horas". Com «です», não é preciso palavra para "a".
air-conditioning-broken:
  from: 831141
  labels: o | ar-condicionado | não | funcionar
  keywords: quebrado, calor, defeito, não gela, conserto, climatização
  glosses: de/Die = a | fr/La = a | it/L' = a
  en: «Doesn't» carrega o "não" e o s da terceira pessoa. Os americanos encurtam «air conditioning» para "AC", e os britânicos, para "air con".
  tr: «Klima» é o aparelho; o clima é "iklim". O "não" é «-mı-», no meio do verbo.
  es: O nome é igual ao nosso, com um "a" na frente do adjetivo. Na conversa, muitas vezes é só «el aire».
  de: «Klimaanlage» junta «Klima-», clima, e «-anlage», sistema. «Nicht» vem depois do verbo.
  fr: «Marche» também é "anda", mas a máquina que anda está funcionando. Na fala, «climatisation» encolhe para "la clim".
  it: «Aria» é o ar, e é feminino, por isso «condizionata» também é. O aparelho em si é o "condizionatore".
  pt: O nosso «ar-condicionado» fala do ar, como em inglês, espanhol e italiano. Alemão, francês e turco falam do clima.
  ja: «エアコン» é um pedaço de "air conditioner". «効きません» significa que não faz efeito, e também se diz de remédio.
key-that-works:
  from: 52c354
  labels: eu | precisar | uma | chave | que | funcionar
  keywords: cartão, quebrada, não abre, porta, trocar, desmagnetizado
  glosses: es:works = funcione | it:works = funcione | fr/Il = suj.-vazio | en/need = preciso | de/brauche = preciso | de/einen = um
  en: «That works» segue o substantivo que descreve, sem subjuntivo. «That» não pode cair aqui, pois é o sujeito de «works».
  tr: A terminação «-an» faz o papel de "que", e a descrição vem antes do substantivo.
  es: Depois de «que» vem o subjuntivo «funcione», como em português, porque se trata de uma chave qualquer, e não de uma conhecida.
  de: «Der» aqui é "que", masculino por causa de «Schlüssel», e pede vírgula antes. A chave que funciona é a que "serve", «passt».
  fr: O nosso "que" é «qui» quando é o sujeito do verbo seguinte, mesmo para coisas. Como objeto, seria "que".
  it: «Che» liga a descrição a pessoas e coisas. «Funzioni» é subjuntivo, porque a chave é só desejada.
  pt: Não se trata de uma chave específica, por isso «que» traz o subjuntivo, «funcione». Inglês e alemão ficam aqui no indicativo.
  ja: Não há palavra para "que". O verbo «使える», "pode ser usada", simplesmente fica antes do substantivo que descreve.
