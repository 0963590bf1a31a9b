going-home:
  from: 5a9f5d
  labels: eu | ir | para | casa
  keywords: embora, voltar, voltando, lar, saindo
  glosses: "going = indo | the = a | go-back = volto | en/I'm = eu-estou : eu + estar | de/gehe = vou | ja/帰る = volto"
  en: Depois de verbo de movimento, «home» não leva "to", embora se vá "to school" e "to work".
  tr: A terminação «-e» faz o papel de "para". O radical "git-" vira «gid-» antes de vogal.
  es: Com «me», ir vira ir embora. Sem artigo, «casa» é aqui a casa de quem fala, como em português.
  de: «Nach Hause» é para casa. Depois de chegar, você está "zu Hause".
  fr: «Rentre» é o verbo de voltar para onde se mora, por isso «je rentre» muitas vezes basta.
  it: «A casa» é "para casa" e "em casa". O verbo diz qual.
  pt: «Para» sugere que vamos para ficar, um matiz que o "a" do espanhol e do italiano não tem. O inglês nem usa preposição aqui.
  ja: Para a própria casa, o japonês costuma usar "voltar", e não "ir". «帰る» é voltar para o lugar a que se pertence.
turn-off-light:
  from: f46677
  labels: poder | você | apagar | a | luz
  keywords: desligar, lâmpada, escuro, interruptor, hora de dormir
  glosses: en/Can = pode | de/Kannst = pode | fr/peux = pode | de/das = o
  en: As duas partes de «turn off» podem se separar, então "turn the light off" é igualmente bom.
  tr: A luz se "fecha", como uma porta. A terminação de objeto em «ışığı» mostra que é uma luz específica.
  es: «Apagar» serve para vela, fogo e qualquer aparelho, mas não para o que está escrito, que é "borrar".
  de: «Kannst» manda o outro verbo para o fim, onde «aus-» (desligado) e «-machen» (fazer) se escrevem juntos.
  fr: Entre amigos, a pergunta mantém a ordem da afirmação. «Éteindre» é parente de "extinguir".
  it: Um só verbo, «spegnere», serve para luz, telefone, motor e chama. O oposto é "accendere".
  pt: Temos «apagar» para a luz e "desligar" para a TV. Espanhol, francês e italiano podem usar o mesmo verbo para as duas.
  ja: A luz do cômodo é simplesmente «電気», "eletricidade". «もらえる» pergunta se quem fala pode receber o favor.
take-off-shoes:
  from: 20da5f
  labels: por favor | tirar | seus | os | sapatos
  keywords: descalçar, chinelo, calçado, visita, entrada, descalço
  glosses: your = seus | take = pegue | pull = puxe | tr/çıkarın = tire | fr/Enlevez = tire | it/tolga = tire | ja/脱いで = tire | it/le = as
  en: O inglês costuma dizer de quem são os sapatos mesmo quando é óbvio, daí «your».
  tr: Uma palavra empilha «ayakkabı-» (sapato), «-lar-» (plural), «-ınız-» (seus) e a terminação de objeto.
  es: '"Quitar" é tirar, e não pagar. O «-se» mostra que a pessoa tira os próprios sapatos, que por isso levam só «los».'
  de: O verbo "ausziehen" se divide em volta do objeto. «Sie» faz parte do imperativo cortês, e é óbvio de quem são os sapatos.
  fr: «Vos» está no plural porque os sapatos estão. É igual para uma visita ou várias.
  it: 'No imperativo cortês, «si» vem antes do verbo. Para um amigo, o pronome vai para o fim: "togliti le scarpe".'
  pt: Basta o artigo «os». Inglês, francês e turco dizem "seus", e espanhol e italiano acrescentam um "se".
  ja: «脱いで» é só para o que se veste ou calça. Na casa japonesa, os sapatos ficam logo depois da porta de entrada.
make-yourself-home:
  from: c66d39
  labels: sentir-se | como | em | casa
  keywords: fique à vontade, visita, bem-vindo, relaxe, anfitrião
  glosses: make = faça | do = faça | your = sua | tr/hissedin = sinta | de/Fühlen = sinta | ja/くつろいで = relaxe
  en: 'Expressão fixa: "faça-se em casa". Convida a visita a relaxar e a parar de pedir licença.'
  tr: '«Evinizde» é uma expressão inteira em uma palavra: "casa", "sua", "em". Muitos acrescentam "gibi", como, depois dessa palavra.'
  es: «Siéntase» é "sinta-se". Troque uma vogal, "siéntese", e você disse "sente-se".
  de: Como em português, sentir-se é reflexivo, com «sich». «Zu» costuma ser "para", mas em «zu Hause» é "em".
  fr: A palavrinha «chez» significa "na casa de", por isso não é preciso dizer "casa".
  it: Diz-se à visita que faça como em casa. Nesta expressão, o possessivo vem depois de «casa» e não leva artigo.
  pt: Com «-se» e "em casa", está tudo dito. Espanhol, alemão, francês e italiano acrescentam aqui um "como".
  ja: Não se fala em casa. O anfitrião só pede que a visita relaxe, e «どうぞ» faz disso um convite.
dinner-ready:
  from: 510932
  labels: o | jantar | estar | pronto
  keywords: janta, comida, refeição, na mesa, servido, comer
  glosses: is = está | es/La = a | it/La = a
  en: As refeições do dia a dia costumam vir sem artigo. "The dinner" seria um evento especial.
  tr: «Yemek» é qualquer refeição e também o verbo comer. O nome completo do jantar é "akşam yemeği".
  es: Com «está», «lista» significa "pronta". Com "es", seria "esperta".
  de: O chamado para a mesa é igual a qualquer hora. Para nomear o jantar, diga "Abendessen".
  fr: «Dîner» é o jantar na França, mas no Quebec e na Bélgica muitas vezes é o almoço.
  it: «Cena» é o jantar, parente da nossa ceia, e «pronta» concorda com essa palavra. "Pronto" é também como se atende o telefone.
  pt: «Jantar» é um verbo que o artigo «o» transforma em substantivo, como em francês. Espanhol e italiano usam a palavra da nossa "ceia".
  ja: «ご飯» é arroz cozido e, daí, qualquer refeição. O passado «できた» diz que o preparo acabou de terminar.
wash-dishes:
  from: 29db73
  labels: eu | lavar | a | louça
  keywords: pratos, pia, loiça, tarefas, limpar, lavar
  glosses: fr:go = vou | es/lavo = lavo | de/spüle = lavo | it/Lavo = lavo | ja/洗う = lavo | en/the = os | es/los = os | it/i = os | en/dishes = pratos | es/platos = pratos | it/piatti = pratos | de/das = o
  en: «I'll» faz uma oferta na hora. «Dishes», "pratos", inclui panelas, copos e garfos.
  tr: «Bulaşık-» é uma palavra própria para a louça suja. «Ben» fica logo antes do verbo para frisar quem vai lavar.
  es: Dizer «yo» é o jeito de se oferecer, e a oferta vai no presente. A louça são "os pratos".
  de: Roupas e mãos pedem "waschen", mas a louça costuma pedir "spülen". «Geschirr» é singular para a pilha toda, como "louça".
  fr: O francês "faz" a louça, com o singular «vaisselle» para toda ela. «Vais» forma o futuro próximo.
  it: Pôr «io» depois do verbo quer dizer "quem lava sou eu".
  pt: O singular «louça» é tudo o que está na pia, como em alemão e francês. Inglês, espanhol e italiano lavam "os pratos".
  ja: Diz-se «私が» porque o que importa é quem vai lavar. A louça vem primeiro, como tema.
lock-door:
  from: 00d58e
  labels: você | trancar | a | porta
  keywords: chave, fechou, fechadura, tranca, segurança
  glosses: by = a | de:have = tem | fr:have = tem
  en: «Did» carrega a pergunta e o passado, por isso «lock» fica na forma básica.
  tr: O substantivo «kilit-» (fechadura) vira verbo com «-le-». No passado, «mi» vem depois da terminação de pessoa.
  es: Trancar é "fechar com chave". Sem «con llave», você só pergunta se a porta está fechada.
  de: O simples "geschlossen" é "fechado". O prefixo «ab-» gira a chave.
  fr: O jeito comum de dizer "trancar" é "fermer à clé", e a porta fica no meio da expressão.
  it: «Chiuso» significa só "fechado". «A chiave» acrescenta que foi com a chave.
  pt: «Trancou» é um verbo só. Espanhol, francês e italiano dizem aqui "fechar com chave".
  ja: «鍵» é a chave e também a fechadura, e você a "passa" na porta. A voz subindo faz a pergunta.
take-shower:
  from: c37db1
  labels: eu | precisar | tomar | um | banho
  keywords: chuveiro, ducha, duche, banheiro, lavar-se
  glosses: de:must = devo | fr:must = devo | en/need = preciso | es/una = uma | fr/une = uma | it/una = uma
  en: '«Need» pede «to» antes de outro verbo. «Shower» é o banho de chuveiro: os americanos usam «take», e os britânicos, muitas vezes "have".'
  tr: O turco diz "meu tomar ducha é necessário", com o "meu" no «-m» de «almam». «Duş» vem do francês "douche".
  es: O espanhol diz "dar-me uma ducha". Em boa parte da América Latina, "necesito bañarme" significa o mesmo, sem banheira nenhuma.
  de: Um só verbo, «duschen», diz "tomar banho de chuveiro". Ele segue «muss» diretamente, sem "zu".
  fr: O francês "toma" uma ducha; "bain" é o de banheira. «Dois» vale por "devo" e "preciso", e se liga direto ao verbo seguinte.
  it: Os italianos "fazem" uma ducha; "bagno" é o de banheira. Muitos dizem "farmi una doccia".
  pt: O nosso «banho» costuma ser de chuveiro. As outras sete frases usam uma palavra própria para o banho de chuveiro.
  ja: «浴び-» é deixar algo cair sobre si, seja água, seja sol. «-なきゃ», "se eu não", é o "preciso" informal.
take-out-trash:
  from: 887205
  labels: levar para fora | o | lixo
  keywords: lixeira, tirar, jogar fora, saco, tarefas, coleta
  glosses: take = leva | bring = traz | carry = leva | tr/çıkar = tira | es/Saca = tira | fr/Sors = tira | ja/出して = tira | es/la = a | fr/la = a | it/la = a
  en: «Trash» não tem plural, sejam quantos forem os sacos. Na Grã-Bretanha, é "rubbish".
  tr: «Çık-» é "sair", e «-ar» o transforma em "fazer sair". O radical puro é uma ordem informal.
  es: A direção está embutida em «saca», "tira". O mesmo verbo saca dinheiro do banco.
  de: «Raus» espera até o fim. O alemão usa «bring» para levar e para trazer.
  fr: O francês põe para fora a lixeira. «Poubelle» vem de Eugène Poubelle, a autoridade que obrigou Paris a usar lixeiras.
  it: «Porta» aqui é "leva", e não a porta. «Spazzatura» vem de "spazzare", varrer.
  pt: «Leva» vem aqui com "para fora", como em inglês, alemão e italiano. Espanhol, francês e turco têm a direção no próprio verbo.
  ja: Parar em «-て» faz um pedido informal. O mesmo verbo põe uma carta no correio.
moved-last-week:
  from: 6ba4a1
  labels: nós | mudar-se | a | passada | semana
  keywords: mudança, casa nova, apartamento, endereço, mudei
  glosses: 'en:moved = mudamos | one = a-gente | are = somos | past = passada | moved-house = mudamo-nos | tr/taşındık = mudamo-nos : mudar-se + passado + nós'
  en: «Moved» sozinho se entende como mudar de casa. "The last week", com artigo, seria a última semana.
  tr: O verbo vem de «taşı-», carregar, como quem se carrega para uma casa nova. «-k» é "nós".
  es: «Nos mudamos» é igual no presente e no passado, como o nosso. Só «la semana pasada», sem preposição, decide.
  de: Mudar de casa forma o passado com «sind». Com "haben uns", o mesmo verbo diz que trocamos de roupa.
  fr: «On» é o nosso "a gente". Antes de «semaine», «dernière» seria a última semana.
  it: «Traslocato» é a mudança com caixas e móveis. Para ir morar em outra cidade, diga "ci siamo trasferiti".
  pt: O «nos» deixa claro que «mudamos» é de casa; francês e italiano usam um verbo próprio para isso. E, destas oito frases, só a nossa põe preposição antes de "semana passada".
  ja: «先週» junta "anterior" e "semana", e não leva partícula. O verbo é só para mudar de endereço.
rent-high:
  from: 19ccdd
  labels: o | aluguel | ser | muito | alto
  keywords: caro, apartamento, renda, proprietário, locação, preço
  glosses: de/Die = a
  en: Uma quantia como o aluguel é «high» ou "low". O apartamento em si é "expensive" ou "cheap".
  tr: «Çok» é "muito" e também "demais", por isso a frase soa facilmente como reclamação.
  es: «Alquiler» se entende em toda parte, mas o México diz "la renta", e Chile e Colômbia, "el arriendo".
  de: A palavra é «Miete». "Rente", que lembra "renda", é a aposentadoria.
  fr: Preços e aluguéis costumam ser «élevé», elevados. Muros e montanhas pedem "haut".
  it: O artigo se reduz a «l'» antes de vogal. Como o nosso, «alto» serve para preços e pessoas.
  pt: «Aluguel» vem do árabe, como o "alquiler" espanhol. Portugal diz "renda", parente do "rent" inglês.
  ja: «高い» significa "é alto" e "é caro". «家賃» se escreve com os sinais de "casa" e "taxa".
someone-knocking:
  from: 0bc61a
  labels: alguém | bater | porta
  keywords: campainha, visita, atender, batida, bater
  glosses: is = está | es:knocking = tocando | the = a
  en: Nem é preciso dizer a porta. O primeiro k de «knocking» é mudo.
  tr: «Çalıyor» serve para bater e para tocar a campainha. Significa ainda tocar um instrumento e até roubar.
  es: «Tocando» costuma ser só tocar, por isso a porta é citada para virar batida. A Espanha diz "llaman a la puerta".
  de: «Da» aponta o som e empurra o sujeito para depois do verbo. Mais curto ainda é "es klopft".
  fr: «Frappe» é o verbo comum para bater. «À la porte» faz disso uma batida na porta, como em português.
  it: «Bussando» já implica uma porta. «Sta» e a terminação «-ando» mostram que é agora.
  pt: Anunciamos o desconhecido com «tem» antes de dizer o que ele faz. Inglês, espanhol, francês e italiano começam direto por "alguém".
  ja: «誰» é "quem", e «-か» o transforma em "alguém". O verbo é o inglês "knock" mais "fazer".
power-out:
  from: 1ddbbe
  labels: a | energia | acabar
  keywords: apagão, energia, eletricidade, queda, faltou, blecaute
  glosses: is = é | fr:is = está | gone = ida | cut = cortada | did = fez | de/Der = o | fr/Le = o
  en: «Power» é a palavra comum para energia elétrica. Ela "sai", como uma vela que se apaga.
  tr: No apagão, a eletricidade muitas vezes vai para o plural. «-il-» põe o verbo na passiva, e ninguém leva a culpa pelo corte.
  es: A luz foi embora. Como no Brasil, «luz» é toda a eletricidade da casa, até na conta.
  de: «Strom» também é um grande rio. «Ausgefallen» se diz ainda de trens e aulas cancelados.
  fr: O francês descreve o resultado, uma corrente cortada. Um apagão é "une coupure de courant".
  it: A notícia repentina põe o verbo primeiro e o sujeito por último, como em português. «Andata» concorda com «corrente».
  pt: A nossa luz "acaba", como o café. Em espanhol e italiano ela "vai embora", e em francês e turco é "cortada".
  ja: «停電» junta os sinais de "parar" e "eletricidade", e «した» faz disso um verbo.
faucet-leaks:
  from: 1c58cd
  labels: a | torneira | pingar
  keywords: vazamento, vazando, encanador, pia, goteira, água
  glosses: is = está | de/Der = o | fr/Le = o | it/Il = o
  en: «Faucet» é americano; os britânicos dizem "tap". Nos dois países, a água da torneira é "tap water".
  tr: «Damla-» é "pingar", e «-t-» acrescenta "fazer". A água pinga, e a torneira a faz pingar.
  es: Em boa parte da América Latina, a torneira é «llave», chave. A Espanha diz "grifo", e a Argentina, "canilla".
  de: A torneira é, literalmente, um "galo de água". O presente simples «tropft» também vale por "está pingando".
  fr: «Goutte» também é o substantivo gota. Para qualquer vazamento, diga "le robinet fuit".
  it: «Gocciola» vem de "goccia", gota. Também se ouve "perde", isto é, a torneira perde água.
  pt: «Pingando» vem de "pingo", enquanto espanhol, francês e italiano tiram aqui o verbo de "gota". Portugal diz "está a pingar".
  ja: Quem pinga é a água, e não a torneira. «蛇口» se escreve com os sinais de "cobra" e "boca".
tidy-room:
  from: 7593a0
  labels: arrumar | seu | quarto
  keywords: bagunça, organizar, limpar, guardar, tarefas
  glosses: clean = limpa | gather = junta | put = põe | clear = desocupa | es/Ordena = arruma | fr/Range = arruma | ja/片付けなさい = arruma | it/la = a
  en: Com «up», limpar é mais guardar as coisas do que passar água e sabão.
  tr: Arrumar o quarto é "juntá-lo". Uma única letra, «-n-», significa "seu".
  es: «Tu» sem acento é "teu". «Cuarto» também é o ordinal, como o nosso, e a Espanha prefere "habitación".
  de: Não perca o «auf» do fim. Sem ele, você manda a pessoa desocupar o quarto.
  fr: «Ta» é feminino porque «chambre» é, seja a bronca para um menino ou uma menina.
  it: «Camera» é o quarto e não tira fotos. O possessivo «tua» precisa de artigo antes.
  pt: Um só "arrumar" serve para o quarto, a cama e a mala. E podemos pôr artigo antes de "seu", como faz aqui o italiano.
  ja: «-なさい» é o imperativo de pais e professores. Não o use com um superior.
under-sofa:
  from: 0ea8a5
  labels: o (controle) | controle | estar | debaixo | o (sofá) | sofá
  keywords: remoto, TV, embaixo, comando, perdido, sumiu
  glosses: is = está | lies = está-deitado | de/Die = a | fr/La = a
  en: «Remote» é a forma curta de "remote control". O inglês guardou o adjetivo, e nós, o substantivo.
  tr: O turco diz "na parte de baixo do sofá". «Alt-» é substantivo e vem depois da coisa a que pertence.
  es: «Debajo» pede "de", que se funde com "el" em «del». Na Espanha, o controle é "el mando".
  de: O alemão gosta de dizer se uma coisa está deitada ou de pé. «Unterm» é a forma falada de "unter dem".
  fr: «Canapé» é a palavra usual para sofá. O petisco de festa deve o nome a ele.
  it: Ao contrário de "su" e "in", «sotto» não se funde com o artigo. «Tele-» significa "longe", como em "telefono".
  pt: Para o que muda de lugar usamos «está», e não "fica". E "debaixo" leva "de", que inglês, alemão, francês e italiano dispensam aqui.
  ja: «リモコン» é "remote control" encurtado. «下» é um substantivo, o espaço embaixo do sofá.
water-plants:
  from: 227949
  labels: quem | regar | as | plantas
  keywords: flores, jardim, molhar, aguar, vasos, viagem
  glosses: pours = despeja | ja/水 = água | ja/あげる = dá
  en: O substantivo «water», água, vira verbo sem mudar nada. A posição depois de «will» mostra qual dos dois é.
  tr: As plantas de casa costumam ser chamadas de flores, mesmo que nunca floresçam. O verbo vem de «su-», água.
  es: «Regar» é igual ao nosso. «Va a» é o futuro do dia a dia, com um "a" que nós não usamos.
  de: Os alemães "despejam" as plantas, e o presente serve de futuro. «Wer» significa "quem".
  fr: «Arroser» é regar. Também pode ser comemorar uma boa notícia com bebida, como o nosso "bebemorar".
  it: A terminação tônica «-erà» faz o futuro sem auxiliar. «Chi» soa como o "qui" de "aqui".
  pt: Fazemos o futuro com «vai», como espanhol e francês. O italiano usa aqui a forma simples, que para nós é mais comum na escrita.
  ja: Regar é "dar água" às plantas. Como sujeito, o interrogativo «誰» leva «が», e não "wa".
watching-tv:
  from: 163083
  labels: nós | ver | a | TV
  keywords: televisão, assistindo, programa, filme, série, novela
  glosses: "one = a-gente | see = vemos | are-watching = estamos-vendo | it:watching = olhando | en/We're = estamos : nós + estar | es/Estamos = estamos : estar + nós | it/Stiamo = estamos : estar + nós"
  en: Sem artigo, «TV» são os programas, como em português. "The TV" é o aparelho.
  tr: «Televizyon» não leva terminação de objeto, porque você fala da atividade, e não de um aparelho específico.
  es: Como nós, a maioria "vê" televisão, mas com artigo. «Tele» continua feminino, como "televisión".
  de: '"Fernsehen", ver longe, já significa "ver TV" e se divide em dois. «Gerade» acrescenta que é agora.'
  fr: Na conversa, «on» substitui "nous", como o nosso "a gente", também com o verbo no singular.
  it: «Guardando» é olhando, e não guardando. «TV» se lê "tivù" e mantém o artigo.
  pt: «A gente» é um "nós" com verbo no singular, como o "on" francês. E vemos TV sem o artigo que espanhol, francês e italiano usam aqui.
  ja: «テレビ» é a primeira metade de "television". A fala informal encurta "mite iru" para «見てる».
house-garden:
  from: 9eccc8
  labels: a | casa | ter | um | jardim
  keywords: quintal, gramado, imóvel, área externa, pátio
  glosses: de/Das = o
  en: Para os americanos, «garden» é onde crescem flores ou verduras. O gramado em volta da casa é "yard".
  tr: O turco não tem um verbo "ter" de uso diário. Diz que existe um jardim da casa.
  es: 'Depois de «tiene», um item comum dispensa artigo. "Un" volta se você o descrever: "un jardín grande".'
  de: «Garten» é masculino, por isso, como objeto, leva «einen». Inclui o gramado e os canteiros.
  fr: «A» sem acento é o verbo "tem". Com acento, "à" é a preposição.
  it: «Giardino» tem grama e flores. A horta tem palavra própria, "orto".
  pt: Para nós «a» casa tem «um» jardim, como em inglês, alemão, francês e italiano. Aqui, em turco e em japonês, o jardim apenas "existe".
  ja: 'A casa não possui nada: um jardim simplesmente existe nela. As partículas «には» por acaso soam como «庭».'
neighbors-quiet:
  from: 360cb2
  labels: nossos | vizinhos | ser | tranquilos
  keywords: vizinhança, quietos, silenciosos, sossego, barulho, calmos
  glosses: our = nossos | are = são | the = os
  en: «Our» e «are» muitas vezes soam igual na fala americana. «Quiet» tem duas sílabas, ao contrário de "quite", bastante.
  tr: «Sessiz» é «ses-» (som) mais «-siz» (sem). Não precisa repetir o plural.
  es: «Son» descreve como eles são em geral. "Quietos" diria que eles não se mexem.
  de: 'Depois de «sind», o adjetivo não leva terminação. Antes do substantivo, levaria: "ruhige Nachbarn".'
  fr: «Nos», «voisins» e «calmes» terminam em s de plural, e nenhum dos três se pronuncia aqui.
  it: «Vicini» também é o adjetivo "próximos", então os vizinhos são os que estão perto.
  pt: '«Tranquilos» concorda com o sujeito, o que inglês, alemão e turco não fazem aqui. Portugal, como o italiano, começaria com artigo: "os nossos".'
  ja: «うち», "casa", é como uma família diz "nós". «隣» é "ao lado", enfeitado com «お-» e «-さん».
use-kitchen:
  from: 5437ec
  labels: poder | eu | usar | a | cozinha
  keywords: cozinhar, permissão, fogão, hostel, hóspede
  glosses: fr:can = posso | en/May = posso | de/Darf = posso | ja/も = até | ja/使って = usando
  en: «May» pede permissão de modo um pouco mais formal que "can". Como verbo, «use» termina com som de z.
  tr: O k de "mutfak" vira ğ antes da terminação de objeto. O "eu" vai na partícula interrogativa «miyim».
  es: «Puedo» serve para permissão e capacidade, como "posso". Em muitos países, «cocina» também é o fogão.
  de: «Darf» fala só de permissão. Não confunda «Küche» com "Kuchen", que é bolo.
  fr: Antes de um «je» invertido, "peux" vira «puis». «Cuisine» é o cômodo e a culinária.
  it: Só a voz faz a pergunta. Não confunda «cucina» com "cugina", prima.
  pt: Um só «posso», sem "eu", serve para permissão e capacidade. Inglês e alemão têm aqui um verbo próprio para pedir licença.
  ja: Para pedir permissão, você pergunta se é bom mesmo se o fizer. O empréstimo "kitchin" também é comum.
turn-down-music:
  from: 11acc7
  labels: abaixar | a | música
  keywords: volume, som, alto, barulho, diminuir, baixar
  glosses: turn = gira | make = faz | lower = abaixa | tr/kıs = abaixa | fr/Baisse = abaixa | ja/下げて = abaixa
  en: Continua-se a girar, «turn», mesmo sem botão. Com uma oferta, "turn down" é recusar.
  tr: Você reduz o som da música. «Kıs» também abaixa o fogo do fogão.
  es: «Baja» é "abaixa" e, no computador, "baixa". No México se ouve "bájale a la música".
  de: O alemão "faz a música mais baixa", sem ideia de subir ou descer. O oposto é "lauter".
  fr: «Baisse» também abaixa preços e persianas. Pronuncie o ss como em "massa", e não como z.
  it: O verbo vem de "basso", baixo. A um desconhecido, você diria "abbassi".
  pt: Abaixamos a própria «música», como espanhol, francês e italiano. Turco e japonês dizem aqui "o som da música".
  ja: O que se abaixa é o som. O sinal «音» se lê "on" na palavra para música e "oto" sozinho.
nobody-home:
  from: 174fd3
  labels: ninguém | não | estar | em | casa
  keywords: vazia, saíram, fora, ausente, sozinha
  glosses: is = está | the = a | de/Es = suj.-vazio | fr/Il = suj.-vazio
  en: «Nobody» já é negativo, por isso o inglês padrão não acrescenta "not". Os americanos costumam omitir "at" antes de «home».
  tr: «Yok» é "não há" em uma palavra só. É ele que faz «kimse» significar "ninguém".
  es: As duas negações não se anulam, como em português. Quando «nadie» segue o verbo, «no» tem de vir antes.
  de: «Es» só ocupa a primeira posição para que o verbo venha em segundo. O sujeito de verdade é «niemand».
  fr: Com «n'», «personne» significa "ninguém" e substitui "pas". Com artigo, "une personne" é uma pessoa.
  it: O italiano precisa de «non» e de «nessuno», como nós. «In casa» destaca o interior da casa.
  pt: Usamos «tem» por "há" e negamos duas vezes. Inglês e alemão negam aqui uma vez só.
  ja: Com o verbo negativo, «誰も» significa "ninguém". «いない» é para pessoas e animais, não para coisas.
where-put:
  from: 75c0a3
  labels: onde | dever | eu | pôr | isto
  keywords: pôr, botar, guardar, deixar, lugar, ponho
  glosses: en/should = devo | de/soll = devo | fr/mets = ponho
  en: «Should» aqui pede instruções e pouco tem de obrigação. «Put» precisa vir acompanhado de um lugar.
  tr: A terminação «-ayım», em uma pergunta, equivale a "quer que eu". Pôr é movimento, por isso se pergunta "para onde".
  es: O presente simples pede instruções, como em português. «Esto» é o "isto" para algo que você não nomeou.
  de: «Wo» e «hin-», juntos, perguntam "para onde". «-stellen» põe algo de pé; para algo deitado, diz-se "hinlegen".
  fr: «Est-ce que», como o nosso "é que", marca a pergunta sem mexer na ordem. Mais informal ainda é "je mets ça où".
  it: O presente simples pede instruções, e «metto» é "ponho". Para algo feminino, como uma caixa, diga "questa".
  pt: Pedimos instruções com o simples presente, sem o "devo" do inglês e do alemão. E dizemos «isso» até do que está na nossa mão.
  ja: Literalmente, "é bom se eu puser isto onde?". Na fala informal, uma pausa substitui a partícula depois de «これ».
whose-socks:
  from: 8c6e4e
  labels: quem | de | meias | ser | estas
  keywords: dono, pertence, roupa, meia, suas, peúgas
  glosses: are = são | this = estas | ja:this = isto | that = isso
  en: «Whose», "de quem", leva o substantivo consigo para o início. Soa igual a "who's", contração de "who is".
  tr: «Bu» fica no singular antes de substantivo no plural. A terminação «-in» transforma "quem" em "de quem".
  es: O espanhol pergunta "de quem", com «de» na frente. Em boa parte da América do Sul, as meias são "medias".
  de: «Das» fica no singular mesmo com «sind». Igualmente comum é "wem gehören die Socken", a quem pertencem as meias.
  fr: Com o verbo ser, as coisas são aqui "a" seu dono, e não "de". A resposta é "à moi", minhas.
  it: Como nós, o italiano pergunta "de quem", em duas palavras. O verbo vai no plural porque o sujeito são as meias.
  pt: «De quem» são duas palavras, onde inglês e alemão têm uma. E dizemos «essas» até do que está na nossa mão.
  ja: «靴下» se escreve com os sinais de "sapato" e "embaixo". A pergunta informal dispensa verbo.
feed-cat:
  from: 379dc8
  labels: eu | já | alimentar | para | o | gato
  keywords: ração, alimentar, bicho, gatinho, animal de estimação
  glosses: en:fed = alimentei | to-it = lhe | es:gave = dar | ja:gave = dei | de:have = tenho | fr:have = tenho | de/die = a
  en: Os americanos usam «already» com o passado simples sem problema. Os britânicos preferem "I've already fed".
  tr: «Mama» é comida de bicho e de bebê. «Bile» costuma ser "até", mas aqui, depois do verbo, é "já".
  es: Alimentar é "dar de comer". «Le» anuncia o gato antes de ele ser citado.
  de: O verbo vem de "Futter", comida de animal. O gato é «die Katze», feminino, a menos que você saiba que é macho.
  fr: «Déjà» se encaixa entre as duas partes do passado. «Nourri» é parente de "nutrido".
  it: O italiano dá de comer ao gato. O verbo "nutrire" soaria formal demais em casa.
  pt: Damos comida «para o» gato, onde inglês, alemão e francês usam aqui um verbo só. Na fala, isso vira "pro".
  ja: Muitos donos dão ao bicho «ご飯», a palavra da refeição humana. A palavra comum para ração é "esa".
go-to-bed:
  from: 255ae1
  labels: suj. vazio | ser | hora | de | deitar-se
  keywords: cama, deitar, sono, noite, tarde, boa noite
  glosses: "the = a | en/It's = suj.-é : suj. vazio + ser | de/Es = suj.-vazio | fr/C' = suj.-vazio"
  en: «Bed» não leva artigo quando se vai dormir. "Go to the bed" é só caminhar até a cama.
  tr: Dois substantivos fazem a frase inteira, "hora de deitar". O «-i» final os une.
  es: O momento certo é «hora», com o verbo ser. «Acostarse» é deitar-se, e pegar no sono é "dormirse".
  de: Como nós, os alemães "vão dormir", e «zu» se espreme logo antes do último verbo.
  fr: «Se coucher» é deitar-se. O sol faz o mesmo quando se põe.
  it: «Ora» aqui é "hora", embora muitas vezes signifique "agora". «A letto» não leva artigo.
  pt: Dizemos que «está» "na hora". Inglês, espanhol, alemão, francês e italiano dizem aqui "é hora" ou "é tempo".
  ja: Um verbo descreve um substantivo só por vir antes dele. «寝る» serve para deitar-se e dormir.
live-upstairs:
  from: e31669
  labels: eles | morar | em | o | de cima | andar
  keywords: acima, vizinhos, apartamento, piso, prédio, em cima
  glosses: es:above = cima | it:above = cima | ja:above = cima | are-living = estão-morando | en/live = moram | de/wohnen = moram | fr/habitent = moram
  en: «Upstairs», "escada acima", nomeia o andar pelo caminho que leva a ele. Dispensa preposição e artigo.
  tr: Morar em um endereço é "sentar-se" nele. A terminação «-lar», o plural dos substantivos, aqui significa "eles".
  es: «Piso» é o andar e, na Espanha, também o apartamento. O jeito curto de dizer é "viven arriba".
  de: «Stock» é o andar e também um bastão. Este «sie» é "eles", embora soe como o tratamento cortês.
  fr: Um único som de vogal separa «au-dessus», em cima, de "au-dessous", embaixo.
  it: «Piano» é o andar de um prédio, além de "devagar" e "baixinho". O de baixo é "di sotto".
  pt: Chamamos o piso de «andar», igual ao verbo. «No» funde preposição e artigo, e o inglês diz "no andar de cima" em uma palavra.
  ja: «上» é substantivo, por isso «の» o liga a «階». Sem «彼らは», a frase provavelmente seria ouvida como "eu moro em cima".
oven-on:
  from: 5da2b0
  labels: eu | deixar | o | forno | ligado
  keywords: fogão, esqueci, aceso, cozinha, desligar
  glosses: en:left = deixei | on = ligado | de:have = tenho | fr:have = tenho
  en: «On» aqui não é preposição. Funciona como o adjetivo "ligado" e descreve o estado do forno.
  tr: Um aparelho ligado está «açık», "aberto". "Fırın" é forno e também padaria.
  es: Até o forno elétrico fica "aceso". Muitos latino-americanos dizem "prendido".
  de: «An-» (ligado) e «-gelassen» (deixado) formam uma palavra no fim. Com um motor, a mesma palavra significa "dado partida".
  fr: «Four» é o forno, e não o quatro do inglês. «Allumé» se diz de tudo, da vela ao computador.
  it: «Acceso» concorda com o forno, então uma luz seria "accesa". Com s duplo, "accesso" é acesso.
  pt: O nosso aparelho fica "ligado", com o verbo de telefonar. Aqui, em espanhol, francês e italiano, o forno fica "aceso", e em turco, "aberto".
  ja: «-っぱなし» diz que algo foi feito e largado assim, por descuido. «だった» mostra que quem fala acabou de se lembrar.
painted-walls:
  from: 1f7324
  labels: eu | pintar | as | paredes | de | branco
  keywords: pintura, tinta, cor, reforma, decorar
  glosses: en:painted = pintei | ja:painted = pintei | de:have = tenho | fr:have = tenho | fr/les = os
  en: Depois do substantivo, «white» é o resultado, sem o nosso "de". Em "the white walls", seria a cor que elas tinham antes.
  tr: Pintam-se as paredes "para" o branco. A terminação «-a» é a mesma que marca um destino.
  es: Depois de «de», a cor é substantivo, por isso «blanco» não concorda com «paredes», como em português.
  de: Paredes pedem o verbo "streichen", e quadros, "malen". «Weiß» por acaso também significa "sei".
  fr: «En» introduz a nova cor. «Peint» soa igual a "pain", pão.
  it: «Pareti» são as paredes do cômodo. Pintá-las de branco é tão comum que há um verbo para isso, "imbiancare".
  pt: Pintamos "de" uma cor, como espanhol e italiano. E separamos «paredes» de "muros", para os quais inglês e francês têm uma palavra só.
  ja: A terminação de advérbio «-く» mostra o resultado. O mesmo verbo passa manteiga e creme.
seen-glasses:
  from: 059204
  labels: você | ver | meus | óculos
  keywords: lentes, perdi, achar, sumiu, cadê, procurando
  glosses: my = meus | en:have = tem | de:have = tem | fr:have = tem | the = os
  en: «Have you seen» na verdade pergunta onde os óculos estão agora. «Glasses» é plural mesmo para um par, como "óculos".
  tr: O singular "gözlük" é uma coisa para o «göz-», o olho. A harmonia vocálica dá um ü a todas as terminações aqui.
  es: Boa parte da América Latina usa aqui o passado simples, e «lentes» são os óculos. A Espanha diz "¿has visto mis gafas?".
  de: «Brille» é singular, um objeto só. O plural "Brillen" seriam vários pares.
  fr: «Lunettes» são, literalmente, luazinhas, e não lunetas. Na fala rápida, «tu as» vira "t'as".
  it: «Occhiali» vem de "occhio", olho. «Miei» é o plural irregular de "mio".
  pt: «Viu» dispensa o auxiliar que inglês, alemão, francês e italiano usam aqui. «Óculos» é plural, mas em alemão e turco é singular.
  ja: O japonês pergunta "você não viu?". A negação é mais delicada e não espera resposta nenhuma em particular.
close-door-leaving:
  from: 531746
  labels: fechar | a | porta | quando | você | sair
  keywords: feche, saída, ao sair, encostar, bater a porta
  glosses: es:you-leave = saias | it:you-leave = sais | make = faz | shut = fechada | go = vais | tr/kapat = fecha | en/Close = fecha | es/Cierra = fecha | fr/Ferme = fecha | it/Chiudi = fecha | ja/閉めて = fecha | en/leave = sai | fr/pars = sai
  en: Depois de «when», o verbo fica no presente, embora a saída ainda esteja por vir.
  tr: A terminação «-ken» significa "quando" ou "enquanto", e sua oração vem primeiro. Não marca pessoa, então o "você" fica subentendido.
  es: Quando «cuando» aponta para o futuro, vem o presente do subjuntivo, «salgas». O simples "sales" descreveria um hábito.
  de: «Zu» fecha a ordem, e tem de haver vírgula antes de «wenn». «Wenn» significa "quando" e "se".
  fr: «Quand» abre uma oração com sujeito próprio. O mais curto "en partant", ao sair, é igualmente comum.
  it: «Quando» aqui leva o presente simples. A terminação de «esci» já diz "tu".
  pt: Depois de «quando», «sair» é futuro do subjuntivo, como "for". Nenhuma das outras sete frases usa esse tempo.
  ja: «とき» é um substantivo, "tempo". Depois do verbo significa "quando", e essa oração inteira vem antes do pedido.
bread-i-bought:
  from: d516ef
  labels: onde | estar | pão | que | eu | comprar
  keywords: onde está, pãozinho, compras, cozinha, sumiu, padaria
  glosses: en:bought = comprei | ja:bought = comprei | de:have = tenho | fr:have = tenho | en/is = está | es/está = está | de/ist = está | fr/est = está | it/è = está
  en: «I bought» segue o substantivo que descreve. O "that", nosso "que", pode cair, porque o pão é o objeto da compra.
  tr: «Aldığım» é "que eu comprei" em uma palavra. Fica antes de «ekmek», como ficaria um adjetivo.
  es: «Que» liga a compra ao pão e não pode ser omitido. A terminação de «compré» diz quem comprou.
  de: O segundo «das» significa "que" e concorda com «Brot». Ele manda os dois verbos para o fim, com «habe» por último.
  fr: «Que» não pode ser omitido. É a ligação para um objeto; um sujeito pede "qui".
  it: «Che» liga a oração ao substantivo e não pode ser omitido. É igual para pessoas e coisas.
  pt: «Cadê» reúne "onde" e "está" em uma única palavra. E mantemos o «que», que o inglês pode omitir.
  ja: «買った», "comprei", descreve o pão só por vir antes dele. O japonês não tem palavra de ligação para isso.
eat-if-hungry:
  from: bb2834
  labels: comer | se | você | estar | faminto
  keywords: comida, lanche, sirva-se, faminto, geladeira, coma
  glosses: de:have = tens | fr:have = tens | you-have = tens | is-empty = está-vazia | en/you're = você-está | tr/ye = coma | en/Eat = coma | es/Come = coma | de/Iss = coma | fr/Mange = coma | it/Mangia = coma | ja/食べて = coma
  en: A parte com «if» pode vir no começo ou no fim. Quando vem primeiro, é seguida de vírgula.
  tr: Uma palavra empilha «aç-» (faminto), «-sa-» (se) e «-n» (você). A condição vem primeiro, e a ordem, por último.
  es: «Si» sem acento é "se", e aqui vem seguido do presente. A fome é algo que se tem.
  de: «Wenn» manda o verbo para o fim. Sozinha, a oração seria "du hast Hunger".
  fr: «Si» não mexe na ordem da sua oração. Você tem fome, e «faim» não leva artigo.
  it: '«Se» é igual ao nosso, mas aqui leva o presente. A condição também pode vir primeiro: "se hai fame, mangia".'
  pt: Aqui, depois de «se», vem o futuro do subjuntivo, «estiver». Nenhuma das outras sete frases usa esse tempo nem diz estar "com" fome.
  ja: A terminação «-たら» significa "se" e fecha a condição, que vem primeiro. Ter fome é estar de barriga vazia.
