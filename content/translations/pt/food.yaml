coffee-please:
  from: fec939
  labels: eu | querer | um | café | por favor
  keywords: pedir, cafezinho, expresso, bica, cafeteria, padaria
  en: O inglês suaviza o pedido com «'d like», forma curta de "would like", gostaria. Dizer "I want" soa ríspido.
  tr: O pedido se faz com «alayım», "deixe-me pegar", depois daquilo que você quer. Também é comum "alabilir miyim?", posso pegar?
  es: «Quisiera» é uma forma suavizada de "querer", como o nosso "queria". A forma do verbo dispensa o pronome.
  de: Em alemão se pede com «hätte gern», "teria com gosto". «Einen» marca o café como objeto.
  fr: 'O condicional «voudrais» deixa o pedido educado. O "por favor" é uma oração inteira cristalizada: "se lhe agrada".'
  it: «Vorrei» é "eu quereria", o equivalente do nosso "queria". Peça «un caffè» e virá um expresso.
  pt: Suavizamos o pedido com um passado, «queria», onde o francês e o italiano usam o condicional. E mantemos o «eu», que o espanhol omite.
  ja: Primeiro vem a coisa, depois a quantidade. «お願いします» é o "por favor" dos pedidos e dispensa o verbo querer.
no-meat:
  from: 74e199
  labels: eu | não | comer | carne
  keywords: vegetariano, vegetariana, vegano, dieta, boi, porco
  glosses: de/esse = como | fr/mange = como
  en: O inglês precisa do auxiliar "do" para carregar o "not". Aqui, esse auxiliar não acrescenta sentido.
  tr: Uma só palavra reúne «ye-» (comer), «-mi-» (não), «-yor-» (ação em curso) e «-um» (eu).
  es: «No» fica logo antes do verbo, e a terminação «-o» já diz "eu", por isso o pronome não aparece.
  de: 'O alemão nega o substantivo, com «kein», em vez do verbo: algo como "eu como nenhuma carne".'
  fr: «Ne» e «pas» abraçam o verbo, e na fala o «ne» costuma cair. Depois desta negação, "de la" se reduz a «de».
  it: «Non» vem antes do verbo, cuja terminação dispensa o pronome.
  pt: Basta um «não» antes do verbo, sem o auxiliar do inglês nem a negação em duas partes do francês.
  ja: A terminação «-ません» é um "não" cortês. «は» põe a carne em contraste com outros alimentos.
bring-check:
  from: e54da5
  labels: poder | você | trazer | me | a | conta
  keywords: pagar, restaurante, garçom, comanda, fechar, pagamento
  glosses: en/Can = pode | de/Können = pode | fr/Pouvez = pode | it/il = o
  en: Perguntar se a pessoa pode já vale como pedido. Os americanos pedem o «check»; os britânicos, a "bill".
  tr: O sufixo «-ebil-» é "poder". O p de "hesap" vira b antes da terminação que marca um objeto definido.
  es: «Me» vem antes dos dois verbos, e «puede» é a forma do cortês "usted". A versão curta é "la cuenta, por favor".
  de: «Können» abre a pergunta e manda «bringen» para o fim. A versão curta é "Zahlen, bitte".
  fr: No restaurante se pede «l'addition», a soma. A conta do hotel é "la note".
  it: «Può» é a terceira pessoa usada como tratamento cortês, como em "o senhor pode". A conta raramente vem sem que você peça.
  pt: A ordem é a da afirmação, e só a entonação faz a pergunta. Inglês, alemão e francês põem aqui o equivalente de «pode» antes do sujeito.
  ja: A pergunta é "posso pedir a conta?". A frase não fala em trazê-la, e muitas vezes se paga no caixa, perto da porta.
hungry:
  from: adc4a0
  labels: eu | estar | faminto
  keywords: faminto, esfomeado, comer, comida, apetite
  glosses: de:have = tenho | fr:have = tenho
  en: 'Em inglês não se está "com fome": usa-se um adjetivo, «hungry», como em "estou faminto".'
  tr: Um só verbo significa "ficar com fome". O passado mostra que isso já aconteceu.
  es: Em espanhol a fome é algo que se tem. O mesmo vale para sede, frio e medo.
  de: Em alemão geralmente se tem fome. "Ich bin hungrig", estou faminto, é correto, mas menos comum.
  fr: Em francês se tem fome, sem artigo. "Je" se reduz a «j'» antes de vogal.
  it: «Ho» sozinho já é "eu tenho". O h é mudo.
  pt: Destas oito frases, só a nossa usa «com». Espanhol, francês, italiano e alemão "têm" fome, como também se diz em Portugal.
  ja: O sujeito é a barriga, que ficou vazia. Nem é preciso dizer de quem é a barriga.
table-for-two:
  from: 62b0bc
  labels: uma | mesa | para | dois | por favor
  keywords: restaurante, reserva, lugar, casal, duas pessoas
  glosses: ja/で = para | de/Einen = um | it/Un = um
  en: Não é preciso verbo, e «two» vale por "duas pessoas". O número não tem feminino.
  tr: A terminação «-lik» transforma "duas pessoas" em adjetivo, algo como "uma mesa de dois lugares". «Bir» vem depois dele.
  es: 'Como em português, «para» indica quem vai usar a coisa. Já «dos» não tem feminino: serve para dois e para duas.'
  de: «Einen» é a forma de objeto, porque fica subentendido um verbo como "gostaríamos de".
  fr: «Table» é feminino, por isso leva «une». Na porta também se diz "nous sommes deux", somos dois.
  it: A mesa que se reserva é o masculino «tavolo». O feminino "tavola" é a mesa posta para a refeição.
  pt: Nosso «dois» tem feminino, "duas". Em espanhol, francês e italiano, o número dois não varia.
  ja: Você diz só o tamanho do grupo. «二人» é uma palavra especial para duas pessoas e se lê "futari".
see-menu:
  from: 847735
  labels: poder | eu | ver | o | cardápio
  keywords: menu, ementa, carta, restaurante, garçom, pratos
  glosses: fr:can = posso | en/May = posso | de/Darf = posso | de/die = a | fr/la = a
  en: «May» pede permissão e soa um pouco mais formal que "can".
  tr: O cardápio vem primeiro e o "eu" por último, como terminação da partícula interrogativa «miyim».
  es: Na Espanha peça "la carta", pois lá «el menú» costuma ser a refeição do dia, a preço fixo.
  de: A lista de pratos é a «Speisekarte». Em alemão, "Menü" é uma refeição completa, com vários pratos.
  fr: Antes de «je», "peux" vira «puis». Se você pedir "le menu", pode vir a refeição a preço fixo.
  it: «Posso» é igual ao nosso e serve para capacidade e permissão. O acento de «menù» marca a última sílaba como tônica.
  pt: «Cardápio» é invenção brasileira, criada para substituir o francês "menu". Em Portugal se pede "a ementa".
  ja: Você pede que lhe mostrem o cardápio. «もらえます» apresenta o gesto como um favor que você recebe.
what-recommend:
  from: fde922
  labels: o que | você | recomendar
  keywords: sugestão, sugerir, indicar, especialidade, dica, restaurante
  glosses: do = aux. | de/empfehlen = recomenda | fr/recommandez = recomenda
  en: «What» é o objeto, mas vai para o início, seguido do auxiliar «do», que só serve para montar a pergunta.
  tr: O tempo em «-ir-» serve para hábitos e perguntas corteses, então a frase equivale a "o que você sugeriria?".
  es: O e de "recomendar" vira ie quando é tônico. Muita gente põe "me" antes do verbo, para pedir uma sugestão pessoal.
  de: O verbo vem logo depois da palavra interrogativa, antes do sujeito «Sie».
  fr: Depois de «que», verbo e sujeito trocam de lugar. Na fala descontraída se ouve "vous recommandez quoi".
  it: «Cosa» também é o substantivo "coisa". Como interrogativo, é a forma curta de "che cosa".
  pt: Depois de «o que», sujeito e verbo ficam na ordem normal. O alemão e o francês formal invertem os dois.
  ja: 'O japonês pergunta com um substantivo: "qual é a recomendação?". Procure «おすすめ» também nos cardápios.'
peanut-allergy:
  from: 526430
  labels: eu | ser | alérgico | a (preposição) | amendoim
  keywords: alergia, alérgico, castanhas, intolerância, reação, restrição alimentar
  glosses: en:I-am = eu-sou | I-am = sou | am = sou | en/peanuts = amendoins | fr/cacahuètes = amendoins | it/arachidi = amendoins | fr/aux = às | it/alle = às
  en: «Allergic» se liga ao alimento por «to», e «peanuts» vai para o plural porque se fala de amendoins em geral.
  tr: O turco diz "minha alergia existe". Não tire «yer», chão, pois "fıstık" sozinho também pode ser pistache.
  es: Um homem diz "alérgico". «Maní» é "cacahuate" no México e "cacahuete" na Espanha.
  de: Em alemão se é alérgico «gegen», contra, algo. Amendoins são "nozes da terra" porque amadurecem enterrados.
  fr: «Aux» funde "à" e "les", como o nosso "às". Nos rótulos, procure também a palavra "arachide".
  it: Um homem diz "allergico". «Alle» junta "a" e "le" em uma palavra, como o nosso "às".
  pt: Deixamos «amendoim» no singular e sem artigo. Francês e italiano usam artigo e plural.
  ja: Dois substantivos lado a lado formam "alergia a amendoim". «アレルギー» vem do alemão, por isso o g soa como em "guia".
is-spicy:
  from: b616d0
  labels: ser | este | prato | picante
  keywords: picante, pimenta, ardido, malagueta, comida, tempero
  glosses: it = ele
  en: Levar «is» para o início faz a pergunta. "Hot" também serviria, mas poderia ser a temperatura.
  tr: «Acı» também significa "amargo" e "dor". A palavrinha «mı» transforma a afirmação em pergunta.
  es: «Picante» é o ardor da pimenta, e "caliente" é a temperatura. Também dá para perguntar só "¿pica?", arde?
  de: «Scharf» é picante para comida e afiado para faca. «Gericht» também quer dizer tribunal.
  fr: O francês formal nomeia o prato e o repete como «il» depois do verbo. Para o ardor da pimenta, diga "piquant".
  it: «Piccante» é o que arde, e "speziato" é só rico em especiarias. Apenas a entonação marca a pergunta.
  pt: «Apimentado» nomeia o ingrediente, a pimenta. Espanhol e italiano nomeiam a sensação, "picante", como prefere Portugal.
  ja: «辛い» já significa "é picante". A mesma grafia pode ser lida "tsurai", difícil de suportar.
water-no-ice:
  from: cef67a
  labels: água | sem | gelo | por favor
  keywords: beber, bebida, sede, copo, natural, mineral
  glosses: fr/l' = alguma
  en: Nenhum dos substantivos leva artigo. Nos EUA a água costuma vir com gelo, e "no ice" é um atalho comum.
  tr: O sufixo «-suz» quer dizer "sem" e forma um adjetivo, que vem antes da água. Com gelo é "buzlu".
  es: O h de «hielo» é mudo. Troque «sin» por "con" se quiser gelo.
  de: «Eis» é tanto gelo quanto sorvete. Peça "stilles Wasser" se não quiser água com gás.
  fr: «De l'» indica uma quantidade indefinida e é obrigatório antes da água. O gelo da bebida são «glaçons»; "une glace" é um sorvete.
  it: O gh de «ghiaccio» soa como o gu de "guia". Vão perguntar "naturale o frizzante?", sem gás ou com gás.
  pt: Dizemos «sem gelo» com a preposição antes do substantivo. Em turco e em japonês, o "sem" vem depois.
  ja: '«なし» vem depois daquilo que você quer tirar. «お水» é só água fria: a quente tem palavra própria, "oyu".'
soup-delicious:
  from: 781703
  labels: a | sopa | estar | deliciosa
  keywords: gostoso, delícia, saboroso, elogio, caldo, ótima
  glosses: tr/nefisti = deliciosa-estava
  en: «Was» serve para "era" e "estava". «Delicious» já é "muito gostoso", por isso se reforça mais com "absolutely" do que com "very".
  tr: A terminação «-ti» significa "estava" e se prende direto ao adjetivo.
  es: O sabor daquele prato pede «estaba», de "estar", como em português. "Era" descreveria como a sopa costumava ser.
  de: Depois de «war», o adjetivo não leva terminação. «Köstlich» é um grande elogio; no dia a dia se diz "lecker".
  fr: «Soupe» é feminino, então "délicieux" vira «délicieuse». «Était» serve para "era" e "estava".
  it: '«Squisita» não é esquisita: é um elogio comum à comida. A «zuppa» é grossa; a sopa mais rala, com massa ou arroz, é "minestra".'
  pt: Escolhemos «estava», e não "era", para o que acabamos de provar. Das outras sete frases, só a espanhola faz a mesma escolha.
  ja: É o próprio adjetivo que vai para o passado, com «-かった». «です» fica no presente e só acrescenta cortesia.
not-ordered:
  from: 355cf8
  labels: eu | não | pedir | isto
  keywords: pedido errado, engano, reclamação, garçom, prato trocado
  glosses: de:have = tenho | fr:have = tenho | tr/sipariş = pedido
  en: O passado fica em «didn't», por isso «order» volta à forma básica.
  tr: «Sipariş» é um substantivo. O verbo "fazer" vem depois e recebe as terminações de "não", de passado e de "eu".
  es: Comida se pede com "pedir", como em português. O «-í» tônico, que aqui leva acento, diz "eu" e passado.
  de: «Das» vem primeiro para destacar o prato que você não pediu. O verbo tem de ficar em segundo lugar, então «ich» vem depois do verbo.
  fr: 'A negação abraça o auxiliar «ai», e não o verbo principal. «Commandé» não tem nada de mandão: é o verbo normal para pedir comida.'
  it: O passado leva duas palavras, «ho ordinato», e equivale a "pedi", não a "tenho pedido". «Non» fica antes das duas.
  pt: No Brasil dizemos «isso» até para o prato bem à nossa frente. Espanhol e italiano usam aqui o equivalente de "isto".
  ja: '«-いません» descreve como as coisas estão: "não está pedido". «は» destaca este prato dos outros.'
like-cheese:
  from: e81be8
  labels: você | gostar | queijo
  keywords: gostar, adorar, curtir, laticínio, preferência
  glosses: do = aux. | to-you = te | de/Magst = gosta | fr/aimes = gosta
  en: Sem artigo, «cheese» é queijo em geral. «Like» não pede preposição, ao contrário de "gostar de".
  tr: «Sever» está no tempo dos gostos duradouros e dos hábitos. O mesmo verbo significa "amar".
  es: O sujeito é o queijo, que agrada a você, por isso «gusta» concorda com «queso». Funciona como "agradar", não como "gostar".
  de: «Magst» vem do irregular "mögen". Também se pergunta "isst du gern Käse?", você come queijo com gosto?
  fr: Gostos e aversões pedem o artigo definido, aqui «le», mesmo para queijo em geral. Dito de uma pessoa, «aimes» seria "ama".
  it: É o queijo que agrada. Com algo no plural, como "spaghetti", «piace» vira "piacciono".
  pt: Quem «gosta» é a pessoa, ao contrário do espanhol "gustar". E, destas oito frases, só a nossa põe «de» antes da coisa.
  ja: «好き» é adjetivo, não verbo. Entre amigos, basta subir a voz para perguntar.
pass-salt:
  from: d89a5d
  labels: passar | me | o | sal
  keywords: saleiro, passar, mesa, tempero, alcançar
  glosses: give = dê | en/Pass = passe | fr/Passe = passe | ja/取って = pegue | es/la = a
  en: «Me» dispensa o "to" quando vem antes da coisa. Depois dela, seria "to me".
  tr: O verbo significa "estender". A terminação «-sana» faz da ordem um pedido íntimo, e é óbvio quem vai receber o sal.
  es: «-me» se junta ao fim do imperativo, sem hífen, e o acento mantém a tônica na primeira sílaba. «Sal» é feminino.
  de: «Mal», literalmente "uma vez", suaviza a ordem, como o "aí" de "me passa aí o sal".
  fr: Aqui, depois do imperativo, "me" vira «moi» e se liga ao verbo por hífen.
  it: «-mi» se escreve junto com o imperativo informal. A um desconhecido você diria "mi passi il sale".
  pt: 'Na fala brasileira a frase pode começar com «me». Espanhol, francês e italiano põem o pronome depois, como Portugal: "passa-me".'
  ja: Você pede que a pessoa pegue o sal, e entregá-lo fica implícito. A fala informal omite a partícula de objeto.
contains-egg:
  from: b2c00c
  labels: isso | conter | ovo
  keywords: alergia, ingredientes, vegano, ovos, contém, receita
  glosses: is = está | some = uns
  en: Como ingrediente, «egg» não leva artigo nem plural. «Does» só serve para montar a pergunta.
  tr: Você pergunta se existe ovo no interior do prato. A resposta será «var», tem, ou "yok", não tem.
  es: Como em português, o prato "leva" os ingredientes. «Lleva» é o verbo usual para o que vai na receita.
  de: «Da» e «drin» significam "aí dentro", e na fala se separam em volta do ovo. Os rótulos usam o formal "enthält".
  fr: «Est-ce que» anuncia a pergunta sem mexer na ordem. O f é mudo em «œufs», mas soa no singular.
  it: «Uova» parece singular, mas é plural. Um ovo é o masculino "uovo"; vários passam ao feminino.
  pt: Para nós, como para o espanhol, a receita «leva» ingredientes. Inglês, francês e italiano usam aqui "conter".
  ja: A frase fala do ovo, não do prato. «入っています» diz que ele entrou e continua lá.
prefer-tea:
  from: 5df1ee
  labels: eu | preferir | chá | em vez de | café
  keywords: preferência, preferir, favorito, bebida, gostar mais
  glosses: like = gosto | en/prefer = prefiro | fr/préfère = prefiro
  en: «Prefer» compara dois substantivos com «to», e não com "than", tal como o nosso "preferir a".
  tr: As terminações mostram qual bebida vence. A preferida leva a de objeto, «-ı», e a outra leva «-ye», "a".
  es: As duas bebidas levam artigo, e o segundo está escondido em «al». O acento distingue «té», chá, do pronome "te".
  de: No dia a dia, o alemão prefere com «lieber», comparativo de "gern", com gosto. Funciona com quase todo verbo.
  fr: «Au» é "à" mais "le". Sem o verbo, "thé au café" soaria como chá com sabor de café.
  it: O verbo "preferire" ganha «-isc-» antes da maioria das terminações do presente. A bebida que perde leva «al».
  pt: Dispensamos os artigos que espanhol, francês e italiano põem nas duas bebidas. A norma pede «a», embora na fala se ouça "do que".
  ja: «より» vem depois da bebida menos apreciada e faz toda a comparação. «紅茶», chá preto, se escreve "chá carmesim".
not-decided:
  from: c62c0a
  labels: nós | não | decidir | ainda
  keywords: escolher, pedido, garçom, mais um minuto, indeciso
  glosses: de:have = temos | fr:have = temos
  en: «Yet» é o "ainda" de "ainda não". Aqui vai para o fim e sugere que a decisão está a caminho.
  tr: Em turco se "dá" uma decisão. A letra «-k», sozinha no fim, é o "nós".
  es: «Todavía» significa "ainda", e não "porém" como o nosso "todavia". Seguido de «no», é "ainda não".
  de: «Noch nicht» é "ainda não". Diante do cardápio se fala em escolher, e «gewählt» também significa "votado".
  fr: «Pas encore» fica entre o auxiliar e o verbo principal. A pergunta habitual do garçom é "vous avez choisi".
  it: «Ancora» se encaixa entre as duas metades do verbo. «Deciso» é o particípio irregular de "decidere".
  pt: Basta o passado simples, «decidimos», onde inglês, espanhol, alemão, francês e italiano usam auxiliar e particípio.
  ja: Você diz que ainda não está decidido, sem nomear quem decide. É a resposta habitual ao garçom.
same-for-me:
  from: f0584d
  labels: eu | pedir | o | mesmo
  keywords: igual, também, pedido, restaurante, mesma coisa
  glosses: me = mim | de:take = pego | fr:go = vou | fr/la = a | it/la = a | fr/même = mesma | it/stessa = mesma | ja/同じ = mesma | ja/します = decido
  en: «I'll have», literalmente "vou ter", é o jeito padrão de pedir. O futuro marca uma escolha feita na hora.
  tr: «Ben de» é "eu também". A terminação «-dan», "de", pede algo do mesmo tipo, e não aquele mesmo prato.
  es: «Para mí» faz o pedido sem verbo. O neutro «lo», que o português não tem, faz de «mismo» "a mesma coisa".
  de: «Das Gleiche» é outro do mesmo tipo. A rigor, "dasselbe" seria a própria porção do seu amigo.
  fr: Você pede dizendo o que vai pegar. «La même chose» serve para prato de qualquer gênero.
  it: O presente simples faz o pedido, e «prendo» é "pego". Mais curto ainda é "lo stesso per me".
  pt: «Vou querer» põe o próprio desejo no futuro. Alemão, francês, italiano e turco pedem aqui com o verbo "pegar".
  ja: «にします» anuncia a sua escolha. Aqui se diz «私» porque «も», também, precisa vir depois de uma palavra.
fork-missing:
  from: 591789
  labels: um | garfo | faltar
  keywords: talher, talheres, garçom, faltar, mesa
  glosses: is = está | de/Es = suj.-vazio | fr/Il = suj.-vazio | es/Falta = falta | de/fehlt = falta | fr/manque = falta | it/Manca = falta | de/eine = uma | fr/une = uma | it/una = uma
  en: '«Missing» funciona aqui como adjetivo, e o garfo vem primeiro. Também se pode inverter: "we''re missing a fork".'
  tr: «Eksik» diz que um conjunto está incompleto e dispensa verbo. "Kayıp" significaria que o garfo se perdeu.
  es: «Falta» costuma vir antes do que falta, que é o sujeito, como em português. Com dois garfos seria "faltan".
  de: '«Es» só ocupa a primeira posição. Esse «es» some se você começar pelo garfo: "eine Gabel fehlt".'
  fr: «Il» não se refere a ninguém, por isso «il manque» fica no singular, faltem quantos garfos faltarem.
  it: O sujeito vem depois de «manca» porque é a novidade. A «forchetta» é uma pequena "forca", que em italiano é o forcado.
  pt: Usamos o gerúndio, «está faltando», onde espanhol e italiano ficam no presente simples. Como essas duas línguas, deixamos o sujeito para o fim.
  ja: Os garfos não bastam, por um. «一本» conta coisas longas e finas, como garfos, canetas e garrafas.
eat-outside:
  from: 325ce9
  labels: poder | nós | comer | lá fora
  keywords: varanda, terraço, esplanada, ar livre, área externa, mesa
  glosses: one = a-gente | es/Podemos = podemos | it/Possiamo = podemos | en/Can = podemos | de/Können = podemos | fr/peut = pode
  en: «Eat outside» é comer ao ar livre. "Eat out" é comer fora, em restaurante.
  tr: A raiz "ye-", comer, vira «yi-» antes deste sufixo. O "nós" é a terminação de «miyiz».
  es: A América Latina prefere «afuera», e a Espanha, "fuera". Acrescente "en la terraza" para pedir a área externa.
  de: «Draußen» é estar do lado de fora. Ir para fora pede outra palavra, "hinaus" ou "raus".
  fr: '«On» é o nosso "a gente": vale por "nós", até com o garçom, e leva o verbo no singular. As mesas de fora ficam "en terrasse".'
  it: No restaurante, a frase pede uma mesa ao ar livre. Dito em casa, «mangiare fuori» é sair para comer fora.
  pt: «A gente» é um "nós" com verbo no singular, como o "on" francês. E o «lá» distingue o ar livre de "comer fora".
  ja: A terminação «-られます» significa "poder". «外» é substantivo, por isso precisa de «で» para ser o lugar da ação.
want-taste:
  from: f7ec0e
  labels: você | querer | provar | isso
  keywords: experimentar, mordida, pedaço, degustar, oferecer
  glosses: 'do = aux. | de/Willst = quer | fr/veux = quer | tr/Tadına = gosto-seu-a : gosto + seu + a | it/assaggiarlo = prová-lo'
  en: «Want» pede «to» antes de outro verbo. Na fala rápida, os dois se fundem em "wanna".
  tr: Provar algo é "olhar para o gosto da coisa". O que se prova só aparece como uma terminação possessiva em «tadına».
  es: «-lo» se prende ao infinitivo, sem hífen e sem derrubar o r. Vira "-la" para algo feminino, como "la sopa".
  de: A comida que você oferece dispensa pronome. «Mal» sugere só uma mordidinha.
  fr: «Goûter» se usa sem objeto quando a comida está à vista. Como substantivo, é o lanche da tarde das crianças.
  it: '"Assaggiare" é provar comida e bebida. O verbo perde o e final para receber «-lo».'
  pt: Deixamos «provar» sem objeto quando ele é óbvio. Inglês, espanhol e italiano acrescentam aqui um pronome.
  ja: Ao oferecer, pergunta-se só "vai provar?", sem sondar o desejo do outro. «味見» se escreve "sabor" mais "olhar".
ate-too-much:
  from: 461ece
  labels: eu | comer | demais
  keywords: cheio, satisfeito, empanturrado, exagerar, barriga, demasiado
  glosses: ate = comi | too = demais | de:have = tenho | fr:have = tenho
  en: '«Ate» é o passado irregular de "eat". Nesse sentido, «too» não pode vir sozinho depois do verbo: precisa de «much».'
  tr: «Fazla» traz a ideia de excesso. «Çok» sozinho pode ser "muito" ou "demais".
  es: «Demasiado» é o "demais" de todo dia, sem nada de formal. Logo após a refeição, na Espanha se diria "he comido demasiado".
  de: O alemão falado conta o passado com «habe» e um particípio, e a quantidade fica entre os dois.
  fr: 'Palavras curtas de quantidade, como «trop», vêm antes do particípio: "tenho demais comido".'
  it: «Troppo» é "demais" e vem depois do verbo inteiro. «Ho mangiato» equivale a "comi", não a "tenho comido".
  pt: «Comi» diz em uma palavra o que alemão, francês e italiano dizem com auxiliar e particípio. E o nosso «demais» também serve de elogio.
  ja: «-すぎた» vem de um verbo que significa passar do ponto. Junte-o ao radical de outro verbo para dizer que exagerou.
cook-tonight:
  from: cb2ccb
  labels: eu | cozinhar | esta | noite
  keywords: jantar, janta, cozinhar, fazer comida, refeição
  glosses: me = eu | es/cocino = cozinho | de/koche = cozinho | fr/cuisine = cozinho | it/cucino = cozinho | ja/作る = faço
  en: «I'll» faz da frase uma oferta; "I'm cooking" seria um plano. «Tonight» diz "esta noite" em uma palavra.
  tr: Cozinhar é fazer a refeição. «Ben» fica logo antes do verbo, o lugar da ênfase, para dizer quem vai fazer.
  es: 'Pôr «yo» no fim dá ênfase: "quem cozinha sou eu". O presente basta para falar de hoje à noite.'
  de: O alemão diz "hoje noite", com «Abend», o começo da noite. Com "heute Nacht", você cozinharia enquanto todos dormem.
  fr: O francês não destaca "je" com a voz, então quem se oferece usa «c'est moi qui», sou eu que.
  it: «Sta-» é um "questa", esta, encurtado. «Io» depois do verbo quer dizer "deixa comigo".
  pt: Nossa «noite» começa ao escurecer e vai até a madrugada. Inglês, alemão, francês e italiano têm uma palavra para o começo da noite e outra para a hora de dormir.
  ja: '«私が» dá ênfase: "sou eu que vou fazer". «作る» é só "fazer", e o jantar fica subentendido.'
never-drink:
  from: f2249e
  labels: eu | nunca | beber | álcool
  keywords: abstêmio, bebida alcoólica, cerveja, vinho, sóbrio
  glosses: en/drink = bebo | de/trinke = bebo | fr/bois = bebo
  en: «Never» vem antes do verbo e dispensa o auxiliar "do". Como em português, "I don't drink" já dá a entender álcool.
  tr: Aqui «hiç» significa "nunca" junto com a negação «-me-». «İçki» tem a mesma raiz do verbo.
  es: «Tomo» é o "bebo" usual na América Latina; a Espanha diz "bebo". Com «nunca» antes do verbo, não é preciso "no".
  de: «Nie» vem depois do verbo, que nesta frase tem de ficar em segundo lugar.
  fr: «Jamais» toma o lugar de "pas" e faz par com «ne». O "oo" de «alcool» soa como uma só vogal, breve.
  it: «Non» e «mai» cercam o verbo para dizer "nunca". «Mai» não é "mais", e quem não bebe é "astemio".
  pt: Antes do verbo, «nunca» nega sozinho. Francês, italiano e turco usam aqui duas marcas para a mesma ideia.
  ja: «お酒» é qualquer bebida alcoólica, não só o saquê. «全く» e a terminação negativa, juntos, dizem "nunca".
more-bread:
  from: a896d7
  labels: um pouco | mais | pão | por favor
  keywords: repetir, cesta, pãozinho, couvert, restaurante
  en: «Bread» é incontável, por isso leva «a little». Para pãezinhos, você diria "a few more".
  tr: «Biraz» é «bir-» (um) e «-az» (pouco) escritos juntos. O "mais" vem depois, e não há "de".
  es: «Un poco» pede «de» antes do substantivo, e «más» se encaixa entre os dois.
  de: Para pedir mais do mesmo, usa-se «noch», que em outros casos é "ainda". «Bisschen» era, na origem, uma mordidinha.
  fr: «Encore», que também é "ainda", pede mais da mesma coisa e aqui vem primeiro. «Pain» tem vogal nasal, como o nosso "pão".
  it: «Po'» é "poco" encurtado, por isso termina em apóstrofo, e não em acento.
  pt: «Mais» abre o pedido, como em "mais um". Inglês, espanhol e turco põem aqui o "mais" depois de "um pouco".
  ja: «もう» é "mais" antes de uma quantidade e, em outros casos, "já". «パン» veio do português "pão".
how-to-eat:
  from: 55ae7e
  labels: como | a gente (em geral) | comer | isto
  keywords: etiqueta, modos, hashi, pauzinhos, comida típica, jeito
  glosses: do = aux. | one = a-gente | en/you = a-gente | ja/食べます = come
  en: Este «you» não é quem ouve, mas as pessoas em geral, como o nosso "se".
  tr: 'O «-n-» de «yenir» forma a voz passiva: você pergunta como isto é comido.'
  es: «Se» tira da frase quem come, como em português. O acento distingue o interrogativo «cómo» de "como", eu como.
  de: «Man» são as pessoas em geral, como o nosso "se". «Isst» soa exatamente como "ist", é.
  fr: O francês também pergunta como isso "se come", o jeito usual de falar de como algo costuma ser feito.
  it: '«Si» deixa a pergunta geral, como o nosso "se". Cuidado: «come» aqui é "como", e o nosso "come" é «mangia».'
  pt: Com «se», ninguém em particular está comendo. O inglês usa "você" para isso, e o turco, a voz passiva.
  ja: «どうやって», "fazendo como", pergunta pelo método. Sem sujeito, a pergunta vale para qualquer um.
pizza-to-go:
  from: 8e4f74
  labels: duas | pizzas | para viagem
  keywords: levar, retirada, pizzaria, embalar, entrega
  glosses: to = para
  en: «To go» é americano, e o oposto é "for here". Os britânicos dizem "to take away".
  tr: Comida para viagem é um «paket», e «olsun» diz como você a quer. Depois de número, «pizza» fica no singular.
  es: A comida é "para levar", não para viagem. Para comer no local, diga "para comer aquí".
  de: «Mitnehmen» é um verbo usado como substantivo, daí a maiúscula. O plural pode ser «Pizzen» ou "Pizzas".
  fr: No balcão você escolhe entre «à emporter» e "sur place", no local.
  it: O plural troca a última vogal, o que dá «pizze». Também se ouve "da portare via", para levar embora.
  pt: No Brasil a comida vai «para viagem»; Portugal diz "para levar". E «duas» concorda em gênero, o que não acontece com o número nas outras sete frases.
  ja: «二枚» conta coisas planas, de pizzas a bilhetes. «持ち帰り» junta "carregar" e "voltar para casa".
share-dessert:
  from: 1217ad
  labels: nós | dividir | uma | sobremesa
  keywords: doce, compartilhar, partilhar, bolo, pudim, rachar
  glosses: de:let = deixe | es/un = um | de/einen = um | fr/un = um | it/un = um
  en: O «'s» aqui é "us", nos, encurtado. «Dessert» tem dois s, ao contrário de "desert", deserto.
  tr: A terminação «-alım» é o nosso "vamos". «Tatlı» é o adjetivo "doce" usado como substantivo, como em português.
  es: 'Uma vogal faz a sugestão: "compartimos" é "dividimos", e «compartamos» é "vamos dividir".'
  de: «Lass uns», "deixe-nos", equivale a "vamos", e o verbo principal vai para o fim. «Nachtisch» é "nach" (após) mais "Tisch" (mesa).
  fr: A forma de "nós" sem o pronome vale por "vamos". O e antes de «-ons» mantém o g com som de j.
  it: «Dividiamo» é tanto "dividimos" quanto "vamos dividir". O tom e a situação dizem qual.
  pt: Sugerimos com «vamos» e infinitivo, onde espanhol, francês e italiano usam aqui um verbo só. Em espanhol, "sobremesa" é a conversa depois da refeição.
  ja: A terminação «-よう» significa "vamos". «デザート» e «シェア» vêm do inglês.
rice-cold:
  from: e5e29c
  labels: meu | arroz | estar | frio
  keywords: reclamação, esquentar, aquecer, requentar, comida fria, garçom
  glosses: is = está
  en: «Is» serve para "é" e "está". Como o nosso arroz, «rice» é incontável e vale para o grão cru ou cozido.
  tr: Arroz cozido é «pilav-», e o grão cru é "pirinç". A terminação «-ım» significa "meu".
  es: «Está» descreve o estado do arroz, como em português. "Es frío" sugeriria um prato que se serve frio.
  de: A frase coincide com a nossa palavra por palavra. «Reis» se pronuncia "rais", e «kalt» é frio, apesar de lembrar "cálido".
  fr: «Mon» concorda com o masculino «riz», seja quem for que fale. As últimas letras de «riz» e «froid» são mudas.
  it: O italiano põe artigo antes do possessivo, "o meu arroz", e aqui ele não é opcional. «Riso» é arroz, além de riso.
  pt: «Está» marca um estado, distinção que só o espanhol também faz aqui. No Brasil, «meu» dispensa o artigo que o italiano exige aqui.
  ja: «冷めています» é um verbo para algo quente que esfriou. «ご飯» é arroz cozido e também qualquer refeição.
smells-good:
  from: 4de98d
  labels: isso | cheirar | bom
  keywords: aroma, cheiroso, cheirinho, perfume, comida, elogio
  glosses: ja/匂い = cheiro
  en: No sentido de ter cheiro, «smells» pede adjetivo, por isso é «good», bom, e não "well", bem.
  tr: Não tire «güzel», porque «kokuyor» sozinho costuma significar que algo fede.
  es: «Rico» é rico para pessoas e gostoso para comida. «Huele» vem de "oler" e ganha um h mudo.
  de: «Riecht» é neutro e precisa de «gut». Já o verbo "duften" significa, sozinho, cheirar bem.
  fr: «Sent» vem de "sentir", que também é cheirar. Aqui pede «bon», e não "bien".
  it: Como nós, os italianos exclamam com um substantivo. «Profumo» serve tanto para um molho quanto para um perfume.
  pt: «Que» e um substantivo fazem a exclamação, sem verbo. Inglês, espanhol, alemão, francês e turco usam o verbo cheirar.
  ja: Um adjetivo e um substantivo são a frase inteira. Para o que cheira mal há um adjetivo próprio, "kusai".
already-eaten:
  from: acbf6f
  labels: você | comer | já
  keywords: almoçou, jantou, almoço, refeição, fome, comer
  glosses: en:have = tem | de:have = tem | fr:have = tem
  en: «Already» dá a entender que você espera um sim. Com "yet", a pergunta é neutra.
  tr: Fazer uma refeição é "comer comida". No passado, o "você" fica no verbo, e «mi» vem depois, sem terminação.
  es: A América Latina usa aqui o passado simples, como nós; a Espanha diz "¿ya has comido?". No México e na Espanha, costuma ser o almoço.
  de: «Schon» é o nosso "já". Com os dois pontinhos, "schön" significa bonito.
  fr: «Déjà» fica dentro do verbo. Com um prato no fim, a frase pode perguntar se você já o comeu alguma vez na vida.
  it: «Già» fica entre o auxiliar e o particípio. «Hai» soa como o nosso "ai".
  pt: «Já» com o passado simples faz o que inglês, alemão, francês e italiano fazem aqui com auxiliar e particípio. E o próprio «já» serve de "sim".
  ja: «ご飯», literalmente arroz cozido, vale por qualquer refeição. Se você não comeu, responda "mada", ainda não.
which-wine:
  from: 2d8475
  labels: qual | vinho | ser | doce | mais
  keywords: suave, seco, comparar, escolher, garrafa, adocicado
  glosses: which-of-two = qual
  en: Adjetivos curtos levam «-er» no lugar de "more", mais. «Which» supõe poucas opções à escolha.
  tr: «Daha» põe o adjetivo no comparativo. Como «hangi» já pergunta, não é preciso partícula interrogativa.
  es: Antes de substantivo, o usual é «qué», embora boa parte da América Latina também diga "cuál vino".
  de: O alemão compara com «-er», por mais longo que seja o adjetivo. Na carta de vinhos, "lieblich" é o suave.
  fr: O francês pergunta pelo "mais doce", com artigo, mesmo entre dois. «Doux» é doce para vinho e macio ou suave para o resto.
  it: O adjetivo não muda, e «più» faz a comparação. O oposto de «dolce», para vinho, é "secco".
  pt: Comparamos com uma palavra à parte, «mais». Inglês e alemão usam aqui uma terminação, e o adjetivo japonês não muda.
  ja: Os adjetivos não têm comparativo. «どちら» oferece duas opções, e isso faz «甘い» valer por "mais doce".
glass-red-wine:
  from: 87d44e
  labels: uma | taça | tinto | vinho | por favor
  keywords: copo, bebida, bar, pedir, cálice, restaurante
  glosses: 'en/red = vermelho | tr/kırmızı = vermelho | fr/rouge = vermelho | it/rosso = vermelho | de/Rotwein = vermelho-vinho : vermelho + vinho | ja/赤ワイン = vermelho-vinho : vermelho + vinho | de/Ein = um | fr/Un = um | it/Un = um'
  en: «Of» liga a taça ao conteúdo, e o vinho tinto é "vermelho", «red». "Wine glass" é só a taça vazia.
  tr: A medida fica logo antes da bebida, sem "de". «Kadeh» é para vinho; água e chá vêm em um "bardak".
  es: 'O vinho é «tinto», como o nosso. Cuidado: «copa» é a taça, "vaso" é o copo e "taza" é a xícara.'
  de: Cor e bebida se juntam em uma palavra, «Rotwein», vinho vermelho. Ela vem logo depois de «Glas», sem "de".
  fr: O vinho tinto é «rouge», vermelho, e a cor vem depois de «vin». Em um café, basta "un verre de rouge".
  it: «Rosso» é vermelho, não roxo, e vem depois do vinho. «Calice» é a taça com haste; a palavra geral é "bicchiere".
  pt: Português e espanhol chamam o vinho de «tinto»; nas outras seis frases ele é "vermelho". Em Portugal se pede "um copo", e não «uma taça».
  ja: Primeiro vem a bebida, depois a quantidade. «一杯» é "um" mais o contador de copos, xícaras e tigelas.
good-but-salty:
  from: e8f752
  labels: estar (bom) | bom | mas | estar (salgado) | muito | salgado
  keywords: sal, sabor, gosto, tempero, opinião, salgada
  glosses: it-is = isso-está | es/Está = está | es/está = está | de/ist = está | fr/est = está | it/È = está | it/è = está
  en: «But» abre a segunda oração, depois da vírgula. Dá para tirar o segundo «it's» sem mudar o sentido.
  tr: «Ama» liga duas orações, e nenhuma precisa do verbo estar. «Tuzlu» é «tuz-», sal, mais «-lu», com.
  es: «Pero» acrescenta um porém; "sino" corrigiria uma negação. As duas orações levam «está», pois falam desta porção.
  de: Depois de «aber» não é preciso repetir «es ist». O outro "mas", "sondern", só corrige uma negação.
  fr: Um só «c'est» serve aos dois lados de «mais», que é "mas", e não "mais". «Salé» tem duas sílabas; "sale" é sujo.
  it: «Ma» abre a segunda oração, e na fala também se usa "però". «È» faz aqui o papel do nosso "está".
  pt: «Mas» abre a segunda oração, enquanto o "mas" japonês fecha a primeira. E o primeiro «está» dispensa o sujeito que inglês, alemão e francês usam aqui.
  ja: «けど», "mas", fecha a primeira oração em vez de abrir a segunda, por isso a pausa vem depois dele.
