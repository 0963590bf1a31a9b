embarrassed:
  from: ffda3a
  labels: eu | estar | envergonhado
  keywords: envergonhado, constrangido, sem graça, mico, embaraçado, grávida
  glosses: that = isso
  en: «Embarrassed» é envergonhado. Parece o espanhol "embarazada", que significa "grávida".
  tr: Um verbo no passado diz que o sentimento tomou conta de quem fala. É igual para homem e mulher.
  es: Literalmente, "me dá «vergüenza»", vergonha. Uma mulher também pode dizer "estoy avergonzada", mas não "embarazada", que é "grávida".
  de: Literalmente, "isso me é embaraçoso". «Peinlich» parece o inglês "painful", doloroso, e o nosso "penoso", mas fala de vergonha.
  fr: «Gênée» é a palavra do dia a dia. Um homem escreve "gêné", que soa igual.
  it: «Imbarazzata» é mesmo embaraçada, sem graça, ao contrário do espanhol "embarazada", grávida. Um homem diz "imbarazzato".
  pt: Ficamos «com vergonha», sem marca de gênero, onde francês e italiano usam um adjetivo. O nosso "embaraçada" soa como "grávida" em espanhol.
  ja: Um só adjetivo serve para "envergonhado" e "vergonhoso". Quem fala fica subentendido.
this-is-poison:
  from: 3a1d6c
  labels: não | tocar | isso (tocado) | isso (veneno) | ser | veneno
  keywords: tóxico, perigo, cuidado, venenoso, não mexa
  glosses: that = isso | it-is = isso-é | es/toques = toque | fr/touche = toque | it/toccarlo = tocá-lo
  en: A ordem negativa também precisa de "do" para carregar o "not". O alemão chama «poison» de "Gift", que em inglês é presente.
  tr: O radical puro «dokun-» é a ordem "toque", e «-ma» a transforma em proibição.
  es: «Veneno» é igual ao nosso. Depois de «no», o imperativo "toca" vira «toques», e o objeto vem sem preposição.
  de: «Gift» parece o inglês "gift", presente, mas significa "veneno". Presente, em alemão, é "Geschenk".
  fr: O s de «poison» soa como z. Com som de ss, vira "poisson", peixe.
  it: Para proibir algo a um amigo, use «non» com o infinitivo. O objeto «-lo» se junta ao fim do verbo.
  pt: Nós tocamos "em" algo, daí «nisso». Inglês, espanhol e italiano tocam a coisa diretamente, sem preposição.
  ja: A terminação «-ないで» pede que alguém não faça algo, e «よ» reforça o aviso. Nenhum "isso" é dito.
water-is-hot:
  from: 512ce6
  labels: a | água | estar | quente
  keywords: morna, fria, torneira, chuveiro, temperatura, fervendo
  glosses: is = está | es/El = o | de/Das = o
  en: O oposto de «hot» é "cold", frio, perigosamente parecido com o italiano "caldo", quente.
  tr: É a ordem das palavras que faz disto uma frase. Inverta para "sıcak su" e você tem "água quente".
  es: «Agua» é feminino, mas leva «el» por começar com um "a" tônico. "Caldo", como em português, é o da sopa.
  de: «Heiß» é para água quente de verdade. A água quente da torneira costuma ser "warmes Wasser".
  fr: «Chaude» vale para morna e quente. A torneira com C é a quente, e a com F, a fria.
  it: «Calda» parece o inglês "cold", frio, e a nossa calda de doce, mas significa "quente". Água fria é "acqua fredda".
  pt: «Está» diz como a água se encontra agora, distinção que o espanhol também faz aqui. O nosso "caldo" é a palavra italiana para «quente».
  ja: A água aquecida tem um substantivo próprio, «お湯». A palavra comum, "mizu", sugere água fria.
pull-door:
  from: a08947
  labels: puxar | a | porta
  keywords: empurre, empurrar, abrir, entrada, maçaneta, placa
  glosses: tr/çekin = puxe | en/Pull = puxe | es/Jale = puxe | de/Ziehen = puxe | fr/Tirez = puxe | it/Tiri = puxe | ja/引いて = puxe
  en: «Pull» é puxar. O oposto é "push", empurrar, que soa como o nosso "puxe" e engana muito brasileiro.
  tr: A terminação de objeto «-yı» aponta uma porta específica. As placas costumam usar o mais formal "çekiniz".
  es: «Jale» está nas portas do México e do Peru. Na Espanha se lê "tirar", que é puxar e também jogar fora.
  de: Puxa-se "na" porta, com «an». A placa diz só «ziehen» e, do outro lado, "drücken".
  fr: «Tirez» é puxe, e não tire. O mesmo verbo significa "atirar".
  it: «Tiri» é o imperativo cortês de puxar, e não de tirar. A um amigo, diga "tira"; na placa estará "tirare".
  pt: '«Puxe» soa como o inglês "push", que significa o contrário: empurre. Quem fala inglês erra as nossas portas, e nós, as deles.'
  ja: «ドア», do inglês, é a porta de dobradiça. No puxador, muitas vezes se vê só o caractere «引».
live-in-condo:
  from: 5d0990
  labels: eu | morar | em | um | apartamento
  keywords: condomínio, prédio, casa, mansão, flat, moradia
  glosses: en/live = moro | de/wohne = moro | fr/habite = moro | de/einer = uma
  en: «Condo» vem de "condominium" e é o apartamento próprio, e não o condomínio inteiro. Os britânicos dizem "flat".
  tr: O verbo morar também é "sentar-se". «Daire-» é qualquer apartamento, próprio ou alugado, e também um círculo.
  es: «Departamento» parece o nosso departamento e o inglês "department", mas é apartamento em boa parte da América Latina. A Espanha diz "piso".
  de: Um composto une «Eigentum-» (propriedade) e «-wohnung» (apartamento), com um s de ligação.
  fr: A França diz «appartement», seja quem for o dono, e acrescenta "en copropriété" se isso importar. O Quebec diz "condo".
  it: «Condominio» é o prédio inteiro, de vários donos. A sua parte dele é um "appartamento".
  pt: «Num» funde preposição e artigo indefinido, o que não acontece nas outras sete frases. O nosso "condomínio" é bem maior que o "condo" inglês.
  ja: «マンション» vem do inglês "mansion", mansão, mas é só um apartamento ou prédio comum, de concreto.
chocolate-cake:
  from: b02c31
  labels: eu | comprar | um | chocolate | bolo
  keywords: sobremesa, confeitaria, padaria, aniversário, torta, doce
  glosses: en:bought = comprei | ja:bought = comprei | de:have = tenho | fr:have = tenho | it/una = uma
  en: O substantivo «chocolate» descreve «cake» só por vir antes dele, sem "de".
  tr: «Pasta» parece a "pasta" do inglês e do italiano, macarrão, mas é bolo com creme. Macarrão é "makarna".
  es: «Pastel» parece o nosso pastel frito e o tom "pastel" do inglês, mas aqui é bolo. Boa parte da América do Sul diz "torta", e a Espanha, "tarta".
  de: Nos compostos, "Schokolade" costuma se reduzir a «Schoko-». Bolo de camadas com creme é "Torte".
  fr: «Au» introduz o sabor. Em francês também existe "cake", mas para o bolo de fôrma, que pode ser salgado.
  it: «Torta» serve para bolos e tortas. Peça uma no México e virá um sanduíche.
  pt: «Bolo» não tem parente nas outras sete frases. O nosso "pastel" é bolo em espanhol, e a nossa "pasta" é bolo em turco.
  ja: As duas metades vêm do inglês, e a fala do dia a dia corta "chokorēto" para «チョコ».
bookstore-closed:
  from: d64704
  labels: a | livraria | estar | fechada
  keywords: livros, biblioteca, sebo, horário, loja, fechou
  glosses: is = está | closed-is = fechada-está
  en: A «bookstore» vende livros. "Library" parece "livraria", mas é a biblioteca, que os empresta.
  tr: O sufixo «-çı» indica um ofício, como o nosso "-eiro", por isso «kitapçı» é o livreiro e também a loja.
  es: «Librería» é livraria mesmo, mas engana quem pensa no inglês "library", biblioteca. Livros se emprestam na "biblioteca".
  de: «-handlung» aqui é loja, embora sozinho signifique "ação" ou "enredo". Biblioteca é "Bücherei".
  fr: «Librairie» é livraria, fácil de confundir com o inglês "library", que em francês é "bibliothèque".
  it: «Libreria» parece o inglês "library", biblioteca, mas é livraria ou estante. Livros se emprestam na "biblioteca".
  pt: Nossa «livraria» engana quem fala inglês, pois "library" é biblioteca. Em espanhol, francês e italiano, a palavra aparentada também nomeia a loja.
  ja: «-屋» depois da mercadoria dá o nome da loja. «閉まっています» diz que a loja fechou e continua assim, e não que está fechando.
party-success:
  from: 049e24
  labels: a | festa | ser | um | sucesso
  keywords: comemoração, êxito, deu certo, arrasou, celebração
  glosses: was = foi | went = passou
  en: Com «a», «success» é algo que deu certo, como o nosso sucesso. Já o espanhol "suceso" é só um acontecimento.
  tr: Em turco um evento "passa" bem ou mal. «-lı» transforma o substantivo «başarı-», sucesso, em "bem-sucedido".
  es: «Éxito» parece o inglês "exit", saída, mas é a palavra normal para sucesso. "Suceso" é um acontecimento, e a saída é "salida".
  de: «Party» vem do inglês, com o sentido de festa. Partido político é "Partei".
  fr: 'Festa é «fête»: o circunflexo marca o s que caiu. "Un parti" é político, e "une partie" é parte ou partida.'
  it: «Successo» também é o particípio "acontecido", como em "che è successo?". Aqui «un» mostra que é o substantivo.
  pt: 'O nosso «sucesso» coincide com o do inglês, do francês e do italiano. Já em espanhol a palavra engana: "suceso" é um acontecimento qualquer.'
  ja: «だった» é o passado informal de "da". Para um grande triunfo, acrescente "dai", grande, e diga "daiseikō".
got-letter:
  from: 2b9ecc
  labels: eu | receber | uma | carta
  keywords: correio, correspondência, envelope, receber, chegou
  glosses: got = recebi | de:have = tenho | fr:have = tenho | de/einen = um
  en: Aqui «got» é "recebi". Antes de adjetivo, costuma ser "fiquei", como em "I got tired", fiquei cansado.
  tr: O mesmo verbo «al-» serve para pegar, comprar e receber. A carta mostra qual é o sentido.
  es: «Carta» é a do correio, a do baralho e também o cardápio. Cartão, de banco ou de felicitações, é "tarjeta".
  de: «Bekommen» parece o inglês "become", tornar-se, mas é receber. «Brief» parece o inglês "brief", breve, mas é uma carta de qualquer tamanho.
  fr: A cedilha de «reçu» funciona como a nossa. Como substantivo, a mesma palavra é recibo.
  it: A carta do correio é «lettera». Em italiano, "carta" é papel.
  pt: Nossa «carta» é papel em italiano. E a separamos da "letra", enquanto inglês, francês e italiano têm uma palavra que serve para as duas.
  ja: «手紙» se escreve "mão" mais "papel". Em chinês, o mesmo par significa papel higiênico.
relatives-coming:
  from: 4dcc19
  labels: meus | parentes | vir
  keywords: família, pais, visita, familiares, primos, hóspedes
  glosses: my = meus | fr:my = minha | the = os | are = estão | es/Vienen = vêm | de/kommen = vêm | it/Vengono = vêm | ja/来る = vêm
  en: '«Relatives» são os parentes: tios, tias, primos. O inglês "parents" é só pai e mãe.'
  tr: O plural «-lar-» vem antes de «-ım», "meus". Como o sujeito já é plural, o verbo pode ficar no singular.
  es: «Parientes» são parentes, ao contrário do inglês "parents", que é só pai e mãe. Pais são "padres". A notícia de uma chegada costuma começar pelo verbo.
  de: «Verwandten» é o adjetivo "aparentado" usado como substantivo, por isso mantém as terminações de adjetivo.
  fr: Em francês "parents" pode ser parentes, mas "mes parents" se entende como pai e mãe, por isso se diz «famille».
  it: «Parenti» são parentes, ao contrário do inglês "parents", que é só pai e mãe. Pais são "genitori".
  pt: Os nossos «parentes» enganam quem fala inglês, língua em que "parents" é só pai e mãe.
  ja: «親戚» pode ser um parente ou vinte. «んだ» dá a notícia como explicação, por exemplo para uma agenda cheia.
tastes-weird:
  from: 4214c4
  labels: este | leite | ter gosto | esquisito
  keywords: estranho, azedo, estragado, sabor, vencido
  glosses: does = faz | fr/goût = gosto | it/sapore = gosto | ja/味 = gosto
  en: 'O leite é o sujeito de «tastes», "tem gosto", e depois vem um adjetivo. Cuidado: esquisito é «weird», e "exquisite" é requintado.'
  tr: Não há verbo. «-ün» marca o leite como dono, e «tadı» é o gosto que ele possui.
  es: «Sabe» é "sabe" e também "tem gosto". Aqui «raro» é "esquisito"; já "exquisito" é delicioso.
  de: «Komisch» parece "cômico" e o inglês "comic", mas no dia a dia muitas vezes significa "estranho".
  fr: Como em português, a comida tem um gosto, e "goûter" é o que faz quem prova. «Bizarre» é mais leve que "bizarro".
  it: «Latte» é só leite, e não o "latte" das cafeterias de língua inglesa. Na Itália, quem pede um «latte» recebe leite sem café.
  pt: 'O nosso «esquisito» é a ovelha negra da família: o inglês "exquisite" e o espanhol "exquisito" são elogios.'
  ja: Em japonês um gosto "faz", assim como cheiros e sons. Na fala, uma pausa substitui o "wa" depois do leite.
any-outlet:
  from: 78e215
  labels: haver | suj. vazio | uma | tomada | aqui
  keywords: plugue, carregar, carregador, energia, eletricidade, adaptador
  glosses: an = uma | a = uma | en/there = suj.-vazio | de/es = suj.-vazio | fr/Y = aí | fr/il = suj.-vazio | it/C' = aí | es/un = um
  en: 'Aqui «there» não aponta para lugar nenhum: com «is», forma o nosso "tem". «Outlet», neste caso, é tomada, que os britânicos chamam de "socket".'
  tr: «Priz» parece o inglês "prize", prêmio, mas é tomada, do francês "prise". O plugue que entra nela é "fiş".
  es: «Enchufe» pode ser a tomada ou o plugue. Na Espanha, é também o pistolão que arranja um emprego.
  de: Para perguntar "tem?", o alemão diz literalmente "isso dá?". O «-dose» de «Steckdose» é caixa ou lata, e não dose.
  fr: É "il y a", há, em forma de pergunta, com um t separando as vogais. «Prise» é, literalmente, "tomada".
  it: «Presa» vem de "prendere", tomar, tal como a nossa tomada. O plugue é "spina", que também é espinho.
  pt: No Brasil, «tem» sem sujeito vale por "há". O inglês e o italiano usam "ser", e o alemão, "dar".
  ja: «コンセント» soa como o inglês "consent", consentimento, mas é tomada. Consentimento é "dōi".
forgot-swimsuit:
  from: 5ec4de
  labels: eu | esquecer | meu | traje de banho
  keywords: biquíni, sunga, roupa de banho, praia, piscina, fato de banho
  glosses: forgot = esqueci | de:have = tenho | fr:have = tenho
  en: O inglês espera «my» mesmo quando o dono é óbvio. «Swimsuit» serve para qualquer traje de banho; o masculino também se chama "trunks".
  tr: «Mayo-» parece o inglês "mayo", maionese, mas é o nosso maiô, também do francês "maillot". O molho é "mayonez".
  es: «Traje de baño» se entende em toda parte, e a Espanha diz "bañador". Em espanhol, "mayo" é o mês de maio.
  de: «Badeanzug» é o maiô inteiro. A sunga ou o calção é "Badehose", "calça de banho".
  fr: «Maillot», origem do nosso maiô, também é camisa de time. Longe da piscina, acrescente "de bain".
  it: «Costume» parece o inglês "costume", fantasia, e o nosso costume, mas na praia é o traje de banho. Basta o artigo, pois é claro que é de quem fala.
  pt: 'O nosso «maiô» veio do francês, como o do turco, mas encolheu de sentido: é só a peça inteira, e em francês pode ser qualquer traje de banho.'
  ja: «水着» é "água" mais "vestir", para homem ou mulher. Como em português, «忘れた» serve para não lembrar e para deixar para trás.
no-change:
  from: ef78e6
  labels: eu | não | ter | trocado
  keywords: moedas, troco, dinheiro, miúdo, pagar, notas pequenas
  glosses: it/ho = tenho | de/habe = tenho | fr/ai = tenho
  en: «Change», no sentido de trocado, não tem plural. Nesta negação, «any» substitui "some".
  tr: Moedas são "dinheiro quebrado". Em vez de usar o verbo ter, o turco diz "meu dinheiro quebrado não existe".
  es: «Cambio» é o trocado e também a taxa de câmbio. "Moneda" é moeda, e dinheiro é "dinero".
  de: «Kleingeld» são as moedas do bolso. O troco que o caixa devolve é "Wechselgeld".
  fr: «Monnaie» parece o inglês "money", dinheiro, mas aqui é o trocado. Dinheiro em geral é "argent", prata.
  it: «Spiccioli» é plural, como "trocados". O troco que você recebe ao pagar é o "resto".
  pt: Separamos «trocado» de "troco", como o alemão e o italiano. Inglês e francês podem usar a mesma palavra para os dois.
  ja: O sujeito são as moedas, que não existem. O troco de uma compra tem outro nome, "otsuri".
folder-on-table:
  from: 57d60d
  labels: a (pasta) | pasta | estar | sobre | a (mesa) | mesa
  keywords: arquivo, fichário, documentos, escrivaninha, papéis
  glosses: 'is = está | de/liegt = está-deitada | de/dem = o | fr/Le = o | it/sul = sobre-o : sobre + o'
  en: «Folder» é pasta, e não o folheto que chamamos de "folder". "Carpet" fica no chão, ao contrário da "carpeta" espanhola.
  tr: 'O "sobre" aqui é um substantivo: a pasta está no topo da mesa. «Dosya» vem do francês "dossier".'
  es: «Carpeta» parece o nosso carpete e o inglês "carpet", mas é pasta. Tapete é "alfombra".
  de: «Mappe» parece "mapa" e o inglês "map", mas é pasta. Mapa é "Karte". Coisas planas ficam "deitadas" na mesa, e garrafas, "de pé".
  fr: «Dossier» é qualquer pasta de documentos, sem o ar de escândalo do nosso dossiê. A pasta de cartolina vazia é "chemise", camisa.
  it: «Sul» funde "su" e "il". «Cartella» também é a mochila escolar, e "cartello" é placa.
  pt: Nossa «pasta» confunde quem fala inglês ou italiano, línguas em que "pasta" é macarrão.
  ja: «ファイル», do inglês "file", é a própria pasta. "Sobre" é o substantivo «上», cima, que vem depois da mesa.
cell-phone-ringing:
  from: 92463f
  labels: seu | celular | tocar
  keywords: telefone, telemóvel, ligação, chamada, atender, toque
  glosses: is = está
  en: «Cell» se refere às células que formam a rede, como em "celular". Os britânicos dizem "mobile", e "handy" é "prático", e não um telefone.
  tr: «Çalıyor» também é "está tocando" música e "está roubando". O nome completo é "cep telefonu", telefone de bolso.
  es: Na Espanha, o «celular» é "móvil". Ponha um til em «sonando» e você terá "soñando", sonhando.
  de: «Handy» parece e soa como o inglês "handy", prático, mas é o celular. Para "prático", diga "praktisch".
  fr: «Portable» aqui é substantivo. Também pode ser um notebook, mas o toque tira a dúvida.
  it: O telefone toca "a você", por isso «ti» substitui "seu". Dar um toque é fazer um "squillo".
  pt: Nosso telefone está «tocando», o verbo do tato e da música. Em espanhol e francês, o telefone "soa". Portugal chama o celular de "telemóvel".
  ja: «携帯», "portátil", é a forma curta de "keitai denwa". A parte que caiu é justamente a que significa "telefone".
grew-up-farm:
  from: 398081
  labels: eu | crescer | em | uma | fazenda
  keywords: infância, roça, sítio, interior, campo, quinta
  glosses: 'am = sou | have = tenho | grew-up = cresci | it/Sono = sou : eu + ser | de/einem = um'
  en: No sentido de passar a infância, "grow" leva «up», para cima. A fazenda é vista como terra, por isso se vive «on», sobre ela.
  tr: «Çiftlik-» vem de "çift", par, como o dos bois de arado. Depois de k, a terminação "-de" endurece para «-te».
  es: «Granja» é qualquer fazenda pequena ou sítio, e não só a de galinhas. Uma fazenda grande é "hacienda".
  de: «Hof», forma curta de "Bauernhof", também é pátio ou corte real. Este verbo, de mudança de estado, forma o passado com «bin».
  fr: «Grandi» vem de "grand", grande. «Ferme», além de fazenda, é o adjetivo "firme".
  it: «Fattoria» parece o inglês "factory", fábrica, mas é fazenda. Fábrica é "fabbrica". Uma mulher diz "cresciuta".
  pt: «Cresci» dispensa a partícula "para cima" do inglês e do alemão. E «fazenda» vem de "fazer", como a "fattoria" italiana.
  ja: «で» marca onde algo acontece, como crescer. Apenas estar em um lugar pede "ni".
intend-to-return:
  from: d7792d
  labels: eu | pretender | voltar
  keywords: retornar, regressar, plano, intenção, de novo, tenciono
  glosses: back = de-volta | de:have = tenho | en/intend = pretendo | fr/compte = conto
  en: «Intend» é pretender, e não entender. Resista a "pretend", que significa fingir.
  tr: O turco diz "estou pensando em voltar". A volta vira substantivo com «-me-» e objeto com «-yi».
  es: Logo antes de infinitivo, «pienso» significa "pretendo". Com "en" no meio, é "penso em".
  de: Pretender é, literalmente, "ter à frente". O «-zu-» do infinitivo se enfia dentro do verbo "wiederkommen".
  fr: «Compte», "conto", significa "pretendo" antes de infinitivo. Em francês, "prétendre" é alegar.
  it: «Tornare» é o verbo comum para voltar. Evite "pretendo" aqui, que em italiano significa "exijo".
  pt: 'O nosso «pretendo» viaja mal: o inglês "pretend" é fingir, o francês "prétendre" é alegar, e o italiano "pretendere" é exigir.'
  ja: A intenção é o substantivo «つもり», posto depois do plano. «-くる» acrescenta que a volta é para cá.
cheated-on-test:
  from: d0f3a9
  labels: ele | colar | em | a | prova
  keywords: cola, exame, teste, copiar, escola, trapacear
  glosses: "en:cheated = trapaceou | es/Copió = copiou : copiar + ele | it/Ha = tem : ele + ter | es/el = o | de/beim = no : em + o | fr/l' = o | it/all' = no : em + o"
  en: Os americanos colam «on» uma prova, e os britânicos, muitas vezes "in". Com uma pessoa, "cheat on" é trair.
  tr: Colar é "puxar uma cópia", mesmo com anotações escondidas. O verbo serviria igualmente para "ela".
  es: Na escola, «copió» sozinho significa "colou". Em um jogo seria "hizo trampa", trapaceou.
  de: «Geschummelt» é leve, para provas e jogos de tabuleiro. Fraude ou traição pedem "betrogen".
  fr: «Triché» serve para provas e jogos. Cuidado com "passer un examen", que é só fazer a prova, e não passar nela.
  it: «Copiato» vale para a prova do vizinho e para a cola escondida. Trapacear nas cartas é "barare".
  pt: No Brasil, o aluno «colou». Aqui, em espanhol e italiano, como em Portugal, ele "copiou"; em inglês e francês, "trapaceou".
  ja: «カンニング-» vem do inglês "cunning", astuto, mas significa colar na prova. Para "espertalhão", diga "zurui".
building-old:
  from: 3fa7ad
  labels: nosso | prédio | ser | antigo
  keywords: edifício, velho, apartamento, imóvel, construção
  en: «Building» é o prédio inteiro, e "apartment", só uma moradia nele. «Old» serve para pessoas e coisas.
  tr: «Apartman-» parece "apartamento" e o inglês "apartment", mas é o prédio inteiro. Um apartamento é "daire".
  es: «Edificio» é a palavra comum para prédio; "predio" é um terreno. «Viejo» sugere desgaste, e "antiguo" pode ser elogio.
  de: «Haus» não precisa ser uma casa. Na cidade, serve também para o prédio de apartamentos.
  fr: «Immeuble» é, literalmente, um "imóvel". O oposto, "meuble", é um móvel.
  it: «Palazzo» pode ser um palácio, mas também é a palavra comum para prédio de apartamentos.
  pt: Dizemos «antigo» para evitar o peso de "velho". Inglês e alemão usam aqui o mesmo adjetivo que serve para pessoas idosas.
  ja: «うちの», "da casa", é o "nosso" do dia a dia. «古い» é para coisas e seria grosseiro para a idade de alguém.
waiting-for-bus:
  from: fac651
  labels: eu | esperar | o | ônibus
  keywords: ponto, parada, autocarro, aguardando, transporte
  glosses: "for = por | en/I'm = eu-estou : eu + estar | es/Estoy = eu-estou : estar + eu | it/Sto = eu-estou : estar + eu | pt/Estou = Estou : estar + eu | de/warte = espero | fr/attends = espero"
  en: Aqui «waiting» pede «for» antes do que se espera. Já "attend" é comparecer, e não esperar, que é o sentido do francês "attendre".
  tr: O «-ü» final de «otobüsü» indica um ônibus específico. Sem essa terminação, seria um ônibus qualquer.
  es: «Esperando» funciona como em português, sem preposição. "Atender" também é o nosso atender, e não o "esperar" do francês.
  de: Não tire «auf». Sem essa preposição, a frase seria "faço a manutenção do ônibus".
  fr: «Attends» parece "atendo" e o inglês "attend", comparecer, mas significa "espero". Comparecer é "assister à".
  it: «Aspettando» se liga direto ao objeto. Na forma reflexiva, "mi aspetto", o verbo significa ter uma expectativa.
  pt: «Esperando» dispensa a preposição que inglês e alemão usam aqui. E «ônibus» guarda a palavra antiga, que essas duas línguas encurtaram para "bus".
  ja: «待ってる» é "matte iru" sem o i, como é comum entre amigos. «バス» também representa o inglês "bath", banho.
clothes-dry:
  from: 2c25e1
  labels: as | roupas | estar | secas
  keywords: varal, lavanderia, secadora, secou, enxuta, roupa lavada
  glosses: are = estão | is = está | es/La = a | de/Die = a | es/ropa = roupa | es/seca = seca | de/trocken = seca | fr/Les = os | it/I = os
  en: «Clothes» é sempre plural. "Cloth" não é o singular, mas o tecido de que as roupas são feitas.
  tr: O turco relata que a roupa secou. «Kuru-» é o adjetivo "seco" e também o radical desse verbo.
  es: «Ropa» é roupa, embora pareça o inglês "rope", corda, e fica no singular. Corda é "cuerda".
  de: A roupa no varal é «Wäsche», substantivo singular tirado de "waschen", lavar.
  fr: «Vêtements» são as roupas de todo dia, sem a pompa de "vestimentas". «Secs» leva um s mudo de plural.
  it: «Vestiti» são roupas em geral. O que não está mais molhado é "asciutto", enxuto; "secco" é para vinho ou folhas mortas.
  pt: Para quem fala inglês, «roupas» lembra "ropes", cordas. Usamos o plural à vontade, enquanto o espanhol fica aqui no singular.
  ja: '"Seco" aqui é um verbo: as roupas secaram e continuam assim. A garganta seca de sede usa um verbo de mesmo som.'
spring-soon:
  from: 1e97b2
  labels: a | primavera | chegar | logo
  keywords: estação, clima, em breve, flores, daqui a pouco
  glosses: is = está | ja/来る = vem | de/der = o | fr/Le = o
  en: As estações podem dispensar o artigo. «Spring» também é mola, salto e nascente de água.
  tr: «Yakında» significa "logo" e "perto". O outono é "sonbahar", o último «bahar» do ano.
  es: Aqui «pronto» significa "logo", e não "pronto". Quem está pronto está "listo".
  de: «Bald» parece o inglês "bald", careca, mas significa "logo". Quem não tem cabelo é "kahl".
  fr: «Bientôt» é uma palavra só. Separado, "bien tôt" significa "bem cedo".
  it: «Presto» é "rápido" para os músicos, mas no dia a dia é "logo" ou "cedo".
  pt: 'Para quem fala inglês, «logo» parece só um logotipo. Até em Portugal a palavra engana: lá costuma ser "mais tarde, ainda hoje".'
  ja: O japonês não tem tempo futuro. É «もうすぐ» que põe o verbo simples «来る» um pouco à frente do agora.
butter-in-fridge:
  from: 4714a4
  labels: a (manteiga) | manteiga | estar | em | a (geladeira) | geladeira
  keywords: refrigerador, frigorífico, cozinha, café da manhã, margarina
  glosses: 'is = está | de/im = no : em + o | it/nel = no : em + o | es/el = o | fr/Le = o | fr/le = o | it/Il = o'
  en: «Fridge» é um pedaço de "refrigerator" e ganha um d que a palavra longa não tem.
  tr: A geladeira é um "armário de gelo", de «buz-», gelo. A terminação «-nda» diz "em", e não é preciso verbo.
  es: «Refri» é a geladeira no México, e não o refrigerante; a Espanha diz "nevera". "Burro" é o animal, como em português.
  de: «Butter» se escreve como em inglês e significa o mesmo. «Im» junta "in" e "dem" em duas letras, como o nosso "no".
  fr: «Frigo» é a palavra do dia a dia. "Réfrigérateur" é mais formal.
  it: «Burro» parece o burro do português, do espanhol e do inglês, mas é manteiga. O animal, em italiano, é "asino".
  pt: «Geladeira» vem de "gelar"; Portugal diz "frigorífico", parente do "frigo" francês e italiano. Na Itália, a «manteiga» se chama "burro".
  ja: «ある» localiza coisas; pessoas e animais pedem "iru". Dobre o t de «バター» e você terá um rebatedor de beisebol.
brought-snack:
  from: ba0b2d
  labels: eu | trazer | um | lanche
  keywords: comida, merenda, petisco, piquenique, lanchinho, sanduíche
  glosses: en:brought = trouxe | de:have = tenho | fr:have = tenho | carry-came = portar-vim
  en: «Brought», de "bring", fica a uma letra de "bought", comprei. Lanche é «snack»; "lunch" é o almoço.
  tr: «-lık» diz para que uma coisa serve, então «atıştırmalık» é algo para beliscar. O substantivo puro deixa a quantidade em aberto.
  es: No México, «bocadillo» é um petisco; na Espanha, um sanduíche de baguete. «Traje» é "trouxe" e também o substantivo "terno".
  de: «Mit-» acrescenta "junto comigo", e o «-ge-» do particípio se encaixa depois dele.
  fr: «En-cas» é a comida guardada "para o caso" de dar fome. Na França, "un snack" costuma ser uma lanchonete.
  it: O artigo "un" vira «uno» antes de s mais consoante. O lanche da tarde das crianças é a "merenda".
  pt: '«Lanche» veio do inglês "lunch", mas mudou de horário: em inglês, "lunch" é o almoço.'
  ja: Trazer é "carregar e vir". Fique com «おやつ», pois "sunakku" pode ser um barzinho com acompanhantes.
want-autograph:
  from: 3e7bcf
  labels: eu | querer | dele | autógrafo
  keywords: assinatura, famoso, celebridade, fã, ídolo, autografar
  glosses: en/want = quero | de/will = quero | fr/veux = quero
  en: 'O artista dá um «autograph», e o contrato leva uma "signature". O substantivo "sign" não é nenhum dos dois: é placa.'
  tr: «İmza-» é qualquer assinatura, famosa ou não. «Onun» pode ser "dele" ou "dela".
  es: «Su» pode ser "dele", "dela", "deles" ou um "seu" cortês. A assinatura em um formulário é "firma"; "asignatura" é matéria escolar.
  de: «Will» parece o "will" do futuro inglês, mas significa "quero". O autógrafo costuma ser «von», de, alguém.
  fr: «Son» concorda com o autógrafo, e não com o dono, por isso também poderia ser "dela".
  it: «Autografo» é para fãs. A assinatura comum é "firma", que não significa empresa.
  pt: Como "seu" costuma ser entendido como "de você", dizemos «dele», depois do substantivo. Assim mostramos o gênero do dono, que espanhol, francês e italiano não mostram aqui.
  ja: «サイン» vem do inglês "sign", placa, mas aqui é autógrafo. A placa de uma loja é "kanban".
friend-likable:
  from: 6bd3cb
  labels: sua | amiga | ser | muito | simpática
  keywords: legal, agradável, gente boa, amável, simpático, simpatia
  glosses: your = sua | the = a | friend-your = amiga-sua | good = boa
  en: '«Likable» é a pessoa fácil de gostar, simpática. "Sympathetic" é outra coisa: quem se compadece de você.'
  tr: «Sempatik» é o nosso "simpático", e não o inglês "sympathetic", solidário. Uma pessoa compreensiva é "anlayışlı".
  es: '«Simpática» vale o mesmo que em português, e não o que o inglês "sympathetic" significa: solidária. Para esse sentido, diga "comprensiva".'
  de: «Sympathisch» é simpático, ao contrário do inglês "sympathetic", solidário. «Deine Freundin» também pode ser "sua namorada".
  fr: «Sympa» é a forma curta de "sympathique". Trata-se de uma amiga, mas "ta" vira «ton» antes de vogal.
  it: «Simpatica» é boa companhia, como em português, ao contrário do inglês "sympathetic", solidária. O oposto é "antipatica".
  pt: 'A nossa «simpática» engana em inglês: "sympathetic" é quem se compadece. Em espanhol, italiano, alemão e turco, o sentido é o nosso.'
  ja: A pessoa simpática é aquela cuja «感じ», impressão, é boa. «ね» convida quem ouve a concordar.
long-day:
  from: 371b11
  labels: que | um | longo | dia
  keywords: cansado, cansativo, exaustivo, jornada, comprido, puxado
  en: «What» com «a» exclama, em vez de perguntar. O inglês "journey" já foi a jornada de um dia, mas hoje é qualquer viagem.
  tr: «Bir» fica entre o adjetivo e o substantivo, então a ordem é "longo um dia".
  es: «Largo» parece o nosso "largo" e o inglês "large", grande, mas significa "longo". Na exclamação, «tan» liga o substantivo ao adjetivo.
  de: «Was für ein» é o jeito fixo de exclamar "que". Nessa expressão, «für» perdeu o sentido de "para".
  fr: «Journée» parece o inglês "journey", viagem, mas é o dia visto do começo ao fim, como a nossa jornada. Viagem é "voyage".
  it: «Giornata» é o dia tal como você o viveu, e "giorno" é o dia do calendário.
  pt: Exclamamos com «que», sem o artigo do inglês e do alemão. E o nosso «longo» é "largo" em espanhol; já o nosso "largo" lá é "ancho".
  ja: «一日» se lê "ichinichi" para um dia inteiro, mas "tsuitachi" para o dia primeiro do mês.
glass-empty:
  from: c746ed
  labels: meu | copo | estar | vazio
  keywords: bebida, encher, taça, completar, acabou, refil
  glosses: is = está
  en: «Glass» é o vidro e também o copo. "Cup" parece "copo", mas é xícara, e "vase" é só para flores.
  tr: O k de "bardak" vira ğ antes de «-ım». O vidro, como material, é "cam".
  es: «Vaso» parece o nosso vaso e o inglês "vase", mas é copo. As flores vão no "florero".
  de: «Glas» também é um pote de vidro. «Leer» se escreve como o espanhol "leer", ler, mas significa "vazio".
  fr: «Verre» é copo e vidro, e soa igual a "vert", verde. "Glace" é sorvete ou espelho.
  it: «Bicchiere» é parente do nosso "béquer". O espanhol chama o copo de "vaso", que em italiano é vaso mesmo.
  pt: O nosso «copo» lembra o inglês "cup", xícara, e o espanhol "copa", taça. Em espanhol, o copo se chama "vaso".
  ja: O japonês pegou a mesma palavra duas vezes. «グラス», do inglês, é o copo, e o vidro é "garasu", do holandês.
skirt-short:
  from: f17940
  labels: esta | saia | ser | demais | curta
  keywords: roupa, tamanho, comprimento, minissaia, não serve
  glosses: short-exceeds = curta-excede
  en: Antes de adjetivo, «too» significa "demais". No fim da frase, significa "também".
  tr: «Çok» serve para "muito" e "demais". «Etek» também é o sopé da montanha.
  es: «Falda» é saia, e não fralda. «Corta» concorda com «falda», mas «demasiado», aqui advérbio, não muda. Na Argentina, saia é "pollera".
  de: «Rock» parece o inglês "rock", rocha, mas aqui é saia. Rocha é "Fels" ou "Stein".
  fr: «Courte» é curta, e «trop» vem antes do adjetivo. Vestido é "robe", outro falso amigo para nós.
  it: «Gonna» é saia, sem relação com o "gonna" do inglês falado. Segure o n duplo.
  pt: «Demais» vem depois do adjetivo, como a terminação do japonês. As outras seis frases põem a palavra antes.
  ja: O "demais" é o verbo «-すぎる», passar do ponto, preso ao radical de "curto".
attended-class:
  from: 5ee631
  labels: eu | assistir | a (preposição) | a (artigo) | aula
  keywords: lição, curso, palestra, escola, compareci, presença
  glosses: 'en:attended = assisti | de:have = tenho | fr:have = tenho | attendance-did = presença-fiz | fr/au = ao : a + o | it/alla = à | de/am = no : em + o'
  en: «Attended» é "assisti", e não "atendi", e aqui dispensa preposição. "Attend to" é cuidar de algo, e "assist" é ajudar.
  tr: Em turco a pessoa se junta "a" uma aula, com a terminação «-e». O mesmo verbo também significa concordar com alguém.
  es: «Asistí» parece o inglês "assist", ajudar, mas é "compareci", como em português. Não serve para televisão, que se "ve".
  de: «Teilgenommen» é "tomado parte", com a parte na frente. "Klasse" é a turma, e não a aula.
  fr: «Assisté» parece o inglês "assisted", ajudado, mas com "à", aqui dentro de «au», é estar presente. Sem "à", é mesmo ajudar.
  it: «Assistito» parece o inglês "assisted", ajudado, mas com "a" é estar presente, como em português. "Attendere" é esperar.
  pt: «Assisti» engana quem fala inglês, em que "assist" é ajudar. E fundimos preposição e artigo em uma única letra, «à».
  ja: «出席» se escreve "sair" mais "assento". O empréstimo "kurasu" costuma ser a turma.
cries-because-sensitive:
  from: cfa080
  labels: ela (chorar) | chorar | porque | ela (ser) | ser | sensível
  keywords: sensata, emotiva, lágrimas, chorona, sentimentos, sensibilidade
  glosses: for = por
  en: A oração depois de «because» precisa de sujeito próprio. Sensível é «sensitive»; "sensible" significa sensata.
  tr: 'O motivo vem primeiro e termina com «için», "por". «Olduğu» transforma o motivo em substantivo: ela chora "por seu ser sensível".'
  es: «Sensible» é sensível, ao contrário do inglês "sensible", sensato. «Porque» se escreve junto; o da pergunta é "por qué".
  de: «Sensibel» é sensível, ao contrário do inglês "sensible", sensato. «Weil» manda o verbo «ist» para o fim da oração.
  fr: «Sensible» é sensível, ao contrário do inglês "sensible", sensato. "Parce que", porque, perde o último e antes de «elle».
  it: «Sensibile» é sensível, ao contrário do inglês "sensible", sensato. «Perché» serve para a pergunta e para a resposta.
  pt: «Sensível» engana em inglês, em que "sensible" é sensato. Depois de «porque» não repetimos «ela», ao contrário do inglês, do alemão e do francês.
  ja: O motivo vem antes do resultado, e «から», "porque", o fecha. «彼女は» serve de tema para as duas orações.
if-boss-comes:
  from: 2b7111
  labels: avisar | me | se | o | chefe | vir
  keywords: patrão, gerente, avisar, supervisor, me fala, aparecer
  glosses: en/Tell = diga | tr/söyle = diga | de/Sag = diga | fr/Préviens = avise | ja/教えて = avise
  en: Depois de «if», o presente «comes» vale pelo futuro. Em inglês, "chef" é só o da cozinha; em alemão e francês, é qualquer «boss».
  tr: «Patron» parece o inglês "patron", cliente ou patrono, mas é o patrão. A terminação «-se» significa "se", e sua oração vem primeiro.
  es: «Si» sem acento é "se" e aqui leva o presente; "sí" é "sim". Na oração, o sujeito «el jefe» pode vir depois do verbo.
  de: «Chef» parece o "chef" de cozinha do inglês e do português, mas é o chefe. Cozinheiro é "Koch". «Wenn» serve para "se" e "quando".
  fr: «Chef» é qualquer chefe, enquanto o "chef" do inglês e do português costuma ser o de cozinha. Depois deste «si», o verbo fica no presente.
  it: «Se» é igual ao nosso, mas aqui pede o presente. Com verbo de chegada, o sujeito «il capo» costuma vir por último.
  pt: Depois de «se», «chegar» é futuro do subjuntivo, como "vier". Inglês, espanhol, alemão, francês e italiano usam aqui o presente.
  ja: A condição vem primeiro e termina em «-たら», que serve para "se" e "quando". «教えて» é "avise" e também "ensine".
think-he-is-injured:
  from: ac8d85
  labels: eu | achar | que | ele | estar | ferido
  keywords: ferido, acidente, lesão, ferimento, magoado, machucou
  glosses: is = está | it:is = esteja | I-think = creio | en/think = acho | de/glaube = acho | fr/crois = acho | ja/思います = acho
  en: «That» liga as duas orações, e a fala muitas vezes o omite. «Injured» é ferido, ao contrário do francês "injurié", que é injuriado.
  tr: O pensamento vem primeiro, e «-duğ-» faz dele um substantivo, "o estar ferido dele". Na pressa, diz-se "sanırım yaralı".
  es: O espanhol mantém o «que» até na fala rápida. «Creo que» leva o indicativo «está», mas "no creo que" pede o subjuntivo.
  de: '«Dass» manda «ist» para o fim. Sem «dass», a ordem normal volta: "ich glaube, er ist verletzt".'
  fr: «Blessé» parece o inglês "blessed", abençoado, mas significa "ferido". O "que" não pode cair e se reduz a «qu'» antes de «il».
  it: Depois de «credo che», "acho que", o verbo costuma ir para o subjuntivo, por isso "è" vira «sia».
  pt: Com «acho que» usamos o indicativo, onde o italiano usa aqui o subjuntivo. E mantemos o «que», que inglês e alemão podem omitir.
  ja: O pensamento vem primeiro, e «と» o fecha como aspas faladas. «思います», "acho", encerra a frase.
