how-are-you:
  from: c88ae3
  labels: olá | como | estar | você
  keywords: oi, tudo bem, como vai, cumprimento, saudação
  glosses: go = vai | de/es = suj.-vazio
  en: É mais um cumprimento do que uma pergunta. A resposta esperada é um breve "fine, thanks".
  tr: A terminação cortês «-sınız», "você", se prende direto a "como". A um amigo, diga "nasılsın".
  es: 'O sinal invertido abre só a parte que pergunta. Para um amigo, acrescente um s: "¿cómo estás?".'
  de: O alemão pergunta como "isso vai para você". É uma pergunta de verdade, então prepare-se para uma resposta de verdade.
  fr: O francês pergunta como você vai, como nós. Espera-se um «bonjour» antes de qualquer coisa, até em uma loja.
  it: Esta pergunta pede "stare", e não "essere". «Salve» é um olá seguro para quem você não cumprimentaria com "ciao".
  pt: Mantemos «você» antes do verbo na pergunta. O inglês e o francês formal põem o verbo antes do sujeito, e espanhol e italiano omitem o pronome.
  ja: 'É uma pergunta de sim ou não: "você está bem?". Serve para quem você não vê há algum tempo, e não para todo dia.'
thanks:
  from: e778ee
  labels: obrigado
  keywords: obrigada, valeu, agradecer, grato, agradecimento
  en: Um substantivo no plural, "agradecimentos", um pouco mais informal que "thank you". Não muda com o gênero.
  tr: 'Um substantivo com a terminação de plural «-ler»: "agradecimentos".'
  es: Como agradecimento, vai no plural, "graças", e igual para homens e mulheres.
  de: Forma curta de "ich danke", eu agradeço. Em resposta a uma oferta, pode significar "não, obrigado".
  fr: É parente da nossa "mercê". Em resposta a uma oferta, pode significar "não, obrigado".
  it: É o plural de "grazia", graça. Pronuncie bem o e final.
  pt: 'Destes oito agradecimentos, só o nosso descreve quem fala e muda de gênero: «obrigado» ou "obrigada".'
  ja: Vem de uma palavra antiga para "raro", e não do nosso "obrigado". Acrescente "gozaimasu" para desconhecidos e superiores.
glad-to-meet:
  from: 6c2455
  labels: prazer | conhecer | você
  keywords: muito prazer, encantado, apresentação, satisfação, conhecê-lo
  glosses: en/Nice = bom
  en: Neste cumprimento, «meet» é para a primeira vez. Ao reencontrar a pessoa, diga "nice to see you".
  tr: Uma palavra longa diz "que nos conhecemos", e o resto, "fiquei contente". Muitas vezes se diz só «memnun oldum».
  es: Uma mulher diz "encantada". «-lo» é o tratamento cortês para um homem; a uma mulher se diz "conocerla".
  de: Conhecer alguém é "aprender a conhecer". O «-zu-» do infinitivo fica no meio do verbo.
  fr: «Vous» vem antes do infinitivo. Uma mulher escreve "ravie", e a versão de uma palavra é "enchanté".
  it: «-la» é o tratamento cortês, para homens e mulheres. Como o nosso "prazer", «piacere» se diz muito sozinho, com um aperto de mão.
  pt: Abrimos com um substantivo, «prazer», como o italiano. Espanhol e francês usam aqui um adjetivo, que muda com o gênero de quem fala.
  ja: O motivo vem primeiro, e o sentimento, depois. Um primeiro encontro costuma começar com "hajimemashite".
good-morning:
  from: 1d9f47
  labels: bom | manhã | todos
  keywords: olá, oi, cumprimento, pessoal, manhã, saudação
  glosses: all = todos | en/Good = boa | de/Guten = boa | es/Buenos = bons
  en: O inglês deseja uma boa manhã, e isso vale até o meio-dia. As pessoas são só citadas depois da vírgula, sem "a".
  tr: «Günaydın» junta "dia" e "claro". Os cumprimentados vêm primeiro, com «-e» para "a".
  es: O cumprimento é plural, "bons dias". «Días» é masculino, como em português, por isso leva «buenos».
  de: «Zusammen», "juntos", cumprimenta um grupo inteiro de uma vez. «Guten» é forma de objeto, resto de "eu lhes desejo".
  fr: A França não tem cumprimento só para a manhã, então «bonjour» vale até o anoitecer. Pronuncie aqui o s de «tous».
  it: «Buongiorno» é "bom dia" em uma palavra e serve até a tarde. Um grupo só de mulheres é "tutte".
  pt: O nosso «bom dia» fala do dia, mas acaba ao meio-dia. O "bonjour" francês dura até a noite, e inglês e alemão dizem "boa manhã".
  ja: «おはよう» vem da palavra para "cedo" e não deseja nada. Tire «ございます» com a família e os amigos.
good-evening:
  from: 76b88d
  labels: boa | noite
  keywords: olá, cumprimento, saudação, chegada, anoitecer
  glosses: this = esta | tr/İyi = boas | es/Buenas = boas
  en: É o "boa noite" de quem chega, um tanto formal. "Good night" é para ir embora ou ir dormir.
  tr: Os votos em turco costumam vir no plural, marcado por «-lar». Este serve para chegar e para sair.
  es: Depois que escurece, «buenas noches» serve para chegar e para sair, no plural. Enquanto há luz, diga "buenas tardes".
  de: Usa-se a partir das seis, mais ou menos. Na fala rápida, reduz-se a "'n Abend".
  fr: «Bonsoir» é sobretudo para chegar. Ao sair, deseje "bonne soirée", um bom resto de noite.
  it: «Buona-» é feminino para concordar com «-sera». Em muitas regiões já se usa no começo da tarde.
  pt: A mesma «noite» serve para saudar o garçom e pôr a criança na cama. Inglês, alemão, francês e italiano distinguem o começo da noite da hora de dormir.
  ja: É uma frase inacabada, "quanto a esta noite". O último sinal é a antiga partícula de tema, por isso se lê "wa".
good-night:
  from: 94c216
  labels: boa noite | dormir | bem
  keywords: cama, bons sonhos, descanse, hora de dormir, deitar
  glosses: good = boa | tr:good = boas | es:good = boas | sleeps = sonos | en/sleep = durma | de/schlaf = durma | fr/dors = durma | it/dormi = durma | ja/寝て = durma | tr/iyi = bons
  en: O substantivo leva «good», e o verbo, «well». «Good night» é despedida, e não cumprimento de quem chega.
  tr: Os dois votos têm o mesmo molde, «iyi» mais um substantivo no plural. O segundo é, literalmente, "bons sonos".
  es: «Que» e o subjuntivo fazem um voto, com "espero" subentendido. "Que descanses" é igualmente comum.
  de: Uma só palavra é "bom" e "bem". Leva terminação antes do substantivo, «gute», e nenhuma depois do verbo.
  fr: «Bonne nuit» se diz sobretudo a quem vai dormir. Ao contrário de "bonjour", escreve-se separado.
  it: Família e amigos costumam cortar «buonanotte» para "notte". Podem acrescentar "sogni d'oro", sonhos de ouro.
  pt: O nosso «boa noite» também serve para chegar, então é «durma bem» que mostra a hora de deitar. Em inglês, alemão e francês, a expressão usada aqui já é de despedida.
  ja: «おやすみ» manda descansar e não fala da noite. «ゆっくり», "devagar", aqui quer dizer longamente e em paz.
goodbye:
  from: d84412
  labels: até logo
  keywords: tchau, adeus, despedida, até mais, até breve
  glosses: stay = fique
  en: '«Goodbye» é um "God be with you", Deus esteja com você, encurtado pelo uso. No dia a dia, encurta-se ainda mais: "bye".'
  tr: Quem sai diz isto, "fique bem". Quem fica responde "güle güle".
  es: Vem de "a Dios", como o nosso "adeus", mas soa menos definitivo. Para uma despedida mais leve, diz-se "hasta luego" ou "chao".
  de: 'Como um brinde, celebra o próximo encontro: "ao rever". No telefone vira "auf Wiederhören", até nos ouvirmos de novo.'
  fr: «Revoir» é "rever". "Adieu" é para a despedida definitiva.
  it: A palavra reúne «a-» (até), «-ri-» (de novo), «-veder-» (ver) e «-ci» (nos).
  pt: Prometemos um reencontro, «até logo», mesmo sem planejá-lo, como alemão, francês e italiano. O nosso "adeus" pesa mais que o do espanhol.
  ja: Começou como "se é assim". Pode soar definitivo, por isso no trabalho as pessoas saem com "shitsurei shimasu".
see-you-tomorrow:
  from: a53995
  labels: ver | até | amanhã
  keywords: tchau, despedida, até mais, nos vemos, dia seguinte
  glosses: en/See = vejo
  en: Parece uma ordem, mas é "I'll see you tomorrow", vejo você amanhã, sem o começo.
  tr: O «-üş-» depois de «gör-», ver, significa "um ao outro". «Görüşürüz» sozinho é uma despedida do dia a dia.
  es: «Hasta» mais o momento do reencontro forma uma despedida. Com artigo, "la mañana" é a manhã.
  de: Com m minúsculo, «morgen» é amanhã; com maiúsculo, é a manhã. Não é preciso verbo.
  fr: «À» marca o próximo encontro, como o nosso "até", também em "à lundi" e "à bientôt".
  it: Bastam «a» e um momento. A versão com verbo é "ci vediamo domani", a gente se vê amanhã.
  pt: Basta «até», sem o verbo "ver" do inglês e do turco. «Amanhã» contém "manhã"; espanhol e alemão usam a mesma palavra para "amanhã" e "manhã".
  ja: O japonês diz "de novo amanhã" e deixa o encontro implícito. Sem dia marcado, diga "mata ne".
youre-welcome:
  from: 88fd19
  labels: de nada
  keywords: imagina, não há de quê, por nada, disponha, obrigado
  glosses: you-are = você-é
  en: Responde a um agradecimento e aqui não dá as boas-vindas. "No problem" é a versão informal.
  tr: Literalmente "eu peço", como quem pede que o outro nem mencione o favor. Amigos dizem "bir şey değil", não é nada.
  es: É idêntico ao nosso. Na Colômbia e na Costa Rica se ouve muito "con gusto", com prazer.
  de: O favor "aconteceu com gosto". Um simples "bitte", a palavra para "por favor", também responde a um agradecimento.
  fr: Esta expressão fixa, "eu lhe rogo", é a resposta cortês a um agradecimento. "De rien", de nada, é mais familiar.
  it: «Prego» é, literalmente, "eu rogo". Também significa "pois não", "pode passar" e "em que posso ajudar?".
  pt: Com «de nada», reduzimos o favor a zero, como o espanhol. Francês, italiano e turco respondem aqui com um "eu rogo".
  ja: A ideia é um humilde "o que fiz para merecer agradecimento?". Muita gente diz só "ie ie", não, não.
excuse-me:
  from: 596881
  labels: desculpar | me
  keywords: desculpe, perdão, por gentileza, chamar atenção, passar, interromper
  glosses: en/Excuse = desculpe | es/Disculpe = desculpe | de/Entschuldigen = desculpe | fr/Excusez = desculpe | it/scusi = desculpe | ja/すみません = desculpe
  en: Diga isto antes de incomodar alguém, e "sorry" depois. O verbo termina com som de z, ao contrário do substantivo.
  tr: Na forma é uma afirmação, "você perdoa". Para chamar o garçom, diz-se "bakar mısınız?", pode olhar?
  es: Serve para chamar a atenção de alguém, além de pedir desculpa. Para passar, diga "con permiso", o nosso "com licença".
  de: O imperativo cortês mantém «Sie». Com "mich", você estaria pedindo licença para se retirar.
  fr: A terminação «-ez» dá a cortesia; a um amigo se diz "excuse-moi". Emende um "bonjour" antes de perguntar qualquer coisa.
  it: 'No imperativo cortês, «mi» vem primeiro. Para um amigo, o pronome vai para o fim: "scusami".'
  pt: Destas oito frases, só a nossa pede «licença», permissão. Inglês, espanhol, alemão, francês, italiano e turco usam um verbo de desculpar ou perdoar.
  ja: Uma só palavra chama o garçom, pede desculpa e agradece pelo incômodo. Na forma, é um verbo negativo.
fine-and-you:
  from: d6ee29
  labels: eu | estar | bem | e | você
  keywords: tudo bem, tudo certo, ótimo, resposta, como vai
  glosses: go = vou | de/es = suj.-vazio
  en: «And you» devolve a pergunta inteira. Muitos americanos dizem "I'm good" em vez de «fine».
  tr: «Ya» devolve a pergunta ao outro. O "e" comum, que é "ve", não serviria aqui.
  es: Use «bien», pois "estoy bueno" pode significar "sou atraente". A Argentina devolve com "¿y vos?".
  de: Vai bem "para mim", por isso a pergunta de volta é «dir», e não "du". "Ich bin gut" seria "sou bom" em algo.
  fr: Como em "vou bem", o francês usa o verbo ir. "Tu" não fica sem verbo, por isso a pergunta usa «toi».
  it: O estado pede «sto», de "stare". Sem acento, «e» é a conjunção, e não o verbo, como em português.
  pt: «Você» fica igual mesmo sem verbo, onde francês e alemão usam aqui uma forma diferente da de sujeito. E «estou» dispensa o "eu".
  ja: «そっち», "o seu lado", evita um "você" direto demais. Deixar a frase no ar com «は» devolve a pergunta.
sorry-late:
  from: 5b39f2
  labels: desculpe | eu | estar | atrasado
  keywords: atraso, atrasado, desculpa, demora, perdão, atrasei
  glosses: for = por | too = demais | es/tarde = tarde | de/spät = tarde
  en: É "I'm sorry that I'm late" sem o primeiro "I'm" e sem o "that". «Late» serve para "tarde" e "atrasado".
  tr: A desculpa significa "não olhe para a falha". Atrasar-se é um verbo só, aqui no passado.
  es: Aqui o espanhol diz "chegar tarde", em vez de "estar atrasado". «Por» introduz o motivo do pedido de desculpa.
  de: Perder a hora combinada é «zu spät», "tarde demais", mesmo que por dois minutos.
  fr: A pessoa está «en retard», e "tard" é a hora avançada. Um homem escreve "désolé", que soa igual.
  it: O italiano diz "estou em atraso", expressão que serve também para um trem. Para se desculpar com um grupo, troque «scusi» por "scusate".
  pt: Temos um adjetivo, «atrasada», que revela o gênero de quem fala. Francês e italiano estão "em atraso", e o espanhol "chega tarde".
  ja: O motivo vem primeiro, ligado por «-て», e a desculpa, por último. Qualquer outra falha cabe no mesmo lugar.
welcome-home:
  from: 705781
  labels: bem-vindo | a (preposição) | nossa | casa
  keywords: boas-vindas, visita, hóspede, anfitrião, entre, bem-vinda
  glosses: our = nossa | us = nós
  en: Assim se recebe uma visita. Sem «to our», "welcome home" recebe quem mora ali.
  tr: «Evimize» é "à nossa casa" na ordem inversa. A visita tem uma resposta fixa, "hoş bulduk", achamos agradável.
  es: «Bienvenido» concorda com a visita e se escreve sem hífen. Diga "bienvenida" a uma mulher e "bienvenidos" a um grupo.
  de: A visita é bem-vinda "em" um lugar, e não "a" um lugar. «Bei uns zu Hause» é "conosco em casa".
  fr: «Chez» sozinho já significa "na casa de". «Bienvenue» mantém o e final, seja quem for a visita.
  it: Em «a casa nostra», o possessivo vem por último e não leva artigo. A uma mulher se diz "benvenuta".
  pt: «À» esconde um artigo que o espanhol não usa aqui. E «bem-vindo» muda com o gênero da visita, ao contrário das formas usadas aqui em inglês, alemão e francês.
  ja: «我が» é um "nosso" antigo que sobrevive em expressões fixas. Como partícula, «へ» se lê "e", e não "he".
nice-day:
  from: 0fc942
  labels: ter | um | bom | dia
  keywords: despedida, tchau, ótimo dia, aproveite, passar bem
  glosses: you-have = tenha | tr:good = bons | en/Have = tenha | ja/お過ごし = passe
  en: Tem forma de ordem, mas é um voto de despedida. A resposta usual é "you too", você também.
  tr: Desejam-se "bons dias", no plural. As mesmas palavras servem também de olá cortês.
  es: «Que» com o subjuntivo «tenga» faz um voto. "Bueno" perde a última vogal antes de substantivo masculino.
  de: «Noch» aponta o que resta do dia. As terminações mostram que o dia é objeto de um "eu lhe desejo" não dito.
  fr: «Journée» é o dia como tempo vivido. Isso faz da frase uma despedida, enquanto "bonjour" é para chegar.
  it: «Giornata» é o dia inteiro que vem pela frente. Diga isto ao sair, e "buongiorno" ao chegar.
  pt: «Tenha um» transforma o nosso «bom dia» em despedida. Francês e italiano conseguem isso trocando a palavra para "dia".
  ja: Você pede que a pessoa "passe" um bom dia. É linguagem de hotéis e locutores, e a frase pode ser cortada depois de «を».
long-time:
  from: ab8948
  labels: muito | tempo | não | ver
  keywords: sumido, faz tempo, reencontro, saudade, há séculos
  glosses: no = não | that = isso
  en: 'Esta expressão fixa quebra as regras: não tem sujeito e põe «no» antes de um verbo.'
  tr: «-eme-» significa "não pudemos", o que sugere, com gentileza, que os dois queriam se ver.
  es: O espanhol diz "tanto tempo sem te ver". Depois de «sin» vem o infinitivo, com o pronome colado.
  de: É o que sobra de "wir haben uns lange nicht gesehen". «Lange» sozinho significa "por muito tempo".
  fr: «Ça fait» mede o tempo passado, como o nosso "faz". O resto, "qu'on ne s'est pas vus", pode ficar implícito.
  it: O verbo fica no presente, como é usual com «da» para algo que dura até agora. «Ci» significa "um ao outro".
  pt: «Quanto tempo» já é o cumprimento inteiro. Inglês, espanhol, alemão, italiano e turco acrescentam aqui a ideia de não se ver.
  ja: Uma palavra significa "pela primeira vez em muito tempo". A forma cortês é "ohisashiburi desu".
happy-birthday:
  from: 2ada25
  labels: feliz | aniversário
  keywords: parabéns, festa, felicidades, comemorar, anos, cartão
  en: «Birthday» é "dia do nascimento"; "anniversary" é para outras datas. Em inglês não é costume dizer "congratulations" no aniversário.
  tr: «Kutlu olsun», que seja abençoado, vem depois da ocasião. A canção de parabéns diz "iyi ki doğdun", que bom que você nasceu.
  es: «Cumpleaños» é o dia de completar anos e termina em s até no singular. Amigos o cortam para "cumple".
  de: Deseja-se "tudo de bom" para o dia. Evite dizer antes da data, pois se acredita que dá azar.
  fr: «Anniversaire» sozinho é o de nascimento, como em português. O x de «joyeux» se liga à palavra seguinte com som de z.
  it: «Compleanno» é o completar de um ano. Igualmente comum é "tanti auguri", muitas felicidades.
  pt: O nosso «aniversário» é antes de tudo o de nascimento, como em francês. Inglês, espanhol e italiano costumam guardar essa palavra para outras datas.
  ja: Diga a ocasião e depois dê os parabéns. O mesmo «おめでとう» serve para casamentos e aprovações.
thanks-for-help:
  from: 5bf570
  labels: obrigado | por | sua | ajuda
  keywords: obrigado, agradeço, grato, valeu, auxílio, favor
  glosses: your = sua | thank = agradeço | tr/teşekkür = agradecimento | it/il = o
  en: «Thank you» perdeu o "eu" e funciona como um bloco só. «For» dá o motivo.
  tr: «İçin» significa "por", mas vem depois do substantivo, então a frase vai da ajuda ao agradecimento.
  es: O motivo do agradecimento leva «por», como em português, mas sem fusão nem artigo. «Su» é o "sua" cortês.
  de: 'A maiúscula de «Ihre» importa. Com i minúsculo, você agradeceria a ajuda de terceiros: "dela" ou "deles".'
  fr: Antes de substantivo, «merci» leva «pour» ou o um pouco mais formal "de". Antes de verbo, use "de".
  it: «Suo» é, na verdade, "dele" ou "dela", usado como tratamento cortês, tal como o nosso "seu". A maiúscula é um sinal opcional de respeito.
  pt: «Pela» funde "por" e o artigo, que o italiano deixa separados. E, destas oito frases, só a nossa, com «obrigada», revela que quem fala é mulher.
  ja: O favor é citado logo antes do agradecimento, sem ligação. «お手伝い» é ajuda em uma tarefa, como carregar ou arrumar.
greet-mother:
  from: 5be1b6
  labels: dizer | oi | a (preposição) | sua | mãe
  keywords: lembranças, abraço, beijo, cumprimentos, mamãe, recomendações
  glosses: your = sua | pass = passe | tr/söyle = diga | en/Say = diga | it/Salutami = saúde-por-mim | ja/伝えて = transmita
  en: Em inglês se "diz" o oi, em vez de mandá-lo. Acrescente "for me" para deixar claro que é da sua parte.
  tr: Em «annene», a letra «-n-» é "sua", e o último e é "a".
  es: «-le» anuncia a mãe antes de ela ser citada. Na América Latina os adultos dizem «mamá», onde a Espanha diz "madre".
  de: Um verbo só diz "mandar um oi", com a mãe como objeto direto. Muitas vezes se acrescenta "von mir", da minha parte.
  fr: «Bonjour» vira substantivo, uma coisa que o outro passa adiante por você.
  it: «-mi» aqui significa "por mim", e não "me cumprimente". Um parente no singular leva «tua» sem artigo.
  pt: Nós mandamos «um oi» como quem manda um pacote, e o francês o "passa". Alemão e italiano usam aqui um verbo só para isso.
  ja: O respeitoso «お母さん» se entende como a mãe de quem ouve. Também dá para parar depois de «よろしく».
must-go:
  from: 8f161a
  labels: eu | ter que | ir | agora
  keywords: embora, sair, preciso, pressa, despedida, vou nessa
  glosses: en:have = tenho | to = que | going = ir | de/muss = devo | fr/dois = devo
  en: «Have to» é o nosso "ter que" e aqui não indica posse. Na fala, soa como "hafta", com o h aspirado.
  tr: O turco diz "meu ir é necessário". Aqui «-me-» forma um substantivo, embora seja igual à negação.
  es: «Tengo que» é "tenho que". O «-me» de «irme» transforma "ir" em "ir embora".
  de: «Gehen» espera até o fim. Amigos dizem muito "ich muss los", sem verbo de movimento nenhum.
  fr: Neste sentido, «aller» pede um destino, então «y» ocupa o lugar mesmo que não haja nenhum em mente.
  it: «Ora» é "agora" e também "hora". Na pressa, os italianos dizem "devo scappare", tenho que fugir.
  pt: «Tenho que» tira a obrigação do verbo ter, como inglês e espanhol. E «ir» fica sozinho, sem o pronome que espanhol e francês acrescentam aqui.
  ja: «-なきゃ» significa, na verdade, "se eu não". O resto, "não dá", é omitido na fala informal.
take-care:
  from: edbb61
  labels: cuidar | de | si mesmo
  keywords: cuide-se, fique bem, despedida, cuidado, juízo
  glosses: take = tome | look = olhe | watch = vigie | have = tenha | you = ti | ja/つけて = ponha
  en: «Take care» sozinho é uma despedida leve. Com «of yourself», mostra preocupação de verdade.
  tr: Literalmente, "olhe bem para si". O verbo «bak» significa olhar e também cuidar.
  es: O pronome se cola ao fim do verbo, e basta uma palavra. "Cuidado", da mesma raiz, é o nosso aviso de perigo.
  de: O primeiro «auf» é uma preposição que acompanha «dich». O segundo é a parte destacada de "aufpassen".
  fr: É "toma cuidado de ti". O simples «toi» basta para "ti mesmo".
  it: O italiano "tem" cuidado, e «abbi» é o imperativo irregular de "avere". Uma despedida mais leve é "stammi bene".
  pt: 'No Brasil, «se» pode abrir a frase. O espanhol cola o pronome no fim, como Portugal: "cuida-te".'
  ja: Você diz à pessoa que ponha a atenção no corpo, isto é, na saúde. «気をつけて» sozinho é "tome cuidado".
may-come-in:
  from: 3467db
  labels: poder | eu | entrar
  keywords: licença, bater, porta, permissão, dá licença
  glosses: in = dentro | fr:can = posso | en/May = posso | de/Darf = posso
  en: Entrar é "vir para dentro". O inglês diz «come», e não "go", porque adota o ponto de vista de quem está lá dentro.
  tr: A raiz «gir-» já significa entrar. «-ebil-» serve para permissão e capacidade.
  es: À porta, o espanhol prefere «pasar» a "entrar". A resposta é "pase" ou "adelante".
  de: «Herein-» é "para dentro", visto por quem já está lá. Dito sozinho, responde a uma batida na porta.
  fr: A voz subindo faz a pergunta, e já é educado o bastante. "Puis-je entrer" é mais formal.
  it: «Entrare» é igual ao nosso verbo. Ao entrar em uma casa, os italianos também dizem "permesso?", mesmo quando convidados.
  pt: «Entrar» já traz a direção, que inglês e alemão dizem aqui com "vir" e uma partícula. E respondemos com o verbo, "pode", em vez de "sim".
  ja: Pede-se permissão com "é bom mesmo se eu entrar?". Ao entrar, diga "shitsurei shimasu".
have-seat:
  from: 6c645a
  labels: por favor | sentar-se
  keywords: sentar, cadeira, assento, visita, fique à vontade
  glosses: have = tenha | take = tome | fr:seat = sente | tr/oturun = sente-se
  en: Oferecer «a seat», um assento, soa como convite; "sit down" pode soar como ordem.
  tr: «Buyurun» é o "por favor" de quem oferece, e "lütfen", o de quem pede. «-un» deixa cada imperativo cortês.
  es: Você "toma assento", sem artigo. É um pouco mais formal que "siéntese".
  de: «Platz» com «nehmen» é o jeito cortês de dizer "sente-se". «Platz» sozinho manda o cachorro deitar.
  fr: Como em português, o verbo é reflexivo. «Je vous en prie» é o "por favor" do anfitrião que oferece algo.
  it: Você convida a visita a se acomodar. À porta, «si accomodi» significa "entre".
  pt: Usamos o próprio verbo sentar, com «-se», como o francês. Inglês, espanhol e alemão oferecem aqui um assento.
  ja: «どうぞ» oferece, e «ください» pede. «おかけ» é um "sentar" respeitoso, usado para cadeiras, e não para o chão.
good-trip:
  from: 385900
  labels: boa | viagem
  keywords: bom voo, férias, despedida, vá com cuidado, viajar
  glosses: have = tenha | a = uma
  en: O inglês abre este voto com «have a», tenha uma. "Good trip?" sozinho perguntaria como foi.
  tr: O substantivo cresce de «yol-» (estrada) para «yolcu-» (viajante) e «yolculuk-» (viagem), e ainda ganha plural.
  es: «Viaje» é masculino, como quase todos os nomes em «-aje», ao contrário dos nossos em "-agem". Por isso "bueno" se encurta para «buen».
  de: «Reise» é qualquer viagem mais longa. A quem sai dirigindo, diga "gute Fahrt".
  fr: «Voyage» é masculino, daí «bon». A um motorista se pode dizer "bonne route".
  it: «Buon» e um substantivo fazem votos para quase tudo, como "buon lavoro" a quem vai trabalhar. «Viaggio» é masculino.
  pt: O nosso «viagem» é feminino, daí «boa». Em espanhol, francês e italiano, a palavra é masculina.
  ja: «を» marca a viagem como objeto de um verbo que nunca vem. Amigos costumam acrescentar "ki o tsukete", tome cuidado.
get-well:
  from: 4fd44a
  labels: ficar | bom | logo
  keywords: melhoras, doente, recuperação, sare, hospital, saúde
  glosses: 'get = fique | es/Mejórate = melhore-se : ficar + melhor | pt/Melhore = Melhore : ficar + melhor | de/Werd = fique | ja/なって = fique | tr/iyileş = bom-fique'
  en: Aqui «get» significa "ficar", e «well» é um adjetivo, "saudável".
  tr: «-leş» transforma "bom" em "ficar bom". A frase fixa para qualquer doente é "geçmiş olsun", que seja passado.
  es: 'O verbo vem de "mejor" e aqui leva pronome, ao contrário do nosso. Também se ouve como voto: "que te mejores".'
  de: O alemão acrescenta «wieder», de novo, pois se trata de recuperar a saúde. O voto curto padrão é "gute Besserung", melhoras.
  fr: Um verbo só significa "sarar", e o francês pede que seja depressa. Os cartões dizem "bon rétablissement".
  it: «Guarisci» é o imperativo de "guarire", sarar. «Presto» significa "logo" e "cedo".
  pt: «Melhore» junta "ficar" e "melhor" em um verbo, como o espanhol, mas sem pronome. Inglês e alemão dizem as duas ideias separadas.
  ja: A ordem é "depressa, bom, fique". A quem você conhece menos, diga "odaiji ni", cuide-se bem.
new-year:
  from: d77c15
  labels: feliz | novo | ano
  keywords: réveillon, virada, janeiro, boas festas, meia-noite
  en: O adjetivo vem antes do ano. O dia é "New Year's", mas o cumprimento não tem s.
  tr: É uma frase completa, "que o seu novo ano seja abençoado". A forma curta é "mutlu yıllar", anos felizes.
  es: 'Fica um adjetivo de cada lado do substantivo, como em português. Não esqueça o til de «año»: sem ele, a palavra significa "ânus".'
  de: Diga isto a partir da meia-noite. Nos dias anteriores, os alemães desejam "guten Rutsch", um bom escorregão.
  fr: O francês deseja só um bom ano, e continua desejando por todo o mês de janeiro. Muitas vezes se emenda "et bonne santé".
  it: Segure o n duplo de «anno». O mais curto "buon anno" é o que mais se ouve à meia-noite.
  pt: «Novo» vem depois do substantivo, como em espanhol e italiano. Inglês, alemão e turco dizem "novo ano".
  ja: A frase dá parabéns, por isso espera até 1º de janeiro. Antes disso, diga "yoi otoshi o", tenha um bom ano.
good-luck:
  from: c4d680
  labels: boa sorte | em | a | prova
  keywords: exame, teste, vestibular, torcendo, sucesso, escola
  glosses: good = boa | much = muita | plentiful = farta | es/el = o | fr/l' = o | it/l' = o
  en: Os americanos desejam sorte «on» uma prova; os britânicos dizem muito "in" ou "with".
  tr: Deseja-se sorte farta, e «şans» é o francês "chance". Os professores costumam dizer "başarılar", sucessos.
  es: «En» não se funde com o artigo, ao contrário do nosso "na". Amigos muitas vezes tiram «buena» e desejam só «suerte».
  de: O alemão deseja muita sorte, e não boa sorte. «Glück» também significa felicidade.
  fr: «Chance» aqui é sorte. Quando o esforço conta mais que a sorte, os franceses dizem "bon courage".
  it: Acredita-se que um "buona fortuna" direto dá azar na prova. A resposta tradicional é "crepi", que o lobo morra.
  pt: «Na» funde preposição e artigo, que o espanhol deixa separados. E dizemos «prova» onde inglês, espanhol, francês e italiano dizem aqui "exame".
  ja: O japonês deixa a sorte de fora e torce pelo seu esforço com «頑張って».
very-kind:
  from: 028410
  labels: você | ser | muito | gentil
  keywords: amável, gentileza, atencioso, obrigado, bondoso, elogio
  glosses: you-are = você-é | are = é
  en: Muitas vezes vale por "obrigado". «You're» soa como "your", mas é a contração de "you are".
  tr: A terminação «-siniz» transforma o adjetivo em uma frase inteira. É igual para homem e mulher.
  es: «Usted» leva o verbo na terceira pessoa, como "o senhor". «Muy amable» sozinho é um jeito comum de agradecer.
  de: «Freundlich» serve para simpático e gentil. Vem de "Freund", amigo.
  fr: «Vous êtes» é plural na forma, mas «gentille» fica no singular para uma mulher. Um homem é "gentil".
  it: «Lei» é "ela" e também o tratamento cortês, dito inclusive a homens. «Gentile» não muda com o gênero.
  pt: «Gentil» não muda com o gênero, ao contrário do adjetivo francês. E o nosso «você» serve aqui, onde espanhol, alemão, francês e italiano usam a forma cortês.
  ja: O respeitoso «お-» também pode vir em um adjetivo e aqui mostra que o elogio é para quem ouve.
gift-for-you:
  from: ebd573
  labels: este | presente | ser | para | você
  keywords: lembrancinha, prenda, lembrança, surpresa, aniversário, dar
  en: «For» marca a quem o presente se destina, embora se dê "to" alguém. "Present" serve tão bem quanto «gift».
  tr: «İçin» vem depois da pessoa, e "sen" assume aqui a forma possessiva «senin».
  es: «Regalo» é a palavra normal para presente. Depois de «para», "tú" vira «ti», sem acento.
  de: «Geschenk» vem de "schenken", presentear. Cuidado com o alemão "Gift", que significa veneno.
  fr: A preposição pede a forma tônica «toi», e não "tu" nem "te". «Ce» pode ser "este" ou "esse".
  it: 'Depois de «per», o pronome é «te», e não "ti": o contrário do português. Uma lembrancinha é "un pensiero", um pensamento.'
  pt: «Você» não muda depois de preposição. Em espanhol, alemão, francês, italiano e turco, o pronome usado aqui troca de forma.
  ja: Você diz "isto é um presente" enquanto o estende. Nomear quem recebe não acrescentaria nada.
write-to-me:
  from: b6301a
  labels: escrever | me | quando | você | chegar
  keywords: mensagem, avisa, manda notícias, WhatsApp, chegada
  glosses: es:you-arrive = chegues | it:you-arrive = chegas | tr/yaz = escreva | en/Write = escreva | de/Schreib = escreva | fr/Écris = escreva | en/arrive = chega | de/ankommst = chega | fr/arrives = chega | ja/連絡して = contate
  en: Depois de «when», o presente vale pelo futuro. Os britânicos dizem "write to me", e para mensagem de celular é "text me".
  tr: A terminação «-ınca» significa "quando" e não mostra pessoa nem tempo. A ordem vem por último.
  es: A chegada ainda não aconteceu, por isso «cuando» pede o presente do subjuntivo, «llegues», onde dizemos "chegar".
  de: «Wenn» manda o verbo para o fim, onde «an-» continua preso ao verbo. A vírgula é obrigatória.
  fr: 'A fala do dia a dia usa o presente, «arrives». O francês formal põe o futuro depois de «quand»: "tu arriveras".'
  it: «Scrivimi» serve para mensagens e cartas. O presente simples «arrivi» basta para o futuro.
  pt: Depois de «quando», «chegar» é futuro do subjuntivo, como "vier". Nenhuma das outras sete frases usa esse tempo.
  ja: «-たら» significa "depois que isso acontecer". «連絡して» pede notícias por qualquer meio, em geral uma mensagem.
to-your-health:
  from: bbfb9a
  labels: a (preposição) | sua | saúde
  keywords: brinde, tim-tim, brindar, bebida, comemorar
  glosses: your = sua | de:your = seu | to-the = à
  en: «To» é o que sobrou de "eu bebo a". O brinde do dia a dia é "cheers".
  tr: Três palavras nossas cabem em uma, na ordem inversa. O k de "sağlık" vira ğ antes da terminação.
  es: Como em português, «salud» sozinho é o brinde usual e também o que se diz a quem espirra.
  de: Bebe-se "sobre" o bem-estar de alguém. "Gesundheit", a palavra comum para saúde, é o que se diz depois de um espirro.
  fr: Encurta-se para «santé» ou "à la vôtre", à sua. Olhe nos olhos da pessoa ao brindar.
  it: «Alla» contém o artigo que acompanha aqui o possessivo. Entre amigos, o brinde é "cin cin", o nosso tim-tim.
  pt: «À» guarda um artigo antes do possessivo, como em italiano. Espanhol e francês usam só a preposição.
  ja: O brinde termina em «乾杯», que se escreve "secar o copo". O respeitoso «ご-» mostra que a saúde é de outra pessoa.
congrats-wedding:
  from: 455698
  labels: parabéns | por | seu | casamento
  keywords: felicidades, noivos, noiva, noivo, casar, matrimônio
  glosses: for = por
  en: Como cumprimento, «congratulations» é plural, como "parabéns", e pede «on» antes do evento. Amigos o cortam para "congrats".
  tr: O objeto da felicitação é o próprio casamento. Os convidados costumam acrescentar "mutluluklar", felicidades.
  es: «Felicidades» vale pelo nosso "parabéns", e «boda» é a festa de casamento. Boa parte da América do Sul diz "felicitaciones", e a Espanha, "enhorabuena".
  de: «Hochzeit» é formado de "alto" e "tempo". Em um cartão, ponha "herzlichen", cordial, antes de «Glückwunsch».
  fr: «Mariage» é a cerimônia e a vida a dois, como "casamento". «Votre» serve para uma pessoa ou para o casal.
  it: «Auguri» são votos para o que vem pela frente. Para falar aos dois noivos, troque «Suo» por "vostro".
  pt: «Parabéns» nasceu de "para bem" e não tem parente nas outras sete frases. O nosso «casamento» é festa e vida a dois, que inglês, espanhol e alemão separam.
  ja: O honorífico «ご-» faz o papel de "seu". Costuma ir em palavras de origem chinesa; as nativas costumam levar "o".
yes-please:
  from: c24ece
  labels: sim | por favor
  keywords: aceito, quero, claro, pode ser, aceitar
  en: «Please» serve para aceitar uma oferta, além de pedir. Um «yes» sozinho pode soar seco.
  tr: «Lütfen» vem de "lütuf", gentileza. Comida ou chá muitas vezes se aceitam com "alırım", eu pego.
  es: «Sí» precisa do acento, pois "si" sem ele significa "se".
  de: «Bitte» sozinho aceita uma oferta, e "danke" sozinho muitas vezes a recusa. Um sim mais caloroso é "ja, gern".
  fr: «S'il vous plaît» é uma oração inteira; a um amigo se diz "s'il te plaît". Também se aceita com "volontiers", com prazer.
  it: Os italianos aceitam uma oferta com «grazie», obrigado. "Per favore" é mais para o que você mesmo pede.
  pt: 'Muitas vezes dispensamos o «sim»: à pergunta "quer?" costumamos responder "quero", repetindo o verbo.'
  ja: «お願いします» é um verbo humilde, "faço um pedido". Ao contrário de "kudasai", já é uma resposta completa.
no-thank-you:
  from: f7594b
  labels: não | obrigado
  keywords: recusar, obrigado, dispenso, não quero, agradeço
  glosses: thank = agradeço | tr/teşekkür = agradecimento
  en: O agradecimento é pela oferta que você recusa. "No, thanks" é mais informal.
  tr: «Hayır» pode soar ríspido, por isso muita gente recusa só com «teşekkür ederim» e a mão no peito.
  es: «No» responde e nega o verbo, como o nosso "não". Diante de uma oferta, «gracias» sozinho pode ser aceitação ou recusa, conforme o tom.
  de: «Nein» é a resposta "não". Dentro da frase, nega-se com "nicht" ou "kein".
  fr: «Merci» sozinho, com um leve balançar de cabeça, também recusa. Para aceitar, não deixe de dizer "oui".
  it: «Grazie» acompanha o sim e o não, por isso a primeira palavra decide. Antes de verbo, "não" é "non".
  pt: O mesmo «não» responde e nega o verbo, ao contrário do inglês e do alemão. E, destas oito frases, só a nossa, com «obrigada», mostra o gênero de quem fala.
  ja: Recusa-se dizendo que está bem como está. «結構です» é firme, e "daijōbu desu" é mais suave.
glad-you-came:
  from: 0dac05
  labels: eu | estar | feliz | que | você | vir
  keywords: que bom, contente, visita, bem-vindo, veio, alegria
  glosses: de:are = é | fr:are = seja | it:are = seja | you-have = tenha | become = ficar | de/bin = estou | fr/suis = estou | es/venido = vindo | de/gekommen = vindo | fr/venu = vindo | it/venuto = vindo
  en: '«That» liga o sentimento ao motivo, sem subjuntivo. Na fala, muitas vezes cai: "I''m glad you came".'
  tr: O motivo vem primeiro, em uma palavra. «-diğ-» faz o papel de "que" ao transformar o verbo em substantivo, "o seu ter vindo".
  es: É a sua vinda que me alegra. Depois de um sentimento, «que» pede o subjuntivo «hayas», com "haver" no lugar do nosso "ter".
  de: «Dass» manda o auxiliar «bist» lá para o fim. O anfitrião muitas vezes começa só com "schön, dass", que bom que.
  fr: Depois de um sentimento, «que» pede o subjuntivo «sois». Uma mulher diz "contente", e para uma visita mulher se escreve "venue".
  it: «Che» traz o subjuntivo «sia», que também serve para "eu" e "ele", por isso «tu» fica. As formas femininas são "contenta" e "venuta".
  pt: Aqui «que» traz o subjuntivo, «tenha», como em espanhol, francês e italiano. Inglês e alemão ficam no indicativo.
  ja: O motivo vem primeiro, ligado ao sentimento pelo último «-て». «-くれ-» mostra que a vinda foi uma gentileza para quem fala.
