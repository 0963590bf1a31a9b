coffee-please:
  labels: ben | istemek | bir | kahve | lütfen
  en: İngilizce, isteği "would like" (isterdim) kalıbının kısası olan «'d like» ile yumuşatır. "I want" (istiyorum) kaba kaçar.
  tr: Fiil nesneden sonra gelir, «-um» eki de "ben" demektir. «Bir» hem belirsiz tanımlık hem sayıdır.
  es: «Quisiera», "istemek" fiilinin yumuşatılmış biçimidir. Fiilin çekimi zamirin yerini tutar.
  de: Almancada sipariş «hätte gern», yani "seve seve sahip olurdum" ile verilir. «Einen», kahvenin nesne olduğunu gösterir.
  fr: Koşul kipindeki «voudrais» isteği kibarlaştırır. "Lütfen" ise kalıplaşmış tam bir cümleciktir.
  it: «Vorrei» tek başına "isterdim" demektir, "ben" de içindedir. «Un caffè» isterseniz espresso gelir.
  pt: Geçmiş zamandaki «queria» isteği yumuşatır. Brezilyalılar «eu» zamirini çoğu zaman söyler.
  ja: Önce istenen şey, sonra adedi gelir. «お願いします» hem "istiyorum" hem "lütfen" yerine geçer.
no-meat:
  labels: ben | olumsuzluk | yemek | et
  en: İngilizcede olumsuzluk sözcüğü "not", yardımcı fiil "do" ile kullanılır. Bu fiil cümleye kendinden bir anlam katmaz.
  tr: Tek sözcükte «ye-» (kök), «-mi-» (olumsuzluk), «-yor-» (şimdiki zaman) ve «-um» (ben) bir aradadır.
  es: «No» fiilin hemen önünde durur, «-o» eki de "ben" demektir.
  de: Almanca fiili değil, «kein» ile ismi olumsuz yapar. "Sıfır et yiyorum" demek gibidir.
  fr: «Ne» ve «pas» fiili iki yandan sarar, konuşmada «ne» sık sık düşer. Olumsuz cümlede "de la" kısalıp «de» olur.
  it: «Non» fiilden önce gelir. Fiilin eki sayesinde zamire gerek kalmaz.
  pt: «Não» fiilden önce gelir. Brezilya'da «carne» çoğu zaman kırmızı et demektir, bu yüzden tavuğu ayrıca belirtin.
  ja: «-ません» kibar olumsuzluk ekidir. «は», eti yediğiniz öteki şeylerden ayırır.
bring-check:
  labels: -ebilmek | siz | getirmek | belirli tanımlık | hesap
  en: Bir şeyi yapıp yapamayacağını sormak rica yerine geçer. Hesaba Amerikalılar «check», Britanyalılar "bill" der.
  tr: «-ebil-» yeterlik ekidir. "Hesap" sözcüğünün p sesi, nesneyi belirli kılan ekten önce yumuşayıp b olur.
  es: «Puede», kibar "usted" (siz) ile kullanılan biçimdir. «Cuenta», Türkçedeki gibi banka hesabı anlamına da gelir.
  de: «Können» soruyu açar ve «bringen» fiilini en sona gönderir. Kısaca "Zahlen, bitte" de denir.
  fr: Restoranda «l'addition», yani "toplama" istenir. Otel hesabına ise "la note" denir.
  it: «Può», kibar "siz" için kullanılan üçüncü kişi biçimidir. Hesap, siz istemeden pek gelmez.
  pt: Sözcükler düz cümledeki gibi dizilir, soruyu ses tonunuz belli eder. «A», dişil belirli tanımlıktır, "bir" demek değildir.
  ja: Hesabı rica edip edemeyeceğinizi sorarsınız. Getirmekten söz edilmez, ödeme de çoğu zaman kapının yanındaki kasada yapılır.
where-station:
  labels: nerede | olmak | belirli tanımlık | istasyon
  en: Soru sözcüğü başa gelir, fiil de öznesinin önüne geçer.
  tr: Türkçede belirli tanımlık yoktur, burada "olmak" fiiline de gerek kalmaz. «Nerede», yanıtın geleceği yerde durur.
  es: Yer bildirirken "es" değil, «está» kullanılır. Yazıda sorular ters soru işaretiyle başlar.
  de: Sözcük sırası İngilizcedekiyle aynıdır. «Bahnhof» tek başına tren istasyonu demektir ve eril olduğu için «der» alır.
  fr: «Gare» tren istasyonu, yani gardır. Fransızcada "station" ise metro durağıdır.
  it: «È» öncesinde "dove" (nerede) son ünlüsünü yitirir ve ikisi tek sözcük gibi söylenir.
  pt: Yeri hiç değişmeyen şeyler için «fica» kullanılır, düz anlamı "kalır"dır.
  ja: Önce konuyu söyler, sonra sorunuzu sorarsınız. Japoncada tanımlık yoktur.
lost-passport:
  labels: ben | kaybetmek | benim | pasaport
  en: İngilizcede pasaportun kime ait olduğu, apaçık olsa bile söylenir. «Lost», "lose" (kaybetmek) fiilinin düzensiz geçmiş biçimidir.
  tr: Cümlede iki kez geçersiniz, ikisinde de ek olarak. İsimdeki «-um-» "benim", fiildeki «-m» ise "ben" demektir.
  es: Vurgulu «-í» hem "ben" hem geçmiş zaman anlamı taşır. "Se me perdió el pasaporte" derseniz suç pek sizde değilmiş gibi olur.
  de: Konuşma dilinde geçmiş zaman iki parçalıdır. «Habe» ikinci sırada durur, «verloren» en sonda bekler.
  fr: «Ai perdu» hem eski bir kaybı hem de az önce olanı anlatır. «Mon», sahibi kim olursa olsun pasaporta uyduğu için erildir.
  it: Sahibi belliyse İtalyanca yalnızca «il» tanımlığını kullanır, "benim" demez.
  pt: Tek sözcüklük geçmiş zaman «perdi», az önce olanlar için de kullanılır. Portekiz'de tanımlık eklenip "o meu passaporte" denir.
  ja: Ne "ben" ne de "benim" söylenir. Başkasını anmadıkça kaybedenin de pasaportun sahibinin de siz olduğu anlaşılır.
want-ticket:
  labels: ben | istemek | satın almak | bir | bilet
  en: «To» yalnızca iki fiili bağlar. «Ticket» hem tren, uçak ve gösteri bileti hem de park cezası demektir.
  tr: Bilet başta, istemek en sonda gelir. «Almak» hem "eline almak" hem "satın almak" demektir.
  es: Meksika'da genellikle «boleto» denir. Yolculuk biletine Güney Amerika'nın büyük bölümünde "pasaje", İspanya'da "billete" denir.
  de: «Möchte», «kaufen» fiilini sona gönderir. «Fahrkarte» tren ve otobüs biletidir, uçak ya da müze için kullanılmaz.
  fr: «Billet» tren ya da uçak biletidir. Küçük otobüs ya da metro biletine "un ticket" denir.
  it: Gişede «vorrei» (isterdim), düz "voglio" (istiyorum) sözünden daha naziktir. İkinci fiil, araya sözcük girmeden gelir.
  pt: Brezilya'da «passagem» yolculuk, "ingresso" gösteri biletidir. Portekiz'de ikisine de "bilhete" denir.
  ja: İstek, "satın almak" fiilinin gövdesine gelen «-たい» ekiyle anlatılır. Bu ek düz cümlede konuşanın kendi isteğini bildirir.
call-tomorrow:
  labels: -ebilmek | sen | aramak | ben | yarın
  en: «Could» başa gelince cümle soru olur. Bu sözcük, yine "-ebilmek" anlamındaki "can" fiilinden daha naziktir.
  tr: «-abil-» yeterlik ekidir. Soru eki ayrı yazılır ve "sen" anlamındaki kişi ekini alır.
  es: «Podrías» fiilinin eki "sen" demektir, «-me» (beni) ise mastara bitişir.
  de: Arkadaşlar arasında düz bir soru rica sayılır. "Anrufen" fiili «rufst» ve «an» diye ikiye ayrılır, "könntest du" ile kullanılınca bölünmez.
  fr: Yer değiştiren fiil ile özne kısa çizgiyle bağlanır. «M'» (beni), bağlı olduğu fiilin önüne gelir.
  it: Mastar, sonundaki e harfini atıp «-mi» (beni) ekini alır. "Mi potresti chiamare" de aynı ölçüde doğrudur.
  pt: Sıra düz cümledeki gibidir, soruyu yalnızca ses tonunuz belli eder. Portekiz'de "ligar-me" denir.
  ja: Aranma iyiliğini görüp göremeyeceğinizi sorarsınız. Kimin kimi arayacağını «もらえる» belli eder.
work-from-home:
  labels: ben | çalışmak | -den | ev
  en: «Home» burada ne "the" tanımlığını ne de "my" (benim) sözcüğünü alır. Geniş zaman, bunun olağan düzeniniz olduğunu gösterir.
  tr: Çıkış noktasını bildiren «-den» eki ismin ardından gelir. İki sözcük dört kavram taşır, sıra da İngilizcedekinin tam tersidir.
  es: Tanımlıksız «casa» kendi eviniz demektir. «Trabajo» isim olarak "iş" anlamına da gelir, ama burada "çalışıyorum" demektir.
  de: «Von» ve «aus», "evde" anlamındaki «zu Hause» sözünü iki yandan sarar. Birçok kişi "ich arbeite im Homeoffice" der.
  fr: «Chez» "birinin evinde" demektir, bu yüzden ardından bir kişi gelmelidir. Uzaktan çalışmanın adı "le télétravail"dır.
  it: «Da casa» tanımlık gerektirmez. İtalyanlar uzaktan çalışmaya İngilizce sözcüklerle "smart working" de der.
  pt: Tanımlıksız «casa» kendi evinizdir, "da casa" ise "o evden" demek olur. Brezilyalılar "faço home office" de der.
  ja: Evden değil, evde çalışırsınız, çünkü «で» eylemin geçtiği yeri gösterir. «しています» süregelen bir düzeni anlatır.
have-question:
  labels: ben | sahip olmak | bir | soru
  en: İngilizcede soruya önce «have» ile "sahip olur", sonra onu "ask" ile sorarsınız. Soru için "make" (yapmak) kullanılmaz.
  tr: Günlük Türkçede sahiplik ayrı bir fiille anlatılmaz. Sorunun var olduğu söylenir, sahibini de «-m» eki gösterir.
  es: Sorduğunuz şey «pregunta» olur. İngilizce "question" sözcüğüne benzeyen "cuestión" ise konu ya da mesele demektir.
  de: İngilizceyle sözcüğü sözcüğüne aynıdır. Daha çekingen bir ton için «habe» yerine "hätte" deyin, "bir sorum olacaktı" gibi.
  fr: «Question» İngilizcedeki gibi yazılır, ama baştaki qu, k diye okunur. Soru sormaya "poser une question" denir.
  it: «Domanda», İngilizce "demand" (talep) sözcüğüne benzer ama sıradan bir sorudur. İş başvurusu anlamına da gelir.
  pt: «Pergunta» her türlü sorudur. Brezilyalılar bir şeyi anlamadıklarında çoğu zaman "uma dúvida", yani bir kuşkuları olduğunu söyler.
  ja: Soru öznedir ve Türkçedeki gibi yalnızca "var" denir. «質問», bir mi yoksa birkaç mı sorunuz olduğunu belli etmez.
miss-you:
  labels: ben | özlemek | sen
  en: Türkçedeki gibi, özleyen kişi özne, özlenen kişi nesnedir.
  tr: Türkçe, çoktan içe yerleşmiş bir duygu için geçmiş zaman kullanır. Sondaki «-m» "ben" demektir.
  es: Nesne olan «te» (seni) fiilden önce gelir. İspanya'da "te echo de menos" sözünü duyarsınız.
  de: İngilizcedeki gibi kurulur. Aynı ölçüde yaygın olan "du fehlst mir" ise Fransızcadaki gibi rolleri değiştirir.
  fr: Roller değişir, özlenen kişi özne olur. "Je te manque", "beni özlüyorsun" demektir.
  it: Özlenen kişi öznedir, bu yüzden «manchi» fiilinin eki "ben" değil, "sen" demektir.
  pt: Birinin eksikliğini hissedersiniz. Anlam «sinto» ile «falta» arasında paylaşılır, ortalarına da "senin" girer.
  ja: Japonca "görüşmek istiyorum" der, iki kişi de bağlamdan anlaşılır.
love-you:
  labels: ben | sevmek | sen
  en: Aynı üç sözcük sevgiliye de, anne babaya da, yakın arkadaşa da söylenir. Aynı fiil pizza için bile kullanılır.
  tr: «Seni» başta, "ben" ise «-um» eki olarak en sonda gelir. Sevgi, şimdiki zaman eki «-iyor-» ile anlatılır.
  es: «Te amo» derin sevgi içindir. "Te quiero" daha hafiftir, arkadaşlara da söylenir. İspanya'da çiftler de çoğunlukla onu kullanır.
  de: Bu söz çoğunlukla sevgiliye ya da eşe saklanır. Aileye ve arkadaşlara daha çok "ich hab dich lieb" denir.
  fr: Nesne olan «t'» (seni) fiilden önce gelir. "Bien" eklenirse anlam zayıflar ve "seni sempatik buluyorum" olur.
  it: «Ti amo» romantiktir. İtalyanlar aileye ve arkadaşlara "ti voglio bene", yani "senin iyiliğini istiyorum" der.
  pt: Brezilyalılar "você" diye seslendikleri kişiler için bile «te» kullanır. Portekiz'de bu zamir fiilden sonra gelir, "amo-te" denir.
  ja: İki kişi de anılmaz. Bu ağır bir sözdür ve seyrek söylenir. Çiftler daha çok "daisuki" (çok hoşlanıyorum) der.
very-happy:
  labels: ben | olmak | çok | mutlu
  en: «Happy» hem anlık bir sevinci hem de mutlu bir yaşamı anlatır.
  tr: «-yum» eki doğrudan sıfata gelir ve ayrı bir fiil olmadan onu "ben" öznesinin yüklemi yapar.
  es: «Estoy» şu anki ruh hâlinizi bildirir. "Soy muy feliz" ise hayatta mutlu olduğunuzu anlatır.
  de: «Glücklich» derin bir mutluluktur. Güzel bir haber alan Almanlar "ich freue mich sehr" (çok sevindim) der.
  fr: «Heureuse», konuşanın kadın olduğunu gösterir. Erkek "heureux" der.
  it: «Felice» kadın ve erkek için aynıdır. «Molto» yerine bir ek de getirilebilir, o zaman kadın "felicissima", erkek "felicissimo" der.
  pt: «Estou», "olmak" fiilinin ruh hâlleri için kullanılan karşılığıdır. Brezilya'da günlük konuşmada kısalıp "tô" olur.
  ja: «嬉しい» anlık bir sevinçtir ve fiil gerektirmez. Kalıcı mutluluk için başka bir sözcük, "shiawase" kullanılır.
your-name:
  labels: ne | olmak | siz | ad
  en: İngilizce de Türkçe gibi "ad" ismiyle sorar, ama soru sözcüğü başa geçer.
  tr: «-ınız» eki kibarca "sizin" demektir. Ayrı bir "olmak" fiiline gerek yoktur.
  es: İspanyolca kendinizi nasıl adlandırdığınızı sorar. Bir çocuğa ya da yaşıtınıza "¿cómo te llamas?" deyin.
  de: «Heißen» tek başına "adı olmak" anlamına gelen bir fiildir. Kibar «Sie» her zaman büyük harfle başlar.
  fr: İlk «vous» "kendinizi" demektir. İkincisi öznedir ve soru sormak için fiilin arkasına geçmiştir.
  it: Kibar "siz" için üçüncü kişi kullanılır, bu yüzden cümle "onun adı ne?" anlamına da gelebilir.
  pt: Portekizce "ne" yerine "hangisi" diye sorar, iyelik sözcüğünün önüne de çoğu zaman tanımlık koyar.
  ja: Saygı öneki «お-» adın size ait olmadığını gösterir, bu yüzden "sizin" denmez. «か», Türkçedeki "mi" gibi soru bildirir.
speak-english:
  labels: siz | konuşmak | İngilizce
  en: «Do» burada bir anlam taşımaz. Yalnızca düz cümleyi soruya çevirmek için başta durur.
  tr: Türkçede genellikle bir dili bilip bilmediğiniz sorulur. «Musunuz», soru ekini kibar "siz" ile birleştirir.
  es: «-a» eki kibar "siz" anlamını verir, bu yüzden "usted" söylenmeyebilir. Dil adları küçük harfle yazılır.
  de: Soru sormak için fiili başa almak yeter. İngilizcedeki "do" gibi bir yardımcı fiile ya da soru ekine gerek yoktur.
  fr: Fiil ile özne yer değiştirir ve kısa çizgiyle bağlanır. Rahat konuşmada "vous parlez anglais ?" de duyarsınız.
  it: Yabancılara «parla», arkadaşa "parli" denir. Soru olduğu yalnızca ses tonundan anlaşılır.
  pt: Sözcükler düz cümle sırasında kalır. «Você» "sen" ya da "siz" demektir, ama fiili "o" ile aynı biçimde çekilir.
  ja: «話せます» fiilin "-ebilmek" biçimidir, yani beceriyi sorarsınız. «-語» eki, Türkçedeki "-ce" gibi dil adı yapar.
where-from:
  labels: nere | olmak | siz | -li, -den
  en: «Where» başa geçer ve "-den" anlamındaki «from» edatını sonda tek başına bırakır.
  tr: Bütün soru tek sözcüktedir, «nere-» yeri, «-li-» kökeni, «-siniz» kişiyi bildirir. Yanıt da "İzmirliyim" gibi tek sözcük olabilir.
  es: Edat, «dónde» sözcüğünün önünde kalmalıdır. Köken için «es» kullanılır, "está" asla kullanılmaz.
  de: Almanca nereden geldiğinizi sorar. «-her», "nerede" anlamındaki «wo-» sözcüğüne konuşana doğru hareket anlamı katar.
  fr: Fransızca "gelmek" fiilini kullanır. "De" (-den), «où» öncesinde kısalıp «d'» olur. Yanıt "je viens de" diye başlar.
  it: İtalyancada bir yerin insanı olursunuz ve yanıtta çoğunlukla şehir söylenir, "sono di Roma" (Romalıyım) gibi. «Lei» kibar "siz"dir.
  pt: «De onde» (nereden) ikilisi soruyu birlikte açar. Brezilya'da özne fiilin önünde kalır.
  ja: Kişinin memleketinin neresi olduğunu sorarsınız. Düz anlamı "hangi yön" olan «どちら», "doko" (nere) sözcüğünün daha kibarıdır.
headache:
  labels: ben | sahip olmak | baş | ağrı
  en: İngilizce, organı ve ağrıyı tek isimde birleştirir, onu da «a» (bir) ile sayar.
  tr: Özne baştır. Siz cümlede yalnızca "benim" anlamındaki «-ım» ekiyle yer alırsınız.
  es: Baş size ağrı verir. Kimin başı olduğunu «me» zaten söylediği için "benim" yerine «la» tanımlığı kullanılır.
  de: Tek bir birleşik sözcük «Kopf-» (baş) ile «-schmerzen» (ağrılar) parçalarını birleştirir ve genellikle çoğul kullanılır.
  fr: Fransızcada "başta ağrım var" denir. Başka bir ağrıyı anlatmak için organın adını değiştirin.
  it: Önce ağrı söylenir, «di» de ağrının yerini ekler.
  pt: Brezilya'da bir rahatsızlık genellikle «estou com», yani "ile birlikteyim" kalıbıyla anlatılır.
  ja: «痛い» bir sıfattır ve tek başına "ağrıyor" anlamını verir. «です» burada yalnızca kibarlık katar.
need-doctor:
  labels: ben | ihtiyaç duymak | bir | doktor
  en: «Need» nesnesini edatsız, doğrudan alır. «Doctor» hem erkek hem kadın için kullanılır.
  tr: Türkçe, ihtiyacınızın var olduğunu söyler. İhtiyaç duyulan şey yönelme eki «-a» alır.
  es: «Médico» mesleğin adıdır. Doktora seslenirken "doctor" ya da "doctora" deyin.
  de: «Arzt» mesleğin adıdır, "Doktor" ise daha çok bir unvandır. Kadın doktora "Ärztin" denir.
  fr: Fransızcada bir şeye "ihtiyaç sahibi" olursunuz. «Médecin» hekim, "médecine" ise tıp demektir.
  it: «Bisogno» (ihtiyaç) isim olduğu için «ho» (sahibim) fiiline dayanır. "Mi serve un medico" sözünü de duyarsınız.
  pt: «Preciso» isimden önce «de» alır. Fiilden önce ise Brezilyalılar bunu kullanmaz.
  ja: Bir doktora muayene olmak istediğinizi söylersiniz, isteği «-たい» bildirir. Birebir karşılığı "isha ga hitsuyō desu" daha resmî kaçar.
not-feel-well:
  labels: ben | olumsuzluk | hissetmek | iyi
  en: «Well» burada "sağlıklı" anlamında bir sıfattır. «Feel» fiilinin yanında "kendimi" demek gerekmez.
  tr: Hissetmek fiili burada «kendimi» nesnesini alır. Olumsuzluğu, fiilin ortasındaki küçücük «-mi-» taşır.
  es: «Me siento» hem "hissediyorum" hem "oturuyorum" demek olabilir. «Bien» ile birlikte nasıl hissettiğinizi anlatır.
  de: Fiil «mich» (kendimi) ister, «nicht» de ikisinin ardından gelir. "Mir geht es nicht gut" da aynı ölçüde yaygındır.
  fr: «Ne» ve «pas» hem zamiri hem fiili arasına alır. «Me» olmazsa fiil çoğu zaman "kokmak" ya da "koku almak" demektir.
  it: «Mi» sözcüğünü atlamayın. Onsuz "non sento bene", "iyi duymuyorum" demektir.
  pt: Brezilyalılar o an nasıl hissettiklerini sürerlik bildiren biçimle anlatır. Portekiz'de "não me sinto bem" denir.
  ja: Özne histir ve iyi olmadığı söylenir. "Ii" (iyi) sıfatı, «-ない» ekinden önce «よく-» olur.
embarrassed:
  labels: ben | olmak | utanmış
  en: «Embarrassed», İspanyolcada "hamile" demek olan "embarazada" sözcüğüne benzer.
  tr: Geçmiş zamandaki tek bir fiil, duygunun sizi sardığını anlatır. Kadın için de erkek için de aynıdır.
  es: İngilizce "embarrassed" sözcüğüne aldanıp "embarazada" demeyin, o "hamile" demektir. Erkek "avergonzado" der.
  de: Durum size utanç verir. «Peinlich», İngilizce "painful" (acı veren) sözcüğüne benzer ama utançla ilgilidir.
  fr: Günlük dilde «gênée» kullanılır. Erkek "gêné" yazar, okunuşu aynıdır.
  it: İspanyolca "embarazada" (hamile) sözcüğünün aksine «imbarazzata» gerçekten "utanmış" demektir. Erkek "imbarazzato" der.
  pt: Sözcük "vergonha" (utanç) isminden gelir. İngilizce "embarrassed" gibi duran "embaraçado", Brezilya'da çoğu zaman "dolaşık" demektir. Erkek "envergonhado" der.
  ja: Tek bir sıfat hem "utanmış" hem "utanç verici" anlamına gelir. Konuşanın kastedildiği bağlamdan anlaşılır.
this-is-poison:
  labels: olumsuzluk | dokunmak | o (nesne) | o (özne) | olmak | zehir
  en: Emirde bile olumsuzluk sözcüğü "not" için "do" gerekir. «Poison» Almancada "Gift" olur, İngilizce "gift" (hediye) ile karıştırmayın.
  tr: Yalın kök «dokun-» tek başına emirdir, «-ma» eki onu yasağa çevirir.
  es: «Veneno», İngilizce "venom" gibi yalnızca hayvan zehri değil, her türlü zehirdir. «No» gelince "toca" emri «toques» olur.
  de: «Gift», İngilizce "gift" (hediye) sözcüğüne benzer ama "zehir" demektir. Hediyeye "Geschenk" denir.
  fr: «Poison» sözcüğündeki s, z diye okunur. S sesiyle söylerseniz "poisson", yani balık demiş olursunuz.
  it: Arkadaşınıza bir şeyi yasaklamak için «non» ile mastarı kullanın. Nesne olan «-lo» mastarın sonuna eklenir.
  pt: Bir şeye dokunmak "em" (içinde) edatıyla söylenir, "em" ile "isso" da kaynaşıp «nisso» olur. Özenli yazıda "não toque" kullanılır.
  ja: «-ないで» eki bir şeyin yapılmamasını ister, «よ» da uyarıyı pekiştirir. Ne "ona" ne de "o" söylenir.
water-is-hot:
  labels: belirli tanımlık | su | olmak | sıcak
  en: «Hot» sözcüğünün karşıtı "cold" (soğuk), İtalyanca "caldo" (sıcak) sözcüğüne tehlikeli ölçüde benzer.
  tr: Bunu cümle yapan yalnızca sözcük sırasıdır. Sırayı değiştirip "sıcak su" derseniz cümle değil, tamlama olur.
  es: «Agua» dişildir, ama vurgulu a ile başladığı için «el» alır. İtalyancada "sıcak" demek olan "caldo", İspanyolcada et suyudur.
  de: «Heiß» gerçekten çok sıcak su içindir. Musluktan akan sıcak suya genellikle "warmes Wasser" denir.
  fr: «Chaude» hem hafif sıcağı hem çok sıcağı anlatır. C yazan musluk sıcak, F yazan soğuktur.
  it: «Calda», İngilizce "cold" (soğuk) sözcüğüne benzer ama "sıcak" demektir. Soğuk suya "acqua fredda" denir.
  pt: «Está» suyun şu anki durumunu bildirir. "É quente" ise kaplıca suyu gibi her zaman sıcak olan suyu anlatır.
  ja: Isıtılmış suyun «お湯» diye ayrı bir adı vardır. Su için olağan sözcük "mizu", soğuk suyu düşündürür.
how-are-you:
  labels: merhaba | nasıl | olmak | siz
  en: Bu, sorudan çok bir selamdır. Beklenen yanıt kısa bir "fine, thanks" (iyiyim, teşekkürler) olur.
  tr: Kibar "siz" eki «-sınız» doğrudan soru sözcüğüne gelir. Arkadaşa "nasılsın" denir.
  es: Ters soru işareti yalnızca soru olan bölümün başına konur. Arkadaşınıza bir s ekleyip "¿cómo estás?" deyin.
  de: Almanca "size nasıl gidiyor" diye sorar. Bu gerçek bir sorudur, gerçek bir yanıta hazır olun.
  fr: Fransızca "nasıl gidiyorsunuz" diye sorar. Dükkânda bile her şeyden önce «bonjour» demeniz beklenir.
  it: Hâl hatır için "essere" değil, "stare" fiili kullanılır. «Salve», "ciao" diyemeyeceğiniz kişiler için güvenli bir selamdır.
  pt: Bu soruda özne fiilin önünde kalır. Brezilyalılar arkadaş arasında "oi, tudo bem?" der.
  ja: Bu, "iyi misiniz?" anlamında bir evet-hayır sorusudur. Her gün değil, bir süredir görmediğiniz kişiye sorulur.
thanks:
  labels: teşekkürler
  en: Çoğul bir isimdir ve "thank you" sözünden biraz daha samimidir.
  tr: İngilizcedeki "thanks" gibi çoğul bir isimdir, «-ler» ekini alır.
  es: Her zaman çoğuldur ve kim söylerse söylesin değişmez.
  de: Aslı "ich danke" (teşekkür ederim) sözüdür. Bir ikrama yanıt olarak "hayır, teşekkürler" anlamına gelebilir.
  fr: İngilizce "mercy" (merhamet) ile akrabadır. Bir ikrama yanıt olarak "hayır, teşekkürler" anlamına gelebilir.
  it: Bu sözcük, "grazia" (lütuf) isminin çoğuludur. Sondaki e harfini yutmadan söyleyin.
  pt: Konuşanı niteler, bu yüzden erkek «obrigado», kadın "obrigada" der.
  ja: Eskiden "ender" anlamına gelen bir sözcükten gelir. Yabancılara ve üstlerinize söylerken "gozaimasu" ekleyin.
glad-to-meet:
  labels: ben | olmak | memnun | tanışmak | siz
  en: «Meet» burada yalnızca ilk tanışma içindir. Yeniden karşılaşınca "glad to see you" (sizi gördüğüme sevindim) deyin.
  tr: Tek bir uzun sözcük koca bir yan cümlenin işini görür, memnuniyet de geçmiş zamanla anlatılır. «Memnun oldum» çoğu zaman tek başına söylenir.
  es: Kadın "encantada" der. «-lo», bir erkeğe kibarca "sizi" demektir. Karşınızdaki kadınsa "conocerla" denir.
  de: Biriyle tanışmak, onu "tanımayı öğrenmek"tir. Mastarı cümleye bağlayan «-zu-», fiilin ortasına girer.
  fr: «Vous» mastardan önce gelir. Kadın "ravie" yazar. Tek sözcükle "enchanté" de denir.
  it: «-la», hem erkeğe hem kadına kibarca "sizi" demektir. Kadın "lieta" der. Herkes kısaca "piacere" de diyebilir.
  pt: «Prazer» (zevk) ismi "memnun oldum" yerine geçer ve çoğu zaman tek başına söylenir. Daha resmîsi "prazer em conhecê-lo" olur.
  ja: Türkçedeki gibi önce neden, sonra duygu gelir. İlk tanışma genellikle "hajimemashite" ile başlar.
find-restroom:
  labels: ben | aramak | belirli tanımlık | tuvalet
  en: «For», "bakmak" fiilini "aramak" yapar. Amerikalılar burada "toilet" demekten kaçınır, Britanyalılar ise rahatça söyler.
  tr: Tanımlık yoktur, ama «-i» eki belirli bir tuvaleti kastettiğinizi gösterir. Ek olmazsa herhangi bir tuvalet işinizi görür.
  es: «Busco», İngilizcedeki "for" gibi bir edat istemez. İçinde banyo olmasa da tuvalete «el baño» denir. İspanya'da "los aseos" da kullanılır.
  de: Açıkça «Toilette» demek hiç kaba değildir. "Badezimmer" diye sorarsanız banyo yapmak istediğiniz sanılabilir.
  fr: Fransa'da «les toilettes», tek bir tuvalet olsa bile çoğuldur.
  it: «Cerco» nesnesini edatsız alır. «Bagno» sözcüğündeki gn, "banyo"daki ny gibi okunur.
  pt: «Procurando», İngilizce "procure" (temin etmek) fiiline benzese de aramak demektir. Portekiz'de "casa de banho" diye sorun.
  ja: «トイレ», İngilizce "toilet" sözcüğünün kısaltılmışıdır. Daha ince bir sözcük "otearai", yani el yıkama yeridir.
turn-left:
  labels: dönmek | sol | -de, -den | belirli tanımlık | köşe
  en: «Left» hiçbir ek ya da edat almadan fiili izler. Önce yön, en sonda dönülecek yer söylenir.
  tr: Dönülen yer «-den», dönülen yön «-a» ekini alır. Fiil en sona kalır.
  es: «Esquina», sokak köşesi gibi bir dış köşedir. Odanın iç köşesine "rincón" denir.
  de: Sapmak anlamındaki "abbiegen" fiili ikiye ayrılır, hem yeri hem yönü iki parçasının arasına alır.
  fr: «À gauche» tanımlık almaz. «Coin» köşe demektir, İngilizce "coin" (madenî para) ile karıştırmayın.
  it: «Giri» kibar emirdir, arkadaşa "gira" denir. «Angolo» hem köşe hem açı demektir.
  pt: İki küçük sözcükte birer tanımlık gizlidir. «À», "a" ile "a"nın, «na» ise "em" ile "a"nın birleşimidir.
  ja: Hareket fiillerinde «を» nesneyi değil, geçtiğiniz yeri gösterir.
far-from-here:
  labels: olmak | o | uzak | -den | burası
  en: «Far» en çok soru ve olumsuz cümlelerde kullanılır. Olumlu yanıt çoğu zaman "it's a long way" (yol uzun) olur.
  tr: Çıkış noktasını bildiren «-dan» eki, "bu yer" anlamındaki «bura-» köküne gelir. Yönü çevirip "buraya uzak mı?" diye de sorulur.
  es: Düz anlamı "kalır" olan «queda», bir yerin nerede olduğunu söylemenin yaygın bir yoludur. "Está" da olur.
  de: «Weit», İngilizce "wide" (geniş) sözcüğüne benzer ama burada uzaklık bildirir. Geniş bir sokak için "breit" denir.
  fr: Hem "ce" hem "de" ünlüden önce e harfini yitirir, böylece beş sözcük üç sözcük gibi söylenir.
  it: Uzaklık "di" ile değil, «da» ile belirtilir. İstasyon gibi adı dişil olan bir yer için "lontana" diye sorun.
  pt: «Daqui», "de" (-den) ile "aqui" (burası) sözcüklerinin kaynaşmış hâlidir. «Longe» uzak, "longo" ise uzun demektir.
  ja: «から», Türkçedeki "-den" gibi başlangıç noktasının ardından gelir. «遠い» tek başına "uzaktır" demektir.
have-reservation:
  labels: ben | sahip olmak | bir | rezervasyon
  en: «Reservation» oda, masa ya da uçuş için kullanılır. Britanya'da "a booking" de duyarsınız.
  tr: Sahiplik, rezervasyonun var olduğu söylenerek anlatılır. Sahibini yalnızca «-um» eki gösterir.
  es: Meksika ve Orta Amerika'da genellikle «reservación» denir. İspanya ile Güney Amerika'nın büyük bölümü "reserva" der.
  de: «-ung» ile yapılan isimler dişildir, bu yüzden «eine» kullanılır. "Ich habe reserviert" (yer ayırttım) de aynı ölçüde yaygındır.
  fr: «-tion», Türkçedeki "syon" gibi, ama genizden okunur. Rezervasyonun kimin adına olduğunu söylemek için "au nom de" ekleyin.
  it: «Prenotazione», "önceden not etme" demektir. Yer ayırtmak için "prenotare" fiili kullanılır.
  pt: Sözcük, uzun bir ek almadan yalnızca «reserva» olur. Brezilya'nın çoğu yerinde baştaki r, h gibi okunur.
  ja: Rezervasyon sahip olunan değil, yapılan bir şeydir. «しています», yapıldığını ve hâlâ geçerli olduğunu anlatır.
room-available:
  labels: siz | sahip olmak | bir | oda | boş
  en: «Available» burada isimden sonra gelir. "A free room" derseniz bedava oda istediğiniz sanılabilir.
  tr: Sahip olmak fiili kullanılmaz, boş odanın var olup olmadığı sorulur. Yanıt da tek sözcüktür, «var» ya da "yok".
  es: «Libre» boş demektir, ücretsiz ise "gratis" olur. Meksika'da odaya çoğu zaman "cuarto" denir.
  de: «Frei» isimden sonra geldiği için ek almaz. Pansiyonlar dışarıya «Zimmer frei» yazan bir tabela asar.
  fr: «Chambre» yatılan odadır. Boş odası kalmayan otel "complet" (dolu) tabelasını asar.
  it: «Camera» kamera değil, yatak odasıdır. Soruyu otelin geneline yöneltmek için çoğul "avete" kullanın.
  pt: «Vago» burada "boş" demektir, ama "belirsiz" anlamına da gelir. «Quarto» aynı zamanda "dördüncü" demektir.
  ja: «空いている» (boş duruyor), nitelediği ismin önüne konmuş bir fiildir. Böyle bir odanın var olup olmadığını sorarsınız.
cannot-find-key:
  labels: ben | -ebilmek | olumsuzluk | bulmak | benim | anahtar
  en: Sonuç vermeyen bir arayış için İngilizcede «can't» gerekir. "I don't find my key" (anahtarımı bulmuyorum) kulağa yabancı gelir.
  tr: Her şey iki sözcüğe sığar. «Bul-» kökünü yapamamayı bildiren «-amı-», şimdiki zamanı bildiren «-yor-» ve "ben" demek olan «-um» izler.
  es: İspanyolca yalnızca "bulmuyorum" der. "Encontrar" fiilindeki o, vurgu alınca «-ue-» olur.
  de: «Nicht» nesneden sonra gelir, bu yüzden cümle son sözcüğüne kadar iyi haber gibi duyulur.
  fr: Burada "-ebilmek" gerekmez. Anahtar kimin olursa olsun, «clé» dişil olduğu için «ma» da dişildir.
  it: «Non trovo» (bulmuyorum), "bulamıyorum" demeye yeter. Uğraştığınızı vurgulamak için "non riesco a trovare" deyin.
  pt: «Não consigo», deneyip başaramamayı anlatır. Brezilya'da "bulmak" için "encontrar" fiilinin yanında günlük dilde «achar» kullanılır.
  ja: Özne anahtardır ve bir türlü ortaya çıkmamaktadır. Arayan kişiden hiç söz edilmez.
how-much:
  labels: ne | kadar | bu | fiyatı olmak
  en: «Does» yalnızca soruyu kurar ve «cost» fiilinin ekini üstüne alır. "How much is this?" de aynı ölçüde yaygındır.
  tr: Fiile gerek yoktur, yalnızca miktar sorulur. "Kaç para" da sık duyulur.
  es: «Cuánto» tek sözcükle "ne kadar" demektir. «Esto» cinssizdir, böylece adının eril mi dişil mi olduğunu bilmediğiniz şeyi de gösterebilirsiniz.
  de: «Das», gösterdiğiniz her şey için kullanılır. Almanlar "was kostet das?" (bu ne tutuyor?) diye de sorar.
  fr: Konuşma dilinde «ça» fiilin önünde kalır. «Combien» sona da gidebilir, "ça coûte combien" gibi.
  it: Özne olan «questo» fiilden sonra gelir. Kasada toplamı öğrenmek için "quant'è?" diye sorun.
  pt: Brezilyalılar kendi ellerindeki şey için bile «isso» (şu) der. Portekiz'de bunun için "isto" (bu) kullanılır.
  ja: «いくら» zaten fiyatı sorar, bu yüzden "tutmak" gibi bir fiil gerekmez. «これ» size yakın olan şeydir.
pay-by-card:
  labels: -ebilmek | ben | ödemek | ile | kart
  en: «By» sözcüğünden sonra ödeme aracı tanımlık almaz. "With" (ile) ise tanımlık ister, "with a card" gibi.
  tr: Sıra İngilizcedekinin neredeyse tersidir. "İle" ve "-ebilmek" birer ektir, "ben" ise en sonda, «miyim» sözcüğünde yer alır.
  es: Banka kartına «tarjeta» denir ve burada tanımlık almaz. "Carta" ise mektup, menü ya da oyun kâğıdıdır.
  de: «Zahlen» en sona kalır. Üstüne iki nokta konunca "zählen", yani "saymak" olur.
  fr: Bunu soru yapmak için ses tonunu sonda yükseltmek yeter. Tabelalarda banka kartı çoğu zaman yalnızca "CB" diye geçer.
  it: İtalyancada kart burada belirli tanımlıkla söylenir. «Carta» "kâğıt" anlamına da gelir, banka kartına ise çoğu zaman "bancomat" denir.
  pt: «Cartão» burada tanımlık almaz. Brezilya'da "crédito ou débito?" (kredi kartı mı, banka kartı mı?) sorusuna hazır olun.
  ja: «で», Türkçedeki "-le" gibi ödeme aracının ardından gelir. "-ebilmek" için tek bir ünlü değişir, "haraimasu" "haraemasu" olur.
like-shoes:
  labels: ben | beğenmek | bu | ayakkabılar
  en: Beğenen kişi öznedir. "This" (bu), çoğul isme uyarak «these» olur.
  tr: Az önce oluşan bir beğeni geçmiş zamanla anlatılır. «Bu», çoğul ismin önünde değişmez.
  es: Hoşa giden ayakkabılar öznedir, bu yüzden «gustan» size değil, onlara uyarak çoğul olur.
  de: Ayakkabılar öznedir ve hoşunuza gider. Bir şeyin görünüşünü beğenmek için genellikle «gefallen» kullanılır.
  fr: «Bien», «aime» (seviyorum) fiilini hafifletip "beğeniyorum" yapar. Ayakkabılara bayıldıysanız "j'adore" deyin.
  it: Özne ayakkabılardır, bu yüzden fiil çoğul «piacciono» olur. Tek bir şey için "mi piace" denir.
  pt: İlk izlenim, Türkçedeki gibi geçmiş zamanla anlatılır. Fiil "de" edatını ister, o da "esses" ile kaynaşıp «desses» olur.
  ja: Ayakkabılar "gönlünüze girmiştir". Bir şeyi beğenmek bu deyimle anlatılır. «靴» sözcüğünün çoğul biçimi yoktur.
what-time:
  labels: kaç | saat | olmak | biçimsel özne
  en: «It» hiçbir şeyi göstermez. İngilizcede «time» hem saatin kaç olduğu hem de genel olarak zaman için kullanılır.
  tr: Saati sormak için bir isimle bir soru sözcüğü yeter. Sırayı çevirip "kaç saat" derseniz süreyi sormuş olursunuz.
  es: Saat için "tiempo" değil, hep «hora» kullanılır. Soru tekildir, ama yanıtların çoğu çoğul "son las" ile başlar.
  de: Almanca, sabahın erken saatinde bile "ne kadar geç" diye sorar. "Wie viel Uhr ist es?" de olur.
  fr: Saat için «heure» kullanılır. Onun yerine "quel temps" derseniz havayı sormuş olursunuz.
  it: İtalyanca çoğul olarak, "saatler kaç" diye sorar. Tekil "che ora è?" de doğrudur.
  pt: Özne saatlerdir, bu yüzden fiil çoğul «são» olur. Saat birde yanıt tekile döner, "é uma hora" denir.
  ja: Soru genellikle «今» (şimdi) ile başlar. «何-» yerine bir sayı koyarsanız saati söylemiş olursunuz.
no-time:
  labels: ben | olumsuzluk | sahip olmak | vakit
  en: «Time» burada tanımlık almaz. "I have no time" aynı anlama gelir, ama biraz daha güçlüdür.
  tr: Vaktinizin var olmadığını söylersiniz, bütün olumsuzluğu «yok» taşır. "Vakit", «-im» ekinden önce i sesini yitirir.
  es: «Tiempo» hem süre olarak zaman hem de hava durumu demektir. Saatin gösterdiği zamana "hora" denir.
  de: Tanımlıksız isim genellikle "kein" ile olumsuz yapılır, burada dişil «keine» ile. Meşgul olduğunuzu söylemenin olağan yolu da budur.
  fr: Fransızca belirli tanımlık kullanır, çünkü eksik olan, bu iş için gereken zamandır. Hızlı konuşmada "j'ai pas le temps" denir.
  it: «Tempo» burada müzikteki hız değil, bildiğimiz zamandır. «Non ho» sözünden sonra tanımlık gerektirmez.
  pt: Brezilyalılar yoğun dönemlerde "estou sem tempo" da der, düz anlamı "zamansızım"dır.
  ja: Zaman öznedir ve Türkçedeki gibi "yok" denir. «ない», "aru" (var) fiilinin düzensiz olumsuzudur.
back-in-five:
  labels: ben | dönmek | sonra | beş | dakika
  en: «Be back» (dönmüş olmak) yolu değil, sonucu anlatır. «In», süreyi şu andan ileriye doğru sayar.
  tr: Genellikle yön bildiren «-ya» eki, burada en geç ne zaman döneceğinizi belirtir. «-er-» söz verme havası katar.
  es: Yakın gelecek için şimdiki zaman kullanılır. «Vuelvo», "volver" fiilinden gelir. Kökteki o, vurgu alınca ue olur.
  de: Almanca "dönmüş durumdayım" der, gelecek anlamını zaman ifadesi verir. «Zurück» (geri) cümleyi kapatır.
  fr: «Dans», şu andan beş dakika sonrasını bildirir. "En cinq minutes" ise bir işin ne kadar sürdüğünü anlatır.
  it: Şu andan sonraki süre, aslında "arasında" demek olan «tra» ile söylenir. "Fra" da tamamen aynı anlamdadır.
  pt: Söz vermek için şimdiki zamandaki «volto» yeter. «Em» yerine, düz anlamı "buradan şuraya" olan "daqui a" da kullanılabilir.
  ja: «で», size gereken sürenin ardından gelir. «戻る» az önce bulunduğunuz yere dönmektir, eve dönmek ise "kaeru" olur.
raining:
  labels: biçimsel özne | yağmur yağmak
  en: «It» hiçbir şeyin yerini tutmaz. Yalnızca İngilizce cümlede özne gerektiği için oradadır.
  tr: Özne yağmurun kendisidir. İsim de fiil de aynı «yağ-» kökünden gelir.
  es: Hava olaylarını anlatan fiiller hiç özne almaz. Tek başına "llueve" de olur.
  de: Almancada anlamı boş olan «es» öznesi gerekir. Aynı çekim hem "yağar" hem "yağıyor" anlamını verir.
  fr: «Il» burada kimse değildir. Yalın şimdiki zaman, hem genelde olanı hem de şu anda olanı anlatır.
  it: Tek bir fiil başlı başına cümledir. "Sta piovendo" tam şu anda yağdığını vurgular.
  pt: Cümlede özne yoktur. Portekiz'de "está a chover" denir.
  ja: Türkçedeki gibi yağmur bir isimdir ve yağar. «-ています», olayın şu anda sürdüğünü gösterir.
weather-tomorrow:
  labels: nasıl | olmak | belirli tanımlık | hava | yarın
  en: Zamanı «tomorrow» belirlediği için hava tahmininde şimdiki zamandaki «'s» yeterlidir.
  tr: «Hava» hem soluduğumuz hava hem de hava durumudur. "Olmak" şimdiki zamanda söylenmez, gelecekte ise «olacak» diye ortaya çıkar.
  es: Latin Amerika'nın büyük bölümünde «clima» hem iklim hem günün hava durumudur. İspanya'da "¿qué tiempo hará mañana?" diye sorulur.
  de: Almanca havanın "ne hâle geldiğini" sorar. «Wird», ikinci bir fiil olmadan geleceği gösterir.
  fr: Fransızca "ne hava yapacak" diye sorar. «Fera» ile «il» arasındaki t, kaynaştırma harfi gibi yalnızca söyleyiş içindir.
  it: «Tempo» hem "hava" hem "zaman" demektir. «Farà» (yapacak) ile birlikte yalnızca hava anlamına gelebilir.
  pt: Konuşmada gelecek zaman, düz anlamı "gidiyor" olan «vai» ile kurulur. Tek sözcüklük "estará" daha çok yazıda kullanılır.
  ja: «の» ilk iki ismi bağlayıp "yarının havası" yapar. Gelecek zaman olmadığı için «です» değişmez.
am-cold:
  labels: ben | olmak | çok | üşümüş
  en: Aynı «cold» sözcüğü üşüyen kişiyi de, soğuk havayı da, soğuk içeceği de anlatır. "I have a cold" ise "üşüttüm" demektir.
  tr: Soğuğu hissetmenin «üşü-» diye ayrı bir fiili vardır. Kendinize "soğuk" derseniz mesafeli biri olduğunuz anlaşılır.
  es: «Frío» burada isimdir, sahip olduğunuz bir şeydir. Bu yüzden "muy" değil, «mucho» alır.
  de: Almancada "bana soğuk" denir. "Ich bin kalt" ise duygusuz olduğunuz ya da teninizin soğuk olduğu anlamına gelir.
  fr: Soğuğa sahip olursunuz, ama sözcük yine de sıfat gibi «très» ile pekiştirilir. "Je suis froid" ise kişiliği anlatır.
  it: İnsan «ho» fiiliyle soğuğa sahip olur. Hava ise soğuk "yapar", "fa freddo" denir.
  pt: Düz anlamı "çok soğukla birlikteyim"dir. «Com» sözcüğünü atlarsanız teninizin soğuk olduğunu söylemiş olursunuz.
  ja: «寒い» hem "üşüyorum" hem "hava soğuk" demektir. Dokununca soğuk gelen şey için "tsumetai" kullanılır.
have-children:
  labels: siz | sahip olmak | çocuklar
  en: «Do» yalnızca soruyu belirtir. Yanıt tek çocuk olabilse de soru çoğul «children» ile sorulur.
  tr: Günlük Türkçede sahiplik ayrı bir fiille anlatılmaz, çocuğun var olup olmadığı sorulur. Tekil biçim her sayıyı kapsar.
  es: «Hijos» (oğullar) kızları da kapsar ve her yaş için kullanılır. "Niños" ise kimin olursa olsun küçük çocuklardır.
  de: Soru sormak için «haben» fiilini başa almak yeter. «Kinder», "Kindergarten" (anaokulu) sözcüğünde de geçer.
  fr: İsim tek başına duramaz, bu yüzden «des» alır. «Enfants», İngilizce "infants" (bebekler) sözcüğünün aksine her yaşta olabilir.
  it: «Figli», yetişkin olsalar bile oğullar ve kızlardır. Kibar «ha» (sahipsiniz), "o" için kullanılan biçimle aynıdır.
  pt: Eril çoğul «filhos» kızları da kapsar. "Crianças" ise evlat değil, genel olarak çocuklar demektir.
  ja: Çocukların var olup olmadığını sorarsınız. «お子さん» yalnızca başkasının çocuğu için kullanıldığından "sizin" yerine de geçer.
my-wife:
  labels: bu | olmak | benim | eş
  en: Tanıştırırken, kişi hemen yanınızda dursa da söze "she" (o) ile değil, «this» (bu) ile başlanır.
  tr: «Eşim» hem kadın hem erkek için kullanılır. "Karım" yalnızca kadını anlatır ve daha az resmîdir.
  es: İspanya'da çoğu zaman "mi mujer" (kadınım) denir. «Esposa» sözcüğünün çoğulu "kelepçe" anlamına da gelir.
  de: «Frau» "kadın" demektir, önüne «meine» gelince "karım" olur. Cinssiz «das» ile herkes tanıştırılabilir.
  fr: Aslı "buraya bak" olan «voici», "işte bu" anlamında kullanılır. «Femme» hem "kadın" hem "eş" demektir.
  it: «Mia» genellikle önüne "la" ister, ama tek bir yakın akrabadan söz ederken tanımlık düşer.
  pt: «Esta», «a» ve «minha» isme uyarak dişil olur. "Minha mulher" (kadınım) da aynı ölçüde yaygındır.
  ja: «妻» kendi karınız için kullanılır, bu yüzden "benim" demeye gerek yoktur. Başkasının karısına "okusan" denir.
two-sisters:
  labels: ben | sahip olmak | iki | kız kardeşler
  en: «Sisters» yaşı belirtmez, ablaları da kapsar. Ayırmak için "older" (büyük) ya da "younger" (küçük) eklenir.
  tr: Kardeşin cinsiyeti ayrı bir sözcükle belirtilir, isim de «iki» sayısından sonra tekil kalır. Yaşça büyük olana "abla" denir.
  es: «-as» eki ikisinin de kadın olduğunu gösterir. "Dos hermanos" iki erkek kardeş de olabilir, bir kız bir erkek de.
  de: «Schwestern» çoğulunu «-n» ile yapar. Kız ve erkek kardeşlerin hepsine günlük dilde "Geschwister" denir.
  fr: «Sœurs» sözcüğünde o ile e bitişik yazılır. Çoğul eki s okunmaz, bu yüzden kulak sayıyı yalnızca «deux» sözcüğünden anlar.
  it: Tekil "sorella", sonuna ek alarak değil, son ünlüsünü «-e» yaparak çoğul olur.
  pt: İki sayısının erili ve dişili vardır. Kız kardeşler için «duas», erkek kardeşler için "dois" denir.
  ja: Japoncada genellikle büyük mü küçük mü olduğu söylenir. «姉» abla, "imōto" küçük kız kardeştir. «二人» yalnızca insan sayarken kullanılır.
going-home:
  labels: ben | gitmek | -e | ev
  en: Hareket fiilinden sonra «home», "to" (-e) edatını almaz. Oysa okula "to school", işe "to work" diye gidilir.
  tr: Yönü ayrı bir sözcük değil, «-e» eki bildirir. "Git-" kökü ünlüden önce yumuşayıp «gid-» olur.
  es: «Me» eklenince gitmek, "kalkıp gitmek" anlamı kazanır. Tanımlıksız «casa» kendi evinizdir.
  de: «Nach Hause» "eve" demektir. Vardığınızda ise "zu Hause", yani evde olursunuz.
  fr: «Rentre» yaşadığınız yere dönmeyi anlatır, bu yüzden çoğu zaman «je rentre» demek yeter.
  it: «A casa» hem "eve" hem "evde" demektir. Hangisi olduğunu fiil belli eder.
  pt: «Para», bir yere kalmak üzere gitmeyi düşündürür. Konuşmada kısalıp "pra" olur.
  ja: Japoncada kendi evinize "gitmezsiniz". «帰る», ait olduğunuz yere dönmek demektir.
turn-off-light:
  labels: -ebilmek | sen | kapatmak | belirli tanımlık | ışık
  en: «Turn off» fiilinin iki parçası ayrılabilir, yani "turn the light off" da aynı ölçüde doğrudur.
  tr: Türkçede ışık da kapı gibi kapatılır. «Işığı» sözcüğündeki belirtme eki, belirli bir ışığın kastedildiğini gösterir.
  es: «Apagar» hem mumu ya da ateşi söndürmek hem de elektrikli her şeyi kapatmak için kullanılır.
  de: «Kannst» öteki fiili sona gönderir, orada «aus-» (kapalı) ile «-machen» (yapmak) bitişik yazılır.
  fr: Arkadaşlar arasında soru, düz cümle sırasını korur. «Éteindre», İngilizce "extinguish" (söndürmek) ile akrabadır.
  it: Işık, telefon, motor ve alev için tek bir fiil, «spegnere» kullanılır. Karşıtı "accendere" fiilidir.
  pt: «Apagar» ışık ve alev için kullanılır, "silmek" anlamına da gelir. Televizyon ya da telefon için "desligar" deyin.
  ja: Odanın ışığına kısaca «電気», yani "elektrik" denir. «もらえる», bu iyiliği görüp göremeyeceğinizi sorar.
take-off-shoes:
  labels: lütfen | çıkarmak | siz | belirli tanımlık | ayakkabılar
  en: İngilizcede giysinin kime ait olduğu, apaçık olsa bile söylenir. Bu yüzden «your» (sizin) atlanamaz.
  tr: Tek sözcükte «ayakkabı-», «-lar-» (çoğul), «-ınız-» (sizin) ve belirtme eki art arda dizilir.
  es: Ayakkabıların kimin ayağından çıkacağını «-se» eki gösterir, bu yüzden "sizin" yerine «los» tanımlığı kullanılır.
  de: Çıkarmak anlamındaki "ausziehen" fiili ikiye ayrılıp nesnesini sarar. «Sie» kibar emrin parçasıdır, ayakkabıların kimin olduğu ise bellidir.
  fr: Ayakkabılar çoğul olduğu için «vos» da çoğuldur. Tek konuk için de birkaç konuk için de aynıdır.
  it: Kibar emirde «si» fiilden önce gelir. Arkadaşa söylerken zamir sona geçer, "togliti le scarpe" gibi.
  pt: «Os» tanımlığı yeter, çünkü başkasının ayakkabılarını kastettiğiniz kimsenin aklına gelmez.
  ja: «脱いで» yalnızca giyilen şeyler için kullanılır. Japon evlerinde ayakkabılar kapıdan girer girmez çıkarılır.
help-me:
  labels: lütfen | yardım etmek | ben
  en: Fiilin yalın hâli emirdir. Gerçek bir tehlikede yalnızca «help» diye bağırın.
  tr: Yardım birine edilir, bu yüzden "beni" değil, «bana» denir. Gerçek bir tehlikede "imdat" diye bağırılır.
  es: «-me» (bana) emre bitişir. Sesinizi duyan herkesi çağırmak için "¡auxilio!" ya da "¡socorro!" diye bağırın.
  de: «Helfen», Türkçedeki gibi «mir» (bana) ister, asla "mich" (beni) almaz. İmdat çağrısı "Hilfe"dir.
  fr: Emirden sonra "me" zamiri «moi» olur ve kısa çizgiyle bağlanır. Tehlikede "au secours" diye bağırın.
  it: Kibar emirde «mi» başa gelir, arkadaşa ise "aiutami" denir. İmdat çağrısı "aiuto"dur.
  pt: Brezilyalılar «me» zamirini emrin önüne koyar, Portekiz'de ise "ajude-me" denir. Tehlikede "socorro" diye bağırın.
  ja: «助けて» kurtarılmayı ister ve tek başına da bağırılabilir. Bir işe el atılmasını isterken "tetsudatte" denir.
call-ambulance:
  labels: çağırmak | bir | ambulans
  en: Ardından ünlü geldiği için tanımlık «an» olur. Amerikalılar çoğu zaman kısaca "call 911" (911'i arayın) der.
  tr: «Çağırın», sohbet için aramayı değil, birinin gelmesini istemeyi anlatır. Önündeki yalın isim "bir" gerektirmez.
  es: Buradaki «a» tanımlık değildir, kimin çağrıldığını gösterir. Kalabalığa seslenirken "llamen" deyin.
  de: «Krankenwagen» hasta taşıyan araçtır. Türkçe "ambulans" sözcüğüne benzeyen "Ambulanz" ise genellikle poliklinik demektir.
  fr: «Appelez» hem tek bir yabancıya hem de kalabalığa söylenebilir. Fransa'da çoğu zaman acil yardım hizmetinin adı söylenir, "le SAMU" denir.
  it: «Un'» sözcüğündeki kesme işareti, ismin dişil olduğunu gösterir. Kalabalığa seslenirken "chiamate" deyin.
  pt: «Chame», birinin gelmesini istemektir. Bir numarayı aramak için başka bir fiil, "ligar" kullanılır.
  ja: «救急車», "kurtarma", "acil" ve "araç" karakterleriyle yazılır. Acil durumda bile tanımadığınız birine «ください» (lütfen) denir.
wallet-stolen:
  labels: ben | cüzdan | onlar | çalmak
  en: Edilgen yapı hırsızı anmaz. Çalınan eşya için «stolen», soyulan kişi için "robbed" denir.
  tr: «Çal-» köküne gelen «-ın-» eki, fiili yardımcı fiil olmadan edilgen yapar.
  es: Hırsız tek kişi olsa bile işi belirsiz bir "onlar" yapmıştır. Meksika ve İspanya'da cüzdana "cartera" denir.
  de: Edilgen yapı «wurde» (oldu) ile kurulur. Kuzeyde cüzdana genellikle "Portemonnaie" denir.
  fr: «On» bilinmeyen hırsızdır. Siz cümlede iki kez geçersiniz, «m'» ile mağdur, «mon» ile cüzdanın sahibi olarak.
  it: «Hanno» suçu belirsiz bir "onlar"a yükler. Mağduru «mi» belirttiği için cüzdana "benim" eklemek gerekmez.
  pt: Öznesiz çoğul fiil "birisi yaptı" anlamına gelir. "Eles" (onlar) eklenirse bilinen kişiler kastedilmiş olur.
  ja: Fiil edilgendir, ama cüzdan yine de nesne olarak kalır. Söylenmeyen özne, hırsızlığa uğrayan sizsiniz.
