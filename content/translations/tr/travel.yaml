where-station:
  from: 2ea545
  labels: nerede | olmak | artikel | istasyon
  keywords: gar, tren, demiryolu, yol tarifi, bulmak
  en: Soru kelimesi başa gelir ve fiil öznenin önüne geçer; sıra Türkçenin tersidir.
  tr: Türkçede burada ne artikel ne de "olmak" fiili gerekir. «Nerede» başa geçmez, yanıtın geleceği yerde durur.
  es: Bir binanın ya da kişinin yerini bildirirken "es" değil, «está» kullanılır. Yazıda soru, ters bir soru işaretiyle açılır.
  de: Soru kelimesi başta, özne sondadır. «Bahnhof» tek başına tren istasyonu demektir; eril olduğu için «der» alır.
  fr: «Gare» tren istasyonudur; bizdeki "gar" buradan gelir. Fransızca "station" ise metro durağıdır.
  it: '"Dove" (nerede), «è» önünde son ünlüsünü yitirir ve ikisi tek kelime gibi okunur.'
  pt: Bina gibi yeri sabit şeyler için «fica» kullanılır; bu fiil başka yerde "kalır" demektir. "Nereye düşüyor?" demeye benzer.
  ja: Türkçedeki gibi önce konu söylenir, sonra soru sorulur. Japoncada da artikel yoktur.
lost-passport:
  from: 10871d
  labels: ben | kaybetmek | benim | pasaport
  keywords: kayıp, kayboldu, kimlik, belge, konsolosluk, büyükelçilik
  glosses: en:lost = kaybetti | ja:lost = kaybetti
  en: Kimin olduğu belli olsa bile İngilizcede «my» (benim) söylenir. «Lost», "lose" fiilinin düzensiz geçmiş biçimidir.
  tr: 'Konuşan iki kez, ikisinde de ek olarak görünür: isimdeki «-um-» "benim", fiildeki «-m» "ben" yerine geçer.'
  es: Vurgulu «-í» hem "ben"i hem geçmişi bildirir. "Se me perdió el pasaporte" (pasaportum kayboldu) derseniz suç pek sizde kalmaz.
  de: 'Konuşma dilinde geçmiş zaman çoğu kez iki parçalıdır: «habe» ikinci sırada durur, «verloren» en sonda bekler.'
  fr: «Ai perdu» iki kelimeyle "kaybettim" demektir. «Mon», sahibi kim olursa olsun, pasaport eril olduğu için erildir.
  it: Sahibi belliyse İtalyanca çoğu kez "benim" demez; «il» artikeli yeter.
  pt: 'Tek kelimelik geçmiş zaman «perdi», yeni olmuş şeyler için de kullanılır. Portekiz''de artikel eklenir: "o meu passaporte".'
  ja: Ne "ben" ne "benim" söylenir; kişi eki de yoktur. Başkasını anmadıkça kaybedenin de pasaportun sahibinin de siz olduğunuz anlaşılır.
want-ticket:
  from: a7e390
  labels: ben | istemek | satın almak | bir | bilet
  keywords: gişe, ücret, tren, rezervasyon, satın almak
  glosses: like = istemek | to = -mek | ja/買いたい = satın-almak-ister | pt/queria = istiyordum
  en: «To» burada iki fiili bağlar. «Ticket» tren, uçak ve gösteri bileti olduğu gibi park cezası da olabilir.
  tr: 'Sıra İngilizcedekinin tersidir: bilet başta, istemek sonda. «Almak», İngilizcenin ayrı bir fiille söylediği satın almayı da karşılar.'
  es: «Boleto» Meksika'da yaygındır. Yolculuk biletine Güney Amerika'nın çoğunda "pasaje", İspanya'da "billete" denir.
  de: «Möchte», «kaufen» fiilini sona yollar. «Fahrkarte» tren ve otobüs içindir; uçak ya da müze için kullanılmaz.
  fr: «Billet» tren ya da uçak biletidir. Otobüs ve metrodaki küçük bilete "un ticket" denir.
  it: Gişede «vorrei» (isterdim), düz "voglio" (istiyorum) sözünden daha naziktir. İkinci fiil doğrudan ardına gelir.
  pt: Brezilya'da «passagem» yolculuk, "ingresso" gösteri biletidir. Portekiz'de ikisine de "bilhete" denir.
  ja: İstek, "satın almak" fiiline gelen «-たい» ekiyle anlatılır. Sözü «んですが» ile açık bırakmak, "alacaktım da" demek gibi, kibar bir ricadır.
train-leaves:
  from: 9b7929
  labels: ne zaman | artikel | tren | kalkmak
  keywords: kalkış, hareket saati, sefer, tarife, saat kaçta
  en: «Does» burada soruyu kurmaya yarar. Tarifeden söz ederken, yarın için bile geniş zaman kullanılır.
  tr: Türkçede taşıtlar da insanlar gibi "kalkar"; İspanyolca ve Portekizcede "çıkar". «Ne zaman» başa geçmez, fiilin önünde durur.
  es: Soru kelimesinden sonra burada önce fiil, sonra özne gelir. Kalkış panosundaki "salidas" da aynı fiildendir.
  de: '"Abfahren" fiili ikiye ayrılıp treni arasına alır; «ab» soruyu kapatır.'
  fr: «Quand» kelimesinden sonra fiil ile özne yer değiştirir. Konuşmada "le train part quand ?" da duyulur.
  it: Fiil «quando» kelimesinin hemen ardından gelir, tren de sona kalır. Kalkış tabelasında "partenze" yazar.
  pt: «Trem» Brezilya'da kullanılır. Portekiz'de trene "o comboio" denir.
  ja: «いつ», Türkçedeki gibi ortada, yanıtın geleceği yerde kalır. «電車» kelimesi kelimesine "elektrikli araç" demektir.
seat-free:
  from: 1dfc88
  labels: olmak | bu | koltuk | boş
  keywords: dolu, müsait, oturmak, yer, burası boş mu
  en: '«Free» burada "bedava" değil, "boş" demektir. Birçok kişi tersini sorar: "is this seat taken?" (bu koltuk dolu mu?).'
  tr: Türkçedeki «boş» yerine İngilizce ve Almanca, "serbest" anlamına da gelen bir kelime kullanır. Soru eki «mu», ünlüsünü önceki kelimeye uydurur.
  es: Boş olmak geçici bir durum olduğu için «está» kullanılır. «Libre» "bedava" demek değildir; o anlam için "gratis" denir.
  de: «Platz» koltuk, yer ya da meydan demektir. Trende çoğu kez kısaca "ist hier noch frei?" denir.
  fr: Özenli bir soruda önce koltuk söylenir, sonra fiilin ardından «elle» ile yinelenir.
  it: Öğrenmek istediğiniz şey başa gelir, koltuk arkada kalır. Elinizle gösteriyorsanız «è libero» yeter.
  pt: Kelimeler "bu koltuk boş" cümlesindekilerle aynıdır. Onu soru yapan yalnızca sesinizin ezgisidir.
  ja: '"Boş" burada bir fiildir. «空いています», koltuğun boşaldığını ve hâlâ boş olduğunu anlatır.'
missed-flight:
  from: c3863f
  labels: biz | kaçırmak | bizim | uçuş
  keywords: uçak, havalimanı, geç kalmak, yetişememek, aktarma
  glosses: en:missed = kaçırdı | pt:lost = kaybettik
  en: 'İngilizcede uçağı kaçırmak da birini özlemek de aynı fiille söylenir: «missed».'
  tr: Türkçede burada uçağın kendisi kaçırılır; İspanyolca, İtalyanca ve Portekizcede ise uçuş "kaybedilir". "Bizim" anlamı «-ımız-» ekindedir.
  es: İspanyolcada uçuş da anahtar gibi "kaybedilir". Kaçıran siz olduğunuza göre uçuşun sizin olduğunu eklemek gerekmez.
  de: «Verpasst», Türkçedeki "kaçırmak" gibi uçak, tren ve fırsat için kullanılır. Benzer görünen "vermissen" ise özlemektir.
  fr: «Raté», başarısız olunan sınav için de kullanılır. «Vol» hem "uçuş" hem "hırsızlık" demektir.
  it: Yetişemediğiniz uçuş «perso», yani kaybedilmiş olur. Kimin kaçırdığını yardımcı fiil «abbiamo» gösterir.
  pt: «Perdemos» hem "kaybediyoruz" hem "kaybettik" demektir. Hangisi olduğu durumdan anlaşılır.
  ja: '"Binmek" ile "gecikmek" birleşip taşıtı kaçırmayı anlatır. Uçak, "uçağa binmek" sözündeki gibi «に» (-e) alır.'
call-taxi:
  from: def49f
  labels: -ebilmek | siz | çağırmak | bana | bir | taksi
  keywords: araç, durak, otel, resepsiyon, taksi istemek
  glosses: would = geniş-zaman | OBJ = NES. | pt/mim = ben
  en: Yeterlik sorusu gibi görünür ama herkes rica olarak anlar. Amerikalılar taksiye "cab" de der.
  tr: Türkçe «çağır-» ile telefonla "aramak" fiilini ayırır; İngilizce, İspanyolca, Fransızca ve İtalyancada ikisi aynı fiildir.
  es: «Puede», kibar "usted" (siz) çekimidir. "Pedir un taxi" (taksi istemek) de denebilir.
  de: Soruyu «können» açar, «rufen» kapatır. «Rufen» çağırmak, "anrufen" ise telefonla aramaktır.
  fr: «Vous» zamirini fiilden sonraya koymak, otel resepsiyonuna yakışan nazik bir soru biçimidir.
  it: «Può» üçüncü kişi çekimidir ama kibar "siz" için kullanılır. Arkadaşa "puoi" denir.
  pt: «Chamar» çağırmak demektir. Telefonla aramak için "ligar" kullanılır.
  ja: Buradaki "-ebilmek" konuşana aittir. «もらえますか», "çağırma iyiliğini sizden alabilir miyim?" diye sorar.
to-airport:
  from: ba0af5
  labels: -e | artikel | havalimanı | lütfen
  keywords: havaalanı, taksi, şoför, terminal, uçuş
  en: Taksi şoförüne fiil gerekmez. «To», Türkçedeki "-e" gibi yönü gösterir ama ismin önünde durur.
  tr: Buradaki Avrupa dillerinde başa gelen edatın işini «-na» eki görür. "Hava" ile "liman" birleşimi de İngilizce "airport" kelimesine benzer.
  es: «Al», "a" (-e) ile "el" artikelinin kaynaşmasıdır; bu kaynaşma zorunludur.
  de: '«Zum», "zu dem" sözünün kısasıdır. Şehir adıyla genellikle başka bir edat gerekir: "nach Berlin".'
  fr: Artikel ünlüden önce kısalıp «l'» olur; bu yüzden «à» ile kaynaşıp her zamanki "au" biçimini almaz.
  it: «All'», "a" edatının artikelle kaynaşmışıdır; l ikizleşir. "In aeroporto" dendiğini de duyarsınız.
  pt: Brezilya'da gündelik konuşmada «para o» kısalıp "pro" olur.
  ja: «まで», Türkçedeki "-e kadar" gibi yer adından sonra gelir ve yolun sonunu gösterir. Önüne istediğiniz yeri koyabilirsiniz.
suitcase-not-arrived:
  from: 2dad7d
  labels: benim | valiz | -me (olumsuzluk) | varmak
  keywords: bagaj, bavul, kayıp, çanta, havalimanı, çıkmadı
  glosses: es:arrived = ulaştı | pt:arrived = ulaştı
  en: Geçmiş zaman «didn't» üzerine geçer; bu yüzden «arrive» yalın kalır.
  tr: 'Buradaki Avrupa dillerinde ayrı bir kelime olan olumsuzluk, Türkçede fiilin içindedir: «-me-», kök ile «-di» arasında durur.'
  es: 'Latin Amerika basit geçmişi yeğler: «llegó». İspanya''da "no ha llegado" denir; Arjantin''de valizin adı "valija"dır.'
  de: 'Bunun gibi, yer değiştirme bildiren nesnesiz fiiller birleşik geçmişi "haben" ile değil, "sein" (olmak) ile kurar: «ist».'
  fr: Olumsuzluk yardımcı fiil «est» kelimesini sarar. «Valise» dişil olduğu için «arrivée» fazladan bir e alır.
  it: Burada iyelik kelimesinin önüne artikel de gelir. «La», «mia» ve «arrivata», valize uyarak dişil a ile biter.
  pt: Konuşan erkek de olsa kadın da olsa «minha» dişildir, çünkü «mala» dişildir.
  ja: Valiz hâlâ çıkabileceği için "ulaşmış durumda değil" denir. Bu fiil, gönderilen şeyler için kullanılır.
here-on-vacation:
  from: 0a9b87
  labels: ben | olmak | burada | için | tatil
  keywords: turist, izin, pasaport kontrolü, sınır, seyahat amacı, gezi
  en: «On», "on business" (iş için) sözündeki gibi yolculuğun nedenini bildirir. İngilizler "on holiday" der.
  tr: «İçin», İngilizcedeki "on" edatının tersine isimden sonra gelir. «-yım» eki de ayrı bir özneyle fiilin yerini tutar.
  es: «Vacaciones» tek bir tatil için bile çoğuldur ve önüne "için" değil, «de» edatı gelir.
  de: «Urlaub» işten alınan izin ya da tatil gezisidir. Okul tatiline "Ferien" denir.
  fr: «Vacances» tatil anlamında çoğuldur. Tekili, boş kadro gibi bir boşluğu anlatır.
  it: «In vacanza» tekildir ve artikel almaz. Ücretli izin için İtalyanlar "in ferie" der.
  pt: «Férias» tek bir tatil için bile çoğuldur. Resmî tatil gününe "feriado" denir.
  ja: Japonca "geldim" der; "buraya" zaten anlaşılır. Pasaport kontrolünde alışılmış yanıt "kankō desu" (gezi için) sözüdür.
stay-two-weeks:
  from: 560af2
  labels: ben | kalmak | iki | hafta
  keywords: on beş gün, ne kadar, süre, pasaport kontrolü, konaklama
  en: Yapılmış plan «-ing» ile söylenir; "I'll stay" o an karar vermiş gibi duyulur. «Two weeks» önüne "for" konabilir de konmayabilir de.
  tr: Gelecek zaman «-acağ-» ekindedir. Buradaki Avrupa dilleri sayıdan sonra ismi çoğul yapar; «hafta» ise tekil kalır.
  es: Bir yerde kalmak genellikle dönüşlü fiille söylenir. «Me» olmazsa fiil "artmak" ya da "buluşmak üzere sözleşmek" anlamına gelebilir.
  de: 'Kesinleşmiş plan için şimdiki zaman yeter: «bleibe» (kalıyorum). Gelecek zamana gerek yoktur.'
  fr: «Vais» (gidiyorum) ile «rester» (kalmak) birlikte gelecek zamanı kurar. Fransızlar da iki haftaya çoğu kez "quinze jours" (on beş gün) der.
  it: Gelecek zaman gövdesi «rester-» ile vurgulu «-ò» eki, tek kelimede "kalacağım" der.
  pt: 'İki sayısının cinsiyeti vardır: dişil «semanas» ile «duas», ama "dois dias" (iki gün).'
  ja: Japoncada ayrı bir gelecek zaman çekimi yoktur; «-します» planları da anlatır. Süre burada, Türkçedeki gibi eksiz söylenir.
need-visa:
  from: b4341d
  labels: ben | ihtiyaç duymak | bir | vize
  keywords: giriş izni, sınır, konsolosluk, gerekli mi, vizesiz
  glosses: 'have = sahip | fr/besoin = ihtiyaç | tr/ihtiyacım = ihtiyacım : ihtiyaç + benim'
  en: Bu soruyu düz cümleden ayıran tek şey baştaki «do» kelimesidir.
  tr: İngilizce ve Almanca burada "ihtiyaç duymak" fiilini kullanır; Türkçe ise ihtiyacın var olup olmadığını sorar. Gereken şey «-ye» ekini alır.
  es: Vizenin gerekip gerekmediği sorulurken artikel çoğu kez düşer. İspanya'da «visa» yerine "visado" denir.
  de: Soru için fiil başa geçer. «Visum» Latince tekil biçimini korur; "Visa" çoğuldur.
  fr: Türkçedeki gibi "ihtiyacım var mı" denir. «Ai-je» resmîdir; konuşurken "est-ce que j'ai" ile başlanır.
  it: '"Bana vize lazım mı?" sorusundaki gibi özne vizedir. İki vize olsa «serve», "servono" olurdu.'
  pt: «Preciso» isimden önce «de» ister. «Visto» aynı zamanda "görülmüş" demektir.
  ja: Vizenin gerekli olup olmadığı sorulur. Japoncanın kendi v sesi olmadığı için kelime «ビザ» (biza) olur.
bus-downtown:
  from: 32d770
  labels: bu | otobüs | gitmek | -e | artikel | merkez
  keywords: şehir merkezi, çarşı, güzergâh, hat, toplu taşıma, dolmuş
  glosses: into = -e | in = -e
  en: «Downtown», "home" (eve) gibi ne "to" ne de artikel alır. İngilizler "to the city centre" der.
  tr: 'Güzergâh hep aynı olduğu için geniş zaman kullanılır: «gider». İspanyolca ve Almancadaki edatın işini «merkeze» kelimesindeki «-e» görür.'
  es: «Autobús» her yerde anlaşılır; ama Meksika'da "camión", Arjantin'de "colectivo", Küba'da "guagua" da denir.
  de: Otobüs gibi taşıtlar için «fährt» kullanılır; yürüyerek gitmek ise "gehen" ile söylenir. «Ins», "in das" sözünün kısasıdır.
  fr: «Au», "à" ile "le" yerine geçer. Gündelik dilde, tanımadığınız birine bile, soru yalnızca cümle sonunda ses tonu yükseltilerek sorulur.
  it: «In centro» artikel almaz; hem "merkeze" hem "merkezde" demektir.
  pt: «Ônibus» tekilde de çoğulda da aynıdır. Portekiz'de otobüse "autocarro" denir.
  ja: «中心街» "merkez sokaklar" demektir; «に» (-e) Türkçedeki gibi ardından gelir. Yerliler çoğu kez bunun yerine ana istasyonun adını söyler.
change-trains:
  from: f62bb1
  labels: ben | zorunda olmak | değiştirmek | tren
  keywords: aktarmasız, bağlantı, direkt, tren değiştirmek, demiryolu
  glosses: have = sahip | I-have = sahibim | that = ki | to = -mek | de/umsteigen = aktarma-yapmak
  en: Değişimde iki tren olduğu için «trains» çoğuldur. «Have to», zorunluluğun gündelik anlatımıdır.
  tr: Buradaki Avrupa dilleri "ben"i özne yapar; Türkçede özne «yapmam», yani işin kendisidir. «Aktarma» varken trenden söz etmek gerekmez.
  es: Bir şeyi aynı türden bir başkasıyla değiştirmek «cambiar de» ile söylenir; isim tekil ve artikelsizdir.
  de: «Umsteigen» tek başına "aktarma yapmak" demektir. Kardeşleri "einsteigen" (binmek) ve "aussteigen" (inmek) fiilleridir.
  fr: «De», bir treni bırakıp başkasına geçtiğinizi gösterir. İstasyon tabelalarında aktarma "correspondance" diye geçer.
  it: '«Treno», "tren değiştirmek" sözündeki gibi yalın ve tekildir. Taşınmak da böyle söylenir: "cambiare casa".'
  pt: «Preciso» (ihtiyacım var), zorunluluğu anlatmanın yaygın bir yoludur. Brezilyalılar aktarmaya "baldeação" da der.
  ja: 'Eylem, "aktarma" gibi bir isimdir: «乗り換え», "binmek" ile "değiştirmek" fiillerinden oluşur. Her büyük istasyonun tabelasında yazar.'
rent-car:
  from: 104f17
  labels: biz | istemek | kiralamak | bir | araba
  keywords: kiralık araç, oto kiralama, otomobil, sürmek, ehliyet
  glosses: like = istemek | to = -mek | wanted = istiyorduk | would-like = isterdik | ja/借りたい = kiralamak-ister
  en: Araba kiralamak için Amerikalılar «rent», İngilizler ise genellikle "hire" der.
  tr: Buradaki Avrupa dilleri "bir" der; Türkçede yalın «araba» yeter. «Kiralamak» da "kira" isminden «-la-» ekiyle türer.
  es: Arabaya Latin Amerika'da «auto» ya da "carro", İspanya'da "coche" denir. Meksika'da «alquilar» yerine "rentar" yeğlenir.
  de: «Mieten» yalnızca müşterinin yaptığı iştir. Kiraya veren şirket için "vermieten" gerekir.
  fr: «Louer» hem kiralamak hem kiraya vermektir. Tabelalardaki "location" konum değil, kiralama demektir.
  it: '«Auto» o ile bitse de dişildir; «un''» bu yüzden kesme işareti alır. Ev kiralamak için başka bir fiil kullanılır: "affittare".'
  pt: «Queríamos» geçmiş zamandır ama istek şimdiye aittir. Türkçedeki "istiyorduk" gibi, sözü kibarlaştırır.
  ja: Cümle «が» (ama) ile açık kalır ve görevliyi yardıma çağırır. Ödünç almak da kiralamak da aynı fiildir.
flight-canceled:
  from: 74b39b
  labels: artikel | uçuş | iptal etmek
  keywords: sefer iptali, uçak, havalimanı, havayolu, kalkmıyor
  en: '«Was» ile kurulan edilgen, işi kimin yaptığını söylemez. İngiliz yazımında l çifttir: "cancelled".'
  tr: «İptal» bir isimdir ve burada yardımcı fiil alır. İngilizce ve Almancanın ayrı kelimeyle kurduğu edilgenlik «-il-» ekindedir.
  es: Konuşmada edilgen yerine «cancelaron» (iptal ettiler) yeğlenir. "El vuelo fue cancelado" anons gibi duyulur.
  de: Edilgen burada «wurde» (oldu) ile kurulur. «Gestrichen», listeden silinir gibi "üstü çizilmiş" demektir.
  fr: 'Bu geçmiş zamanlı edilgen üç kelime tutar. Kalkış panosunda yalnızca sonuncusu yazar: «annulé».'
  it: 'Edilgenin geçmişi burada "olmak" fiilinin iki biçimiyle kurulur: «è stato». «Cancellato» aynı zamanda "silinmiş" demektir.'
  pt: «Foi» burada "idi" demektir; aynı biçim "gitti" anlamına da gelir.
  ja: Uçuş, Türkçede de dendiği gibi "iptal oldu"; suçlanan kimse yoktur. «欠航» yalnızca uçak ve gemiler için kullanılır.
nothing-to-declare:
  from: 316be3
  labels: ben | sahip olmak | hiçbir şey | -ecek | beyan etmek
  keywords: gümrük, sınır, vergi, havalimanı, eşya, yeşil hat
  glosses: I-have = sahibim | do = etmek | that = ki | it/ho = sahibim | not = değil
  en: Olumsuzluğun tamamını «nothing» taşır; Türkçenin tersine, fiil olumlu kalır.
  tr: 'Buradaki Avrupa dilleri "sahip olmak" fiilini kullanır. Türkçe ise iyelik ekiyle «yok» kelimesini birleştirir: «şeyim yok».'
  es: Fiilden sonra «nada» varsa önünde «no» gerekir. İki olumsuz birbirini götürmez; "hiçbir şeyim yok" sözünde de böyledir.
  de: «Verzollen», "Zoll" (gümrük) kelimesinden türer ve sınırdan geçen mallar için kullanılır.
  fr: «Rien», «n'» ile eşleşerek "pas" kelimesinin yerini alır. Burada "pas" ayrıca söylenmez.
  it: 'Mastardan önceki «da» burada, Türkçedeki "-ecek" gibi yapılacak işi gösterir: "niente da fare", yapacak bir şey yok.'
  pt: «Não» ile «nada» birlikte çalışır. Gümrükteki yeşil hattın tabelasında «nada a declarar» yazar.
  ja: 'Kuruluş Türkçedekine benzer: fiil «もの» (şey) kelimesinin önüne gelir, sonra da böyle bir şeyin olmadığı söylenir.'
travel-alone:
  from: d9c5d9
  labels: ben | seyahat etmek | yalnız
  keywords: tek başıma, kendi başıma, yolculuk, gezi, gezgin
  glosses: do = etmek
  en: «-ing» biçimi bu yolculuğu anlatır. "I travel alone" ise "yalnız seyahat ederim" gibi bir alışkanlık olurdu.
  tr: Buradaki Avrupa dillerindeki tek fiilin yerinde «seyahat» ile "etmek" var. «Yalnız», İspanyolcadaki "sola" kelimesinin tersine cinsiyete göre değişmez.
  es: «Sola», konuşanın kadın olduğunu gösterir. Erkekler "solo" der.
  de: «Reise» hem "seyahat ediyorum" hem "seyahat ederim" demektir. «Allein» cinsiyete göre değişmez.
  fr: Kadınlar «seule», erkekler "seul" yazar. İkisi de aynı okunur.
  it: «Da sola», "tek başıma" demektir; kimsesizlik anlamı taşımaz. Erkekler "da solo" der.
  pt: «Sozinha», "só" (yalnız) kelimesinin küçültme eki almış biçimidir. Erkekler "sozinho" der.
  ja: '"Yalnız" yerine "bir kişi olarak" denir. Sayıyı değiştirip "futari de" derseniz iki kişi geziyor olursunuz.'
take-our-photo:
  from: c3e15a
  labels: -ebilmek | siz | çekmek | bizim | fotoğraf
  keywords: resim, foto, kamera, hatıra, bizi çeker misiniz
  glosses: would = geniş-zaman | de:us = biz | it:us = bize | de:of = -den
  en: «Our picture», "fotoğrafımız" gibi, burada bize ait olanı değil bizi gösteren fotoğrafı anlatır. "Çekmek" yerine «take» (almak) denir.
  tr: İngilizce fotoğrafı "alır", Almanca ve İtalyanca "yapar"; Türkçe «çek-» der. Fotoğraftakiler yalnızca «-ımız-» ekinde görünür.
  es: «Nos» (bize) iki fiilin de önüne geçer. İspanya'da genellikle "hacer" ya da "sacar" fiili kullanılır.
  de: Almancada fotoğraf «von uns» (bizden) "yapılır"; «machen» sona kadar bekler.
  fr: 'Burada "alınan" kişilerdir: «en photo» (fotoğrafa). Bu yüzden «nous», «prendre» fiilinin nesnesidir.'
  it: İtalyancada fotoğraf "yapılır"; «-ci» (bize) fiile bitişir. «Foto», "fotografia" kelimesinin kısası olduğu için dişildir.
  pt: İsimden sonra gelen «nossa», "bizi gösteren" demektir. «Tirar» palto çıkarmak için de kullanılır.
  ja: Makineyi uzatmanız "bizim" demeye yeter. Fiil, sıradan "almak" fiiliyle aynı okunur ama fotoğraf için ayrı bir kanjiyle yazılır.
window-seat:
  from: e17c82
  labels: ben | tercih etmek | artikel | pencere | koltuk
  keywords: koridor, uçak, pencere kenarı, koltuk seçimi, manzara
  glosses: do = etmek
  en: «Window», «seat» kelimesinin önüne gelerek onu niteler; tamlama eki yoktur. Öteki seçenek "aisle seat", yani koridor tarafıdır.
  tr: Buradaki öteki diller koltuğu da söyler; Türkçede «cam kenarını» demek yeter. Pencere de malzemesinin adıyla anılır.
  es: Taşıtın penceresi «ventanilla», yani küçük penceredir. Evdekine "ventana" denir.
  de: Gündelik Almanca tercihi, sıradan bir fiile «lieber» (tercihen) ekleyerek anlatır.
  fr: «Côté fenêtre», "pencere tarafı" demektir. Uçakta çoğu kez "côté hublot" (lomboz tarafı) dendiğini duyarsınız.
  it: Evin penceresi dişil "finestra"dır. Trende ya da uçakta küçülüp eril «finestrino» olur.
  pt: Önce koltuk söylenir; hangisi olduğunu «da» ile gelen isim belirtir. «Assento», "acento" (vurgu işareti) ile aynı okunur.
  ja: 'Seçim yapmanın olağan yolu, seçeneklerden birinin iyi olduğunu söylemektir: «がいい».'
get-off-next:
  from: 8ec62d
  labels: inmek | -de | artikel | sonraki | durak
  keywords: otobüs, tramvay, iniş, inecek var, yol tarifi
  glosses: get = geç | off = dışına | ja/降りて = in
  en: Otobüsten, trenden ya da uçaktan inmek «get off», arabadan inmek ise "get out of" ile söylenir.
  tr: 'Buradaki Avrupa dillerinde başta duran emir Türkçede sondadır ve yalın köktür: «in». Onların edatı da Türkçede «-ta» ekidir.'
  es: Türkçedeki gibi taşıttan "inilir"; binmek ise "subir" (çıkmak) olur. "Baja" fiiline «-te» eklenince vurgu işareti gerekir.
  de: '"Aussteigen" fiili ikiye ayrılır; «aus» sona kadar bekler. «Haltestelle», tıpkı "durak" gibi, durma yeri demektir.'
  fr: «Au», "à" ile "le" kelimelerinin kaynaşmasıdır. Anonslarda da «prochain arrêt» denir.
  it: «Fermata», "durak" gibi, "fermare" (durdurmak) fiilinden gelir. Kalabalık otobüste kısaca «alla prossima» da denir.
  pt: Brezilya'da otobüs durağı «ponto», yani noktadır. Portekiz'de "paragem" denir.
  ja: «次» isim olduğu için durağa «の» ile bağlanır. «停留所» otobüs ve tramvay durağıdır; trenler "eki"de durur.
been-to-japan:
  from: 7a4d1a
  labels: sen | hiç | gitmek | -e | Japonya
  keywords: ziyaret, yurt dışı, gezi, deneyim, ülke, bulundun mu
  glosses: time = kez | some = bir | already = daha-önce | are = -sin
  en: «Been to», gidip döndüğünüzü anlatır. "Gone to" hâlâ orada olduğunuzu düşündürürdü.
  tr: «Hiç» yeter; İngilizcenin tersine, deneyimi sormak için ayrı bir zaman kullanılmaz. Edatın yerini de ada kesmeyle bağlanan ek tutar.
  es: «Alguna vez» (herhangi bir kez), "hiç" kelimesinin işini görür. "Has estado en" (bulundun mu) ile de sorabilirsiniz.
  de: Almanca, daha önce bir kez orada olup olmadığınızı sorar. «Schon mal», "jemals" kelimesinden daha gündeliktir.
  fr: «Japon» gibi ünsüzle başlayan eril ülke adları «au», dişil olanlar "en" alır. Bir kadına yazarken "allée" kullanılır.
  it: «Mai» burada "hiç" demektir; tek başına yanıt olunca "asla" anlamına gelir. Bir kadına "stata" ile sorun.
  pt: «Já» basit geçmişle birlikte bugüne kadarki bütün hayatınızı sorar. Evet demek için «já» yeter.
  ja: 'Geçmiş zamanlı fiil ile «ことある», böyle bir deneyimin var olup olmadığını sorar: "gitmişliğin var mı?" gibi.'
subway-faster:
  from: bae357
  labels: artikel | metro | olmak | hızlı | daha
  keywords: yeraltı treni, raylı sistem, çabuk, ulaşım, trafik
  glosses: side = taraf | en/faster = daha-hızlı | de/schneller = daha-hızlı
  en: Kısa sıfatların çoğu "daha" anlamını «-er» ekiyle alır. İngiltere'de «subway» genellikle yaya alt geçididir.
  tr: Türkçe sıfatları «daha» ile karşılaştırır; İngilizce ve Almanca burada ek kullanır. «Hızlı» ise "hız" ile «-lı» ekinden oluşur.
  es: Karşılaştırmayı, "daha" gibi «más» yapar; «rápido» karşılaştırma eki almaz. Buenos Aires'te metroya "el subte" denir.
  de: U harfi "Untergrund" (yeraltı) demektir. Sıfat ne kadar uzun olursa olsun karşılaştırma «-er» ile yapılır.
  fr: «Plus» kelimesindeki s burada okunmaz. «Rapide» bir şeyi, "vite" ise onun nasıl gittiğini niteler.
  it: «La metro», "metropolitana" kelimesinin kısası olduğu için dişildir. "Il metro" ise metredir.
  pt: Brezilya'da «metrô» kelimesinin sonu vurgulanır. Portekiz'de "metro" yazılır ve vurgu baştadır.
  ja: Sıfatların "daha" biçimi yoktur. Hızlı olanın metro tarafı («ほう») olduğu söylenir.
stop-here:
  from: 0b0387
  labels: durmak | burada | lütfen
  keywords: taksi, şoför, kenara çekmek, inecek var, müsait bir yerde
  glosses: you = siz | on = ön-ek | yourself = kendinizi | en/Stop = durun | es/Pare = durun | de/Halten = durun | fr/Arrêtez = durdurun | it/fermi = durdurun | pt/Pare = durun | ja/止めて = durdurun | ja/ここ = bura
  en: '"Dur" ile "durun" ayrımı yoktur; yalın fiil herkese söylenir. Bütün nezaket «please» kelimesine kalır.'
  tr: Emri «-un» eki kibarlaştırır; İngilizcede bu ayrım yoktur. Birçok ülkenin levhasında "stop" yazarken Türkiye'de yalın «dur-» yazar.
  es: «Pare» kibar emirdir. Güney Amerika'nın büyük bölümünde dur levhalarında da bu yazar.
  de: Kibar emirde «Sie» söylenir. «Bitte», "anhalten" fiilinin iki parçası arasına girer.
  fr: Sürücü "kendini durdurur". «Vous» olmasa «arrêtez», "kesin şunu" gibi anlaşılırdı.
  it: 'Dönüşlü zamir «si» kibar emirden önce gelir. Arkadaşa söylerken zamir sona geçer: "fermati".'
  pt: «Pare» düz emirdir. Brezilyalılar takside bunu çoğu kez "pode parar aqui" (burada durabilirsiniz) diye yumuşatır.
  ja: «止めて» "durdurmak" fiilidir; burada durdurulan arabadır. Yürüyen birine "dur" demek için "tomatte" kullanılır.
exchange-money:
  from: d32ff8
  labels: nerede | -ebilmek | ben | bozdurmak | para
  keywords: döviz, döviz bürosu, nakit, banka, kur, dolar
  glosses: ja/どこ = nere | ja/両替 = bozdurma
  en: Soru için «can», «I» zamirinin önüne geçer. «Money» sayılamadığı için "a" almaz.
  tr: İngilizce ve İspanyolcada parayı siz "değiştirirsiniz". Türkçede para «boz-» fiiliyle bozulur; «-dur-» eki de işi başkasının yaptığını gösterir.
  es: «Cambiar» hem değiştirmek hem bozdurmaktır. Sizi bir "casa de cambio"ya, yani döviz bürosuna yönlendirirler.
  de: Para, Türkçedeki gibi fiilinden önce gelir. «Geld wechseln», büyük banknotu bozdurmak anlamına da gelir.
  fr: Ardından «je» gelince "peux" yerine «puis» kullanılır. «De l'argent» hem "biraz para" hem "biraz gümüş" demektir.
  it: 'Gündelik dilde para çoğuldur: «i soldi». Tekil "denaro" daha resmîdir.'
  pt: Brezilyalılar soruda bile «eu» zamirini fiilin önünde tutar. Döviz gişesinde "câmbio" (kambiyo) yazar.
  ja: «両替» zaten para bozdurmak demektir; bu yüzden parayı ayrıca söylemek gerekmez.
backpack-mine:
  from: f7c213
  labels: şu | sırt çantası | olmak | benim
  keywords: çanta, bagaj, eşya, bana ait, sahibi
  glosses: back = sırt | me = ben
  en: Ardında isim yoksa "my" (benim), «mine» (benimki) olur.
  tr: «Benim» hem ismin önünde hem tek başına yüklem olarak kullanılır; İngilizce bunun için iki ayrı kelime ister.
  es: Sahibi erkek olsa bile «mía», «mochila» kelimesine uyarak dişil olur.
  de: 'Konuşma dilinde "şu çanta" yerine çoğu kez "çanta, şuradaki" denir: «der Rucksack da». «Gehört mir», "bana ait" demektir.'
  fr: İlk «à» çantanın türünü, ikincisi kimin olduğunu söyler. «Ce» hem "bu" hem "şu" demektir.
  it: Her zamanki "quel", z önünde «quello» olur. «Mio», Türkçedeki "benim" gibi, isimle de tek başına da kullanılır.
  pt: «Aquela» ikinizden de uzak olan şey içindir. Çanta dinleyenin yanındaysa "essa" deyin.
  ja: '"Ben" kelimesine gelen «の», onu "benim" yapar. «リュック», Almanca "Rucksack" kelimesinden kısaltılmıştır.'
packed-bags:
  from: b36183
  labels: sen | toplamak | senin | bavullar
  keywords: valiz, bagaj, çanta hazırlamak, hazır mısın, yolculuk
  en: «Bags» bavulları ve her türlü bagajı kapsar. «Did» hem soru sorar hem geçmişi gösterir.
  tr: 'İspanyolca, Fransızca ve İtalyancada bavul "yapılır", Türkçede toplanır. İsim üç ek taşır: çoğul «-lar-», iyelik «-ın-» ve belirtme eki.'
  es: Bavul da yatak gibi "yapılır". Bavul boşaltmak "deshacer", yani yapılanı bozmaktır.
  de: «Koffer» burada tekiliyle aynı biçimdedir. Birden çok olduğunu, "deinen" yerine gelen «deine» gösterir.
  fr: Fransızca bavul toplamayı her işe yarayan "faire" (yapmak) fiiliyle söyler. «Tes», çoğul isimden önce "senin" demektir.
  it: Kalıp "fare le valigie", yani bavulları yapmaktır. Bavullar kimin olursa olsun «le» değişmez.
  pt: «Arrumou», "toplamak" gibi, oda için de kullanılır. "Fazer as malas" (bavulları yapmak) da aynı ölçüde doğaldır.
  ja: Türkçedeki gibi eşyalar "toplanır". Arkadaşlar arasında yalın geçmiş zaman ve yükselen ses soru için yeter.
just-landed:
  from: b66022
  labels: biz | az önce | inmek
  keywords: vardık, uçak, havalimanı, iniş, yeni geldik
  glosses: one = insan | are = -iz | en:landed = indi | finished = bitirdi
  en: Amerikalılar «just» ile basit geçmişi kullanır. İngilizler "we've just landed" demeyi yeğler.
  tr: İngilizce, uçağın inişiyle yolcunun inmesini ayrı fiillerle söyler. Türkçede «indik» hem uçağın inişini hem yolcunun inmesini anlatır.
  es: '"Az önce" anlamını şimdiki zamanlı bir fiil verir: inmeyi bitiriyoruz. «Aterrizar», "tierra" (yer) kelimesinden türer.'
  de: «Gerade» geçmiş zamanla "az önce", şimdiki zamanla "şu anda" demektir.
  fr: Fransızcada az önce yapılan işten "gelinir". İniş bitmiş olsa da «vient» şimdiki zamandadır.
  it: «Appena», yardımcı fiille asıl fiilin arasına girer. Yalnızca kadınlardan oluşan bir grup "atterrate" derdi.
  pt: «A gente» (insanlar), samimi dilde "biz" demektir ve tekil fiil alır. Portekiz'de uçağın inişi "aterrar" ile söylenir.
  ja: Geçmiş zamanlı fiilden sonra «ところ» (yer), işin hemen sonrasını gösterir. Yolcular "indik" yerine çoğu kez "vardık" der.
fasten-belt:
  from: 1dc0c9
  labels: lütfen | bağlamak | sizin | emniyet kemeri
  keywords: emniyet, kemer takmak, güvenlik, uçak, araba
  glosses: your = sizin | you = siz | yourself = kendinizi | on = ön-ek | es:yourself = kendinize | en/fasten = bağlayın | it/Allacci = bağlayın | ja/締めて = bağlayın
  en: «Fasten» kelimesindeki t okunmaz. Amerikalılar arabada çoğu kez kısaca "buckle up" der.
  tr: «Bağla-» hem ip hem kemer için kullanılır. İtalyanca ve Portekizce burada kemerin kimin olduğunu söylemez; Türkçe bunu «kemerinizi» içinde belirtir.
  es: Kemeri "kendinize" bağlarsınız. Kimin taktığını «-se» gösterdiği için kemer yalnızca «el» artikelini alır.
  de: Almanca kemeri anmaz, kişinin kendisini bağlar. Fiil, "Schnalle" (toka) kelimesinden gelir.
  fr: '"İstemek" fiilinin emir biçimi «veuillez», anonsların resmî "lütfen"idir. «Ceinture» her tür kemerdir; burada "de sécurité" gerekmez.'
  it: Ayakkabı da aynı fiille bağlanır. «Allacci» tek kişiye kibarca seslenir; levhalarda "allacciare le cinture" yazar.
  pt: Brezilyalılar arabada kemeri, Türkçede de dendiği gibi, "takar". Uçakta "apertem os cintos" (kemerleri sıkın) sözünü duyabilirsiniz.
  ja: «締めて» kemer ya da kravat sıkmaktır. Kapı kapatmak anlamındaki fiille aynı okunur.
what-to-visit:
  from: 383708
  labels: ne | -meli | biz | gezmek
  keywords: gezilecek yerler, turistik, görülecek, ziyaret, tavsiye
  en: «Should» burada zorunluluğu değil, tavsiyeyi sorar. «Visit» hem yerler hem kişiler için kullanılır.
  tr: 'Buradaki Avrupa dilleri "ne" diye sorar; Türkçe "nere" der, üstelik onu çoğul yapar: «nereleri». İngilizcedeki "should" fiilinin işini de «-meli-» eki görür.'
  es: «Deberíamos», "zorunda olmak" fiilinin koşul kipidir; zorunluluğu tavsiyeye çevirir.
  de: «Besichtigen» görülecek yerleri gezmektir. Arkadaş ziyareti için "besuchen" denir.
  fr: «Visiter» yerler içindir. Kişiler için "rendre visite à" ya da "aller voir" denir.
  it: «Dovremmo» kelimesindeki çift m'yi uzatın. Tek m ile "dovremo", "zorunda kalacağız" demektir.
  pt: Soru kelimesi «o que» ikilisidir. Brezilyalılar ilk kez gezilen yer için "conhecer" (tanımak) da der.
  ja: Tavsiye, "nereyi gezsek iyi olur?" diye sorulur. Yanıt bir yer olduğu için soru kelimesi Türkçedeki gibi «どこ» (nere) olur.
out-of-gas:
  from: 13cb4f
  labels: biz | olmak | -siz kalmış | benzin
  keywords: yakıt, mazot, depo boş, benzinlik, araba, yolda kaldık
  glosses: have = sahip | has = sahip | one = insan | en:of = -den | not = değil
  en: «Out of», bir şeyden hiç kalmadığını anlatır. Amerika'da «gas» benzin anlamına da gelir; İngilizler "petrol" der.
  tr: Buradaki Avrupa dillerinde özne "biz"dir; Türkçede benzindir. Yolcular yalnızca «-imiz» ekinde görünür.
  es: «Nos quedamos sin», "-siz kaldık" demektir. Paradan şarja kadar tükenen her şey için kullanılır.
  de: «Kein» ile «mehr», tükenen şeyin iki yanında durur. Yakıtın gündelik adı "Sprit"tir.
  fr: «Plus», «n'» ile birlikte "artık yok" demektir ve s okunmaz. «Essence» burada esans değil, benzindir.
  it: Kısaca "benzinsiziz" denir; burada «senza» ardından artikel gelmez. Benzinciye "benzinaio" denir.
  pt: '"Estar com" bir şeyin sizde olduğunu, «estamos sem» ise şu anda hiç olmadığını anlatır.'
  ja: Tükenen şey, ip gibi "kopar". Pilin bitmesi de aynı fiille söylenir.
ticket-valid:
  from: 688a69
  labels: olmak | benim | bilet | hâlâ | geçerli
  keywords: süresi doldu, geçerlilik, abonman, kondüktör, tren
  en: «Still» bir durumun sürüp sürmediğini sorar. Amerikalılar biletin "still good" (hâlâ iyi) olup olmadığını da sorar.
  tr: «Hâlâ», geçerliliğin sürdüğünü anlatır. Soruyu kelime sırası değil, sondaki «mi» kurar.
  es: «Todavía» "hâlâ" demektir; "no" ile "henüz değil" olur. Geçerlilik geçici olsa da «es» ile söylenir.
  de: «Gültig» bilet ve pasaportlarda, çoğu kez "gültig bis" (şu tarihe kadar geçerli) biçiminde yazar.
  fr: «Encore» hem "hâlâ" hem "yine" demektir. «Il», soruyu kurmak için «billet» kelimesini yineler, o kadar.
  it: «Ancora» kelimesinde orta heceyi vurgulayın. Vurgu baştaysa "çapa" demektir.
  pt: '"Değer" anlamına da gelen «vale» fiili tek başına "geçerlidir" der. «Ainda» onun önüne gelir.'
  ja: Bileti uzatıp "biletim" yerine "bu bilet" dersiniz, sonra hâlâ kullanılıp kullanılamayacağını sorarsınız.
which-platform:
  from: 58eaa7
  labels: hangi | peron | o | kalkmak | -den
  keywords: tren, hat, istasyon, kalkış, gar, platform
  en: «From» isminden uzakta, cümlenin sonunda kalır. "From which platform" diye başlamak doğrudur ama resmîdir.
  tr: Buradaki Avrupa dillerindeki edatın yerinde «-dan» eki vardır ve isminden hiç ayrılmaz. «Hangi» varken soru eki gerekmez.
  es: «De» (-den) sonda bırakılamaz; bu yüzden soruyu o açar. İspanya'da panolarda "vía" (hat) yazar.
  de: Peron değil «Gleis», yani hat sorulur. "Zug" (tren) eril olduğu için «er» denir; «ab», "abfahren" fiilinin ayrılan parçasıdır.
  fr: Soruyu «de» açar; treni gösteren «il» fiilden sonra gelir. İstasyon panolarında "voie" (hat) yazar.
  it: «Da», «quale binario» sözünün önünde kalmak zorundadır. «Binario» aslında hattır; adını iki rayından alır.
  pt: «De» ismiyle birlikte başa geçer. "Trem" eril olduğu için tren, erkekler için de kullanılan «ele» ile anılır.
  ja: «何番線», "kaç numaralı hat" demektir; «から» (-den) Türkçedeki gibi ardından gelir. Yanıtta «何» yerine bir sayı konur.
round-trip-ticket:
  from: a5e66c
  labels: bir | gidiş-dönüş | bilet | lütfen
  keywords: çift yön, dönüşlü, ücret, tren, gişe
  en: «Round-trip» Amerikan kullanımıdır; karşıtı "one-way"dir. İngilizler "return" (gidiş-dönüş) ya da "single" (tek yön) ister.
  tr: «Gidiş-dönüş» biletten önce gelir ve ona «bileti» kelimesindeki «-i» ile bağlanır. İspanyolca, İtalyanca ve Portekizcede sıra tersidir.
  es: 'Önce bilet, sonra türü söylenir: «de ida y vuelta». Meksika''da "viaje redondo" da denir; tek yön "solo de ida"dır.'
  de: «Rück-» "geri" demektir ama «Rückfahrkarte» iki yönü de kapsar. Gişede kısaca "hin und zurück" (gidiş ve dönüş) de diyebilirsiniz.
  fr: «Aller-retour» hem yolculuğun hem biletin adıdır; "billet" demeye gerek kalmaz. Tek yön "un aller simple" olur.
  it: «Andata e ritorno» biletten sonra gelir; önündeki "di" konuşurken çoğu kez düşer. Tek yön "solo andata"dır.
  pt: Önce bilet gelir; türünü «de ida e volta» söyler. Tek yön "só de ida"dır; Portekiz'de bilete "bilhete" denir.
  ja: «往復», tıpkı Türkçedeki gibi "gitmek" ve "dönmek" ile yazılır. Adet biletten sonra gelir; «一枚» bir yassı şey demektir.
