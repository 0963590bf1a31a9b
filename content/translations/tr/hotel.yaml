have-reservation:
  from: 8c8c0b
  labels: ben | sahip olmak | bir | rezervasyon
  keywords: yer ayırttım, giriş, resepsiyon, oda, kayıt
  glosses: I-have = sahibim | it/Ho = sahibim
  en: «Reservation» oda, masa ya da uçuş için kullanılır. İngiltere'de "a booking" dendiğini de duyarsınız.
  tr: Buradaki Avrupa dilleri "bir rezervasyona sahibim" der. Türkçede rezervasyon "vardır"; sahibi yalnızca «-um» ekinde görünür.
  es: «Reservación» Meksika ve Orta Amerika'da yaygındır. İspanya'da ve Güney Amerika'nın çoğunda "reserva" denir.
  de: «-ung» ekiyle türeyen isimler dişildir; bu yüzden «eine» denir. "Ich habe reserviert" (yer ayırttım) da aynı ölçüde yaygındır.
  fr: «-tion», bizdeki "-syon" gibi okunur. Kimin adına olduğunu söylemek için "au nom de" ekleyin.
  it: «Prenotazione», önceden not etme demektir. Yer ayırtmak "prenotare" fiiliyle söylenir.
  pt: Rezervasyona kısaca «reserva» denir. Brezilya'nın çoğunda baştaki r, h gibi okunur.
  ja: Rezervasyon burada sahip olunan değil, yapılan bir şeydir. «しています», yapıldığını ve hâlâ geçerli olduğunu söyler.
room-available:
  from: 3b223c
  labels: siz | sahip olmak | bir | oda | boş
  keywords: müsait, yer var mı, konaklama, rezervasyon, pansiyon
  glosses: you-have = sahipsiniz | your = sizin
  en: «Available» burada isimden sonra gelir. "A free room" isterseniz bedava oda istediğiniz sanılabilir.
  tr: 'Buradaki Avrupa dillerinde özne "siz"dir; Türkçede odadır ve size iyelik ekiyle bağlanır. Yanıt da tek kelimedir: «var» ya da "yok".'
  es: «Libre» boş demektir; bedava ise "gratis" olur. Meksika'da odaya çoğu kez "cuarto" denir.
  de: «Frei» isimden sonra geldiği için ek almaz. Pansiyonlar kapıya «Zimmer frei» levhası asar.
  fr: «Chambre» yatılacak odadır. Yeri kalmayan otel "complet" (dolu) levhası asar.
  it: «Camera» kamera değil, yatak odasıdır; bizdeki "kamara" buradan gelir. Otele topluca sormak için çoğul "avete" kullanın.
  pt: «Vago» burada "boş" demektir; "belirsiz" anlamına da gelebilir. «Quarto» aynı zamanda "dördüncü"dür.
  ja: «空いている» (boş duran), nitelediği ismin önüne gelen bir fiildir. Türkçedeki gibi, böyle bir odanın var olup olmadığı sorulur.
cannot-find-key:
  from: b7be36
  labels: ben | -ebilmek | -me (olumsuzluk) | bulmak | benim | anahtar
  keywords: kayıp, kaybettim, oda kartı, kapıda kaldım, kilit
  glosses: en/can't = -emez
  en: 'Sonuçsuz arama için İngilizce de Türkçe gibi "bulamıyorum" der: «can''t». "I don''t find my key" yabancı kaçar.'
  tr: 'Her şey iki kelimeye sığar: «bul-» ardından "yapamama" için «-amı-», zaman için «-yor-», kişi için «-um» gelir.'
  es: İspanyolca kısaca "bulmuyorum" der. "Encontrar" fiilindeki o, vurgu alınca «-ue-» olur.
  de: «Nicht» nesneden sonraya kalır; bu yüzden cümle son kelimesine kadar iyi haber gibi duyulur.
  fr: '"-ebilmek" gerekmez. Anahtar kimin olursa olsun «ma» dişildir, çünkü «clé» dişildir.'
  it: '"Bulamıyorum" için «non trovo» yeter. Uğraştığınızı vurgulamak için "non riesco a trovare" deyin.'
  pt: «Não consigo», deneyip başaramamaktır. «Achar», Brezilya'da "encontrar" ile birlikte gündelik "bulmak"tır.
  ja: Özne anahtardır ve ortaya çıkmamaktadır. Arayan kişiden hiç söz edilmez.
breakfast-included:
  from: 8a3c8e
  labels: olmak | artikel | kahvaltı | dâhil
  keywords: sabah, oda kahvaltı, fiyat, ücret, yemek, açık büfe
  en: İngilizcede öğün adları genellikle artikel almaz. Soruyu, «is» fiilinin başa geçmesi kurar.
  tr: «Kahvaltı», "kahve altı" sözünden gelir; Brezilya'da da bu öğün adını kahveden alır. Soruyu sıra değil, «mi» kurar.
  es: Özne sorunun sonuna kalabilir. «Desayuno», "ayuno"yu, yani orucu bozan öğündür.
  de: «Frühstück», "erken parça" demektir. Fiyat listelerinde «inbegriffen» yerine çoğu kez "inklusive" yazar.
  fr: «Compris» hem "dâhil" hem "anlaşıldı" demektir. Kahvaltı "küçük öğle yemeği"dir; Quebec'te ise kısaca «déjeuner» denir.
  it: Kelimeler düz cümledekilerle aynıdır; soru olduğunu ses tonu gösterir. «Inclusa», «colazione» kelimesine uyarak dişildir.
  pt: Brezilya'da kahvaltı, ne içerseniz için "sabah kahvesi"dir. Portekiz'de "pequeno-almoço" denir.
  ja: Kahvaltı odaya "ekli" gelir. Oteller «朝食» der; evde "asagohan" denir.
wifi-password:
  from: bc9039
  labels: ne | olmak | artikel | Wi-Fi | şifre
  keywords: wifi, internet, parola, kablosuz ağ, bağlanmak
  en: 'İki isim, tamlama eki olmadan yan yana durur. İstediğiniz şey sondakidir: «password».'
  tr: Buradaki Latin kökenli diller önce şifreyi söyler. Türkçede sıra tersidir ve iki ismi «-si» bağlar; «-dir» ise biraz resmî bir yüklem ekidir.
  es: Bir bilgiyi öğrenmek için «cuál» (hangisi) diye sorun. "Qué es" şifrenin tanımını isterdi.
  de: Almanca şifrenin, adın ya da numaranın "nasıl" olduğunu sorar. Kablosuz ağa «WLAN» denir; "ve-lan" okunur.
  fr: «Code», "mot de passe" yerine sık kullanılan kısa bir sözdür. «Wifi», "vifi" gibi okunur.
  it: «Qual è» kesme işaretsiz yazılır. İki isim de İngilizceden alınmıştır ama İtalyanca sırayla dizilir.
  pt: Önce şifre gelir; «do», edatla artikelin kaynaşmasıdır. Konuşurken «é» çoğu kez düşer.
  ja: «の», "-in" eki gibi iki ismi bağlar. «Wi-Fi» genellikle Latin harfleriyle yazılır.
price-per-night:
  from: 13588a
  labels: ne | kadar | olmak | o | başına | gece
  keywords: fiyat, ücret, oda fiyatı, bir gece, kaç para
  en: «How much» ile «is», "ne kadar" gibi fiyat sorar. Konuşurken «per night» yerine çoğu kez "a night" denir.
  tr: 'İngilizce ve Almanca "gece başına" der; Türkçe "gece" kelimesinden bir isim türetir: «geceliği». Fiil de gerekmez.'
  es: «Cuánto» tek kelimeyle "ne kadar" demektir. Birim fiyat "para" ile değil, «por» ile söylenir.
  de: «Pro», "başına" demektir ve artikel almaz. Konuşurken "was kostet" (ne tutuyor) da aynı ölçüde yaygındır.
  fr: Konuşurken «combien», yanıtta fiyatın geleceği yerde kalır. «Par nuit» artikel almaz.
  it: 'İtalyancada "per" kelimesi vardır; ama gecelik fiyat genellikle «a» alır: «a notte».'
  pt: «Quanto», "ne kadar" demektir. Brezilya'da oteller günlük fiyattan söz ettiği için yanıtta "diária" geçebilir.
  ja: «泊» kalınan geceleri sayar. "Bir gece"yi «いくら» (ne kadar) yanına koymak "başına" demeye yeter.
leave-luggage:
  from: 92bf21
  labels: -ebilmek | ben | bırakmak | benim | bavullar | burada
  keywords: bagaj, valiz, emanet, eşya, çanta, saklamak
  glosses: would = geniş-zaman | ja/ここ = bura
  en: «Bags» bavulları da kapsar. "Luggage" aynı anlamdadır ama hiç çoğul olmaz.
  tr: 'İsim üç ek taşır: çoğul «-lar-», iyelik «-ım-» ve belirtme «-ı». "Ben" ise en sonda, «miyim» içindedir.'
  es: '"Benim" bile çoğul olur: «mis», «maletas» kelimesine uyar. Arjantin''de bavullara "valijas" denir.'
  de: Kaç bavulunuz olursa olsun «Gepäck» tekildir. "İzin vermek" anlamına da gelen «lassen» sona gider.
  fr: Bizdeki "bagaj", «bagages» kelimesinden gelir. Fransızcada sayılabilir ve genellikle çoğuldur.
  it: Bavulların sizin olduğu bellidir; «i» artikeli yeter. Kısa «qui» fiilin hemen ardına girer.
  pt: «Malas» bavullardır; İspanyolcadaki "kötü" ile ilgisi yoktur. «Minhas» ona uyarak dişil ve çoğuldur.
  ja: «預け-» emanet etmektir; bankaya para yatırmak için de kullanılır. «-られます», "-ebilmek" anlamını ekler.
no-hot-water:
  from: 40849e
  labels: dolgu özne | var olmak | değil | sıcak | su
  keywords: duş, soğuk, kombi, şofben, akmıyor, şikâyet
  glosses: has = sahip | it/c' = orada | fr/y = orada | fr/Il = dolgu-özne | de/Es = dolgu-özne | not = değil
  en: «There» burada bir yeri göstermez, öznenin yerini doldurur. «No» ismi olumsuz yapar; fiil "not" almaz.
  tr: 'Buradaki Avrupa dilleri "var" kalıbına bir olumsuzluk ekler. Türkçede bunun için ayrı, tek bir kelime vardır: «yok».'
  es: «Hay» (var) özne istemez ve çoğulda değişmez. Musluktaki C, «caliente», yani sıcak demektir.
  de: «Es gibt» (o verir), "var" demektir. Musluktan akan sıcak su için genellikle «warmes» (ılık, sıcak) denir.
  fr: Olumsuzluk, "il y a" (var) kalıbındaki «y a» kısmını sarar. Hızlı konuşmada söz «y a pas» diye kısalır.
  it: «C'è», "var" demektir. «Calda», İngilizce "cold" (soğuk) kelimesine benzer ama "sıcak"tır.
  pt: Brezilyalılar "var" için öznesiz «tem» (sahiptir) kullanır. Portekiz'de ve resmî yazıda "há" denir.
  ja: 'Sıcak suyun, soğuk su "mizu"dan ayrı bir adı vardır: «お湯». "Akmıyor" der gibi, çıkmadığını söylersiniz.'
another-towel:
  from: 93f8b6
  labels: ben | ihtiyaç duymak | bir | başka | havlu
  keywords: yedek, ekstra, kat hizmetleri, banyo, duş, temiz havlu
  en: «Another», "an" ile "other" kelimelerinin bitişik yazılmışıdır. Hem "bir tane daha" hem "başka bir" demek olabilir.
  tr: Fransızca ve İtalyanca "bir başka" der; Türkçede «bir» ile «daha» ismi sarar. «Lazım» fiil değildir ve özne havludur.
  es: «Otra» tek başına "bir tane daha" demektir. Önüne "una" koymak, öğrenenlerin klasik hatasıdır.
  de: «Noch ein» bir tane daha, "ein anderes" ise başkasını ister. «Handtuch» (el bezi) her boy havludur.
  fr: «Il me faut», "bana lazım" demektir; «il» göstermeliktir. «Serviette» hem havlu hem peçetedir.
  it: '"Bana havlu lazım" sözündeki gibi «serve» fiilinin öznesi havludur. «Asciugamano», "el kurutur" demektir.'
  pt: Fazladan havlu için «mais uma» (daha bir) denir. "Outra", değiştirilmesini istediğiniz anlamına da gelebilir.
  ja: Havlu ve bilet gibi yassı şeyler «枚» ile sayılır. Sayıdan önce «もう», "daha" demektir.
wake-at-seven:
  from: c8c239
  labels: uyandırmak | beni | -de | yedi | saat | lütfen
  keywords: uyandırma servisi, alarm, sabah, erken, resepsiyon, kaldırmak
  glosses: you = siz | en/Wake = uyandırın | de/Wecken = uyandırın | fr/réveiller = uyandırmak | it/svegli = uyandırın | pt/acorde = uyandırın | ja/起こして = uyandırın
  en: «At» ardından yalın sayı burada "yedide" gibi saat diye anlaşılır. Otelde bu hizmete "wake-up call" denir.
  tr: İngilizcede uyanmak ile uyandırmak aynı fiildir; Türkçe «uyan-» köküne «-dır-» ekler. Edatın yerinde de «-de» vardır.
  es: «Las», söylenmeyen "horas" (saatler) yerine geçtiği için dişil ve çoğuldur.
  de: Saatler «um» alır; başka yerde "çevresinde" demektir ama burada tam saati bildirir. Çalar saate "Wecker" denir.
  fr: «Merci de», peşin teşekkürle rica eder. Saat söylerken «heures» atılamaz.
  it: '«Mi» kibar emirden önce gelir. Arkadaşa söylerken sona bitişirdi: "svegliami".'
  pt: «Às» üzerindeki aksan işareti, edatla artikelin kaynaştığını gösterir. «Acorde» burada "uyandırın" demektir; İspanyolca "acordar" ise anlaşmaktır.
  ja: Yedi çoğu kez "nana" okunur; ama «時» önünde genellikle "shichi" olur. Uyandırma servisine "mōningu kōru" denir.
room-noisy:
  from: 6cb860
  labels: artikel | oda | olmak | fazla | gürültülü
  keywords: ses, gürültü, sessiz, şikâyet, uyuyamıyorum
  en: «Too», katlanabileceğinizden fazlası demektir ve sözü şikâyete çevirir. "Very" ise "çok" demek olurdu.
  tr: Artikel de fiil de gerekmez; "gürültü" ile «-lü» yüklemi kurar. "Fazla" yerine "çok" da denebilir.
  es: «Ruidosa» dişil isme uyar; «demasiado» ise burada zarftır ve o'sunu korur.
  de: «Laut» hem "yüksek sesli" hem "gürültülü" demektir. «Zu» burada "-e" değil, "fazla" anlamındadır.
  fr: «Bruyante», "bruit" (gürültü) ile akrabadır. Dişil «-e», önündeki t'yi duyulur kılar.
  it: «Rumorosa», "gürültülü" gibi "rumore" (gürültü) kelimesinden türer.
  pt: '«Demais», pekiştirdiği sıfattan sonra gelir. Hoş bir kelimeyle övgü de olabilir: "bom demais".'
  ja: '"Fazla" anlamını bir fiil verir: «-すぎます» (aşar). "Urusai" (gürültülü) sıfatının gövdesine eklenir.'
leaving-tomorrow:
  from: 5573a4
  labels: biz | ayrılmak | yarın
  keywords: çıkış, gidiyoruz, yola çıkmak, son gece, odayı boşaltmak
  glosses: off = ön-ek
  en: «-ing» biçimi, "-yor" gibi kesinleşmiş planlar için de kullanılır. "Will" gerekmez.
  tr: İspanyolca burada "gitmek", Almanca "yola çıkmak" der. «Ayrıl-» ise bir çiftin ağzında ayrılık haberi de olabilir.
  es: Tek başına «vamos», "gidiyoruz" demektir. «Nos» eklenince "çekip gitmek, ayrılmak" olur.
  de: '"Abreisen" fiili ikiye ayrılır; cümleyi «ab» kapatır. Yerine "an" gelse varıyor olurdunuz.'
  fr: «Partons» tek başına durabilir; "quitter" ise neyi terk ettiğinizi ister. Kesin plan için şimdiki zaman yeter.
  it: «Partiamo» yola çıkmak içindir. Otelden dışarı çıkmak ise "usciamo" olurdu.
  pt: «Embora», "gitmek" fiilini "ayrılmak" yapar. "Em boa hora" (hayırlı saatte) sözünden doğmuştur.
  ja: Japoncada ayrı bir gelecek zaman çekimi yoktur; zamanı «明日» belirler. «出発», havalimanlarındaki gidiş levhalarında da yazar.
one-more-night:
  from: 0a4bc9
  labels: -ebilmek | ben | kalmak | bir | daha | gece
  keywords: uzatmak, konaklama, ekstra gece, rezervasyon, fazladan
  glosses: would = geniş-zaman
  en: «More» (daha), sayıyla ismin arasında durur. «Stay», süreden önce "for" istemez.
  tr: «Daha», fazlasını istediğiniz şeyden sonra gelir; İngilizce ve Almancada burada önce söylenir. «-abil-» hem yeterlik hem izin sorar.
  es: Kalmak dönüşlüdür; «-me» bundandır. «Más», "bir gece daha" sözündeki gibi isimden sonra gelir.
  de: «Noch» (hâlâ), sayıdan önce "daha" demektir. «Bleiben» sonda bekler.
  fr: «Rester», "kalmak" demektir. Fazladan olan şey için isimden sonra «de plus» denir.
  it: «In più», "daha" gibi isimden sonra gelir. «Restare» kalmak, "riposare" dinlenmektir.
  pt: '«Mais» sayıdan önce gelir: daha bir gece. «Ficar», "olmak" ve "bulunmak" anlamlarına da gelir.'
  ja: «一泊» zaten bir gecelik konaklamadır; kısaca bir tane daha "yapıp" yapamayacağınızı sorarsınız.
which-floor:
  from: c23202
  labels: hangi | kat | olmak | artikel | havuz | -de
  keywords: yüzme havuzu, kaçıncı kat, nerede, yüzmek, teras
  en: «On», «floor» kelimesinden uzakta, sonda kalır. ABD'de birinci kat, bizim zemin kat dediğimiz yerdir.
  tr: Buradaki Avrupa dillerindeki edatın yerinde, sert ünsüzden sonra «-ta» olan ek vardır. Soru kelimesi de başa geçmez.
  es: Soruyu «en» açmak zorundadır. Havuza Meksika'da "alberca", Arjantin'de "pileta" denir.
  de: Almancada katın "içinde" olunur. Saymaya, bizdeki gibi zemin katın ("Erdgeschoss") üstünden başlanır.
  fr: '«Étage», zeminin üstündeki katlardır. Zemin katın ayrı bir adı vardır: "rez-de-chaussée".'
  it: «Piano» binanın katıdır. "Plan", "yavaş" ve "alçak sesle" anlamlarına da gelir.
  pt: «Andar» hem kat hem de "yürümek" fiilidir. Sabit bir yer «fica» ile söylenir.
  ja: «何», kat sayma sözü «階» önünde sayının yerini alır. Bizim zemin kat dediğimiz yer birinci kat sayılır.
separate-beds:
  from: 161f9e
  labels: biz | tercih etmek | ayrı | yataklar
  keywords: tek kişilik, iki yatak, çift kişilik, oda, ayrı ayrı
  glosses: do = etmek | some = bazı | would-have = alırdık
  en: «Separate» sıfat olunca sonu zayıf bir "rıt" gibi, fiil olunca "reyt" diye okunur.
  tr: Buradaki Avrupa dilleri çoğul kullanır; «yatak» ise belli yatakları değil türü anlattığı için tekil kalır. Tercih de "edilir".
  es: «Separadas», «camas» kelimesini izler ve onun gibi dişil çoğul olur. Çift kişilik yatak "cama matrimonial"dir.
  de: Tercih, «lieber» (tercihen) zarfındadır. "Bevorzugen" fiili de vardır ama daha resmîdir.
  fr: Belirsiz çoğul isim burada önüne «des» ister. Rezervasyon sitelerinde bunlara "lits jumeaux" (ikiz yataklar) denir.
  it: «Letti» de «separati» de çoğulu «-i» ile gösterir. Çift kişilik yataklı odaya "matrimoniale" denir.
  pt: «Preferimos» şimdiki zamanda da geçmişte de aynıdır. Tek kişilik yataklar "camas de solteiro", yani bekâr yataklarıdır.
  ja: 'Seçiminizi, ona "iyi" diyerek bildirirsiniz: «がいい». «々» önceki karakteri yineler; sonuç tıpkı "ayrı ayrı" gibidir.'
sheets-dirty:
  from: 1a7dad
  labels: artikel | çarşaflar | olmak | kirli
  keywords: nevresim, yatak, lekeli, temiz, kat hizmetleri, şikâyet
  en: Çoğul, «sheets» ve «are» kelimelerinde görünür; «the» ya da sıfat hiç çoğul olmaz.
  tr: İsimle ardındaki sıfat, fiilsiz ve artikelsiz tam bir cümledir. Yer değiştirseler yalnızca "kirli çarşaflar" olurdu.
  es: «Están» çarşafların o anki durumunu anlatır. «Sábanas» kelimesinde ilk heceyi vurgulayın; yoksa "savanlar" demiş olursunuz.
  de: «Bettwäsche», bütün yatak takımını anlatan tekil bir kelimedir; fiil bu yüzden «ist» olur. Tek çarşaf "Laken"dir.
  fr: «Sales», "kirli" demektir; İngilizcedeki indirimle ilgisi yoktur. «Draps» kelimesinde p ile s okunmaz.
  it: Tek çarşaf eril "lenzuolo"dur; yataktaki takım ise a ile biten dişil çoğul «le lenzuola» olur.
  pt: Tekili "lençol"dür. Sonu l olan çoğu isim gibi, çoğulda bu harfi «-is» ile değiştirir.
  ja: «汚れています», kirlendiklerini ve hâlâ kirli olduklarını söyler. «シーツ» İngilizce çoğuldan gelir ama tek çarşaf için de kullanılır.
change-rooms:
  from: c2f90c
  labels: ben | istemek | değiştirmek | oda
  keywords: başka oda, oda değişikliği, geçmek, taşınmak, farklı
  glosses: like = istemek | to = -mek | ja/変えたい = değiştirmek-ister
  en: Değişimde iki oda olduğu için «rooms» çoğuldur. "Change the room" odayı yeniden döşemek anlamına gelebilir.
  tr: 'Sıra İngilizcedekinin tersidir: oda, değiştirmek, istemek, ben. «Değiş-» köküne gelen «-tir-» işi sizin yaptığınızı gösterir.'
  es: Artikelsiz «cambiar de», birini bırakıp ötekine geçmektir. "Cambiar la habitación" odada değişiklik yapmak olabilir.
  de: «Wechseln», para bozdurmaktaki gibi birini ötekiyle değiştirmektir. Değişiklik yapmak ise "ändern" olur.
  fr: «Changer de» yalın, tekil isim alır. Tren ve fikir değiştirmek de aynı kalıpla söylenir.
  it: «Cambiare» ile «camera», "oda değiştirmek" sözündeki gibi doğrudan yan yana gelir. Yalın isim, başka bir oda istediğinizi gösterir.
  pt: «Queria», "istiyordum" gibi biçimce geçmiş, anlamca kibar bir istektir. «Trocar de» üst değiştirmek için de kullanılır.
  ja: «-たい» eki "istemek" demektir. Sözü «が» (ama) ile açık bırakmak, sonraki adımı kibarca görevliye bırakır.
window-stuck:
  from: e7a9ca
  labels: artikel | pencere | -me (olumsuzluk) | açılmak
  keywords: sıkışmış, cam, bozuk, havalandırmak, tamir
  glosses: es/abre = açar | fr/ouvre = açar | it/apre = açar | ja/開きません = açılmaz
  en: «Won't» burada gelecekle ilgili değildir. Pencereden, açılmayı reddediyormuş gibi söz eder.
  tr: İngilizcede açmak ile açılmak aynı fiildir; birkaç dil "kendini açmak" der. Türkçe «aç-» köküne «-ıl-» ekler.
  es: '«Se», "-ıl" ekinin işini görür: pencere "kendini açmıyor". Kimin uğraştığı önemli değildir.'
  de: Kelimesi kelimesine "pencere açık gitmiyor" denir. "Aufgehen" açılmak, "aufmachen" açmaktır.
  fr: Açılan şey "kendini açar". Dönüşlü «s'», «ne» ile «pas» arasında, fiilinin yanında kalır.
  it: «Si», «apre» fiilini "açılıyor" yapar ve pencere özne olur. Araba ya da tren penceresi "finestrino"dur.
  pt: Dönüşlü zamir gerekmez. Brezilyalılar, pencere istemiyormuş gibi "não quer abrir" da der.
  ja: Japoncada da "açılmak" ve "açmak" gibi fiil çiftleri vardır. «開きません» "açılmıyor", "akemasen" "açmıyorum" demektir.
paid-online:
  from: b09959
  labels: ben | zaten | ödemek | internetten
  keywords: ön ödeme, ödeme, çevrim içi, online, rezervasyon, fatura
  glosses: en:paid = ödedi | pt:paid = ödedim | ja:paid = ödedi
  en: Amerikan İngilizcesi «already» ile basit geçmişi kullanır. İngilizler "I've already paid" demeyi yeğler.
  tr: 'İspanyolca ve Fransızca, kelimesi kelimesine "hat üzerinde" der; Türkçe ayrılma ekini kullanır: «internetten». «Zaten», yeniden istemeye gerek olmadığını sezdirir.'
  es: «Pagué» kelimesindeki okunmayan u, "pagar" fiilinin g sesini korur. "Por internet" de «en línea» kadar yaygındır.
  de: İki zarf da «habe» ile «bezahlt» arasında durur. «Schon» ile "schön" (güzel) kelimelerini karıştırmayın.
  fr: '"Dejavu" sözünden tanıdığınız «déjà», yardımcı fiille ortacın arasına girer. «En ligne», "online" çevirisidir.'
  it: «Già», geçmiş zamanın iki parçasını ayırır. İtalyanca «online» kelimesini olduğu gibi almıştır.
  pt: '«Pela», "por" ile "a" kaynaşmasıdır: internet yoluyla. «Já», basit geçmişe "çoktan" anlamını katar.'
  ja: «ネット», "intānetto" kelimesinin kısasıdır; «で» onu araç yapar. Geçmiş zamanlı fiille «もう», "çoktan" demektir.
dogs-allowed:
  from: 6fc523
  labels: olmak | köpekler | serbest
  keywords: evcil hayvan, hayvan dostu, serbest mi, izin, yasak mı
  glosses: fr/admis = kabul-edilmiş | it/ammessi = kabul-edilmiş
  en: Edilgen yapı, kuralı kimin koyduğunu söylemez. Artikelsiz «dogs» genel olarak köpeklerdir.
  tr: Buradaki Avrupa dilleri çoğul kullanır; Türkçede tekil «köpek» bütün türü anlatır. «Kabul ediliyor» edilgendir ve kabul edeni anmaz.
  es: «Se», "olmak" fiili olmadan edilgen kurar. Özne «perros» olduğu için fiil çoğuldur.
  de: 'Kuruluş İngilizcedekiyle aynıdır: fiil başa geçer, artikelsiz çoğul «Hunde» bütün köpekleri kapsar.'
  fr: İsim başta kalır; soruyu kurmak için «ils» onu fiilden sonra yineler. Genel olarak köpekler «les» alır.
  it: Özne sona gelir; «ammessi» ona uyarak önceden çoğul olur. Tür olarak köpekler «i» artikelini alır.
  pt: Görevlilere «vocês» (sizler) diye seslenip köpek kabul edip etmediklerini sorarsınız. Portekiz'de «cachorros» yavru köpeklerdir; köpekler "cães" olur.
  ja: '"Köpek de kalabilir mi?" diye sorarsınız. İzni, fiilin "-ebilmek" biçimi anlatır.'
here-is-id:
  from: 736b69
  labels: işte | olmak | benim | kimlik
  keywords: nüfus cüzdanı, kimlik kartı, pasaport, belge, buyurun, giriş
  glosses: en/Here = burada | es/Aquí = burada | de/Hier = burada | pt/Aqui = burada
  en: «Here is» bir şey uzatırken söylenir; özne fiilden sonra gelir. «ID» iki harf olarak, "ay-di" diye okunur.
  tr: «İşte», Fransızca ve İtalyancadaki karşılığı gibi, fiilsiz bir cümle kurar. Buradaki öteki dillerin ayrı yazdığı "benim" de «-im» ekidir.
  es: «Identificación» her yerde anlaşılır. Ulusal kimlik kartının "cédula" ve "DNI" gibi yerel adları vardır.
  de: «Ausweis» her türlü kimlik kartıdır. Ulusal kimlik "Personalausweis", pasaport "Reisepass" olur.
  fr: «Voici» (işte), "vois ci" (buraya bak) sözünden doğmuştur. «Pièce» burada resmî belge, başka yerde madeni para ya da odadır.
  it: «Ecco», tıpkı "işte" gibi fiilsiz bir cümle kurar. Görevli «documento» isterse kimliği kastediyordur.
  pt: Tek başına «documento» kimlik diye anlaşılır. Brezilyalılar kendi kimlik kartlarına çoğu kez "RG" der.
  ja: «こちら», uzattığınız şeyi kibarca sunar. «身分証», "statü kanıtı" demektir.
sea-view:
  from: 0cab48
  labels: o | sahip olmak | deniz | manzara
  keywords: denize bakan, deniz gören, balkon, oda, sahil, manzaralı
  glosses: has = sahip | on = üzerine | on-the = üzerine+art.
  en: «Sea», bir sıfat gibi eksiz olarak «view» önüne gelir. Amerikan otelleri genellikle "ocean view" diye tanıtır.
  tr: Buradaki Latin kökenli diller manzarayı denize bir edatla bağlar. Türkçede «deniz» ile "manzara" kelimelerini «-sı» birleştirir.
  es: Manzara "denize"dir; «al», "a" ile "el" kaynaşmasıdır. İspanya'da çoğul "vistas" yeğlenir.
  de: «Meerblick» tek bir birleşik kelimedir ve artikel istemez. «Es», "das Zimmer" (oda) yerine geçtiği için cinsiyetsizdir.
  fr: «Elle», dişil "chambre", yani odadır. «-t-» bir anlam taşımaz; kaynaştırma harfi gibi iki ünlüyü ayırır.
  it: Manzara "denizin üzerine"dir; "su" ile "il" kaynaşıp «sul» olur. İlanlarda kısaca "vista mare" yazar.
  pt: Manzara «para» ile denize doğru bakar. Brezilya'da konuşurken «para o», "pro" diye kısalır.
  ja: '"Manzara" kelimesine gerek yoktur. «見えます» ile denizin görünüp görünmediğini sorarsınız.'
do-not-disturb:
  from: 42cc76
  labels: lütfen | -me (olumsuzluk) | rahatsız etmek
  keywords: kapı kartı, uyuyorum, girmeyin, mahremiyet, kat hizmetleri
  glosses: make = etmek | one = insan | en/disturb = rahatsız-edin | pt/perturbe = rahatsız-edin | ja/起こさないで = uyandırmayın
  en: Levhalarda «do not» açık yazılır ve nesne atılır. Sözlü olarak "please don't disturb me" dersiniz.
  tr: Buradaki Avrupa dillerindeki tek fiil, Türkçede "rahat", «-sız» ve bir yardımcı fiille kurulur. Olumsuzluk da onun içindeki «-me-» ekidir.
  es: Levhalarda emir çoğu kez mastarla verilir. «Molestar» burada rahatsız etmektir; İngilizce "molest" ise taciz etmektir.
  de: Duyurularda çoğu kez mastar kullanılır ve sona konur; böylece "sen" ile "siz" arasında seçim yapmak gerekmez.
  fr: «Prière de», duyuruların "rica olunur" sözüdür. Mastardan önce «ne» ile «pas» yan yana durur.
  it: «Si prega di», levhaların "rica olunur" sözüdür. "Prego" ile aynı fiildendir.
  pt: 'Brezilya''da kapı kartlarında gerçek bir emir yazar: «não perturbe». Portekiz''de genellikle "não incomodar" yazar.'
  ja: Japonya'da kapı kartı "lütfen uyandırmayın" der. «-ないで» ile «ください», bir şeyin yapılmamasını rica eder.
use-elevator:
  from: 07e6a8
  labels: lütfen | kullanmak | artikel | asansör
  keywords: asansöre binmek, yukarı, kat, merdiven, çıkmak
  glosses: you = siz | en/use = kullanın | es/Use = kullanın | pt/Use = kullanın | de/Nehmen = alın | it/Prenda = alın
  en: «Use» fiili, ismin tersine z sesiyle biter. İngiltere'de «elevator» yerine "lift" denir.
  tr: '"Asansör", Fransızca "ascenseur" kelimesinin Türkçe yazılışıdır. Artikelin işini «-ü» eki görür.'
  es: «Use» İngilizcedeki gibi yazılır ama iki heceyle, yazıldığı gibi okunur. Meksika'da asansöre "elevador" denir.
  de: Asansör "alınır"; «den» onun nesne olduğunu gösterir. «Aufzug», "yukarı çekiş" demektir; "Fahrstuhl" da denir.
  fr: Asansör de otobüs gibi "alınır". Bizdeki kelimenin kaynağı «ascenseur», adını yukarı çıkmaktan alır.
  it: «Prenda» kibar "alın"dır; arkadaşa "prendi" denir. "Lo", ünlüden önce «l'» olur.
  pt: «Use», "usar" fiilinin emridir ve Brezilya'da "uzi" gibi okunur. Zemin katın düğmesinde çoğu kez T ("térreo") yazar.
  ja: Görevliler konuklara «ご-», bir isim ve «ください» ile seslenir. Gündelik biçim "tsukatte kudasai"dir.
slept-well:
  from: 38fbe1
  labels: biz | uyumak | çok | iyi
  keywords: dinlendik, deliksiz, mışıl mışıl, uyku, rahat, sabah
  glosses: en:slept = uyudu | pt:slept = uyuduk
  en: «Slept», "sleep" fiilinin düzensiz geçmiş biçimidir. Bu fiil, "good" sıfatını değil, «well» zarfını alır.
  tr: İngilizce "good" sıfatı ile "well" zarfını ayırır; «iyi» ikisine de yeter. "Biz" anlamını sondaki «-k» eki taşır.
  es: «Dormimos» hem "uyuruz" hem "uyuduk" demektir. Kahvaltıda herkes bunu geçmiş diye anlar.
  de: «Gut», "iyi" gibi hem sıfat hem zarftır. Cümleyi kapatması gereken «geschlafen» kelimesinden önce gelir.
  fr: «Très bien» fiilin içine, yardımcı fiille ortacın arasına girer.
  it: «-issimo» eki, "bene" (iyi) kelimesine "çok" anlamını katar. "Molto bene" sözünden daha sıcaktır.
  pt: «Dormimos» şimdiki zaman da olabilir, geçmiş de. Brezilya'da samimi dilde tekil fiille "a gente dormiu" denir.
  ja: «眠れました», "uyuyabildik" demektir; iyi bir geceyi anlatmanın olağan yoludur. «よく», "sık" anlamına da gelebilir.
clean-later:
  from: ae5f4d
  labels: -ebilmek | siz | temizlemek | geç | daha
  keywords: temizlik, kat hizmetleri, oda, şimdi değil, toplamak
  glosses: would = geniş-zaman
  en: '«Later», "late" (geç) ile "daha" anlamındaki «-er» ekinden oluşur: hem "daha geç" hem de buradaki gibi "sonra" demektir. Oda söylenmeden anlaşılır.'
  tr: «Temizleyebilir», "temiz" sıfatından «-le-» ile türer; İngilizcede ikisi aynı kelimedir. İspanyolca, Fransızca ve İtalyanca "daha geç", Türkçe «daha sonra» der.
  es: «Más tarde», "daha geç" demektir. Artikelle "la tarde" öğleden sonradır.
  de: «Später», "spät" (geç) kelimesine «-er» ekler. «Putzen» diş fırçalamak için de kullanılır.
  fr: «Plus» kelimesindeki s ile «tard» kelimesindeki d okunmaz. Bütün odayı temizlemeye "faire le ménage" da denir.
  it: 'Türkçedeki gibi "daha" ayrı bir kelimedir: «più», «tardi» önüne gelir. «Può» kibar "-ebilir misiniz"dir.'
  pt: «Tarde» öğleden sonra da demektir; ama «mais tarde» ilerideki herhangi bir saat olabilir. "Depois" da olur.
  ja: «後で», karşılaştırma içermeyen bir "sonra"dır. «掃除» oda temizliği içindir; çamaşır ya da bulaşık için kullanılmaz.
fill-form:
  from: 454b62
  labels: lütfen | doldurmak | bu | form
  keywords: kayıt, evrak, belge, giriş, bilgilerinizi yazın
  glosses: you = siz | en/fill = doldurun | es/Llene = doldurun | de/Füllen = doldurun | fr/remplir = doldurmak | it/Compili = doldurun | pt/Preencha = doldurun
  en: Form için Amerikalılar «fill out», İngilizler çoğu kez "fill in" der. Bu iki karşıt söz burada aynı anlamdadır.
  tr: İngilizce ve Almanca form için fiile bir parça ekler; «doldurun» bardak için de aynıdır. «Bu» ardından nesne «-u» almak zorundadır.
  es: «Llene», "doldurun" gibi tek başına yeter. İspanya'da "rellene" denir.
  de: «Füllen» ile «aus» birlikte "doldurmak" demektir; ama «aus» en sona gitmek zorundadır.
  fr: «Veuillez», görevlilerin ve levhaların resmî "lütfen"idir. Kâğıt form «formulaire» olur; "forme" biçim demektir.
  it: «Modulo» burada modül değil, formdur. «Compili» de evrak doldurmanın olağan fiilidir.
  pt: «Preencha» form ve boşluklar içindir; bardak doldurmak "encher"dir. Otelin kendi formuna çoğu kez "ficha" denir.
  ja: Japoncada "forma yazmak" denir; form bu yüzden «に» (-e) alır. «記入», "kaydetmek" ve "girmek" karakterlerini birleştirir.
which-hotel:
  from: 9e9d15
  labels: hangi | otel | olmak | sen | -de
  keywords: nerede kalıyorsun, konaklama, pansiyon, kalmak, yer
  glosses: are = -sin
  en: Gündelik İngilizcede «at» sona kalır. "At which hotel" doğrudur ama arkadaş arasında resmî kaçar.
  tr: '«Oteldesin», İngilizcedeki dört kelimenin işini görür: "otel", edat yerine «-de-», özneyle fiil yerine «-sin».'
  es: İsimden hemen önce "hangi", genellikle "cuál" değil «qué» olur. «Hotel» kelimesindeki h okunmaz.
  de: Zaten orada olduğunuz için «welchem» kullanılır. "In welches Hotel", "hangi otele" demek olurdu.
  fr: Samimi Fransızca düz cümle sırasını korur ve soruyu sona bırakır.
  it: «Albergo» yerli kelimedir; "hotel" de aynı anlamda kullanılır. «Sei» hem "-sin" hem "altı" demektir.
  pt: «Você» soruda bile fiilinin önünde kalır. Brezilya'da «hotel» kelimesinin sonundaki l, u gibi okunur.
  ja: «泊まってる», "kalıyorsun" demektir; "-te iru" kalıbının i'si konuşurken düşer. Sondaki «の» dostça bir soru yapar.
turn-on-heat:
  from: e3a54a
  labels: nasıl | ben | açmak | artikel | kalorifer
  keywords: ısıtma, ısıtıcı, petek, termostat, soğuk, kombi, yakmak
  glosses: open = açmak | would = geniş-zaman | turn = çevirmek | on = açık | en/heat = ısı
  en: Çevrilecek bir şey olmasa da cihaz «turn on» ile açılır. Amerikalılar «the heat», İngilizler "the heating" der.
  tr: İngilizce ve Fransızca cihaz için ayrı bir fiil kullanır; Türkçede kalorifer de kapı gibi "açılır". «Nasıl» fiilin hemen önündedir.
  es: «Prendo», Latin Amerika'da cihaz açmanın gündelik fiilidir. İspanya'da "enciendo" ya da "pongo" denir.
  de: Cihaz "açık yapılır"; «an» sona gelir. Nasıl kapatılacağını sormak için "aus" ile bitirin.
  fr: «Comment» ile mastar, öznesiz bir "nasıl açılır" sorusudur. «Allumer», mum yakmak için de kullanılır.
  it: «Accendo» hem ateş yakmak hem cihaz açmak içindir. «Riscaldamento» kelimesinin özünde "caldo" (sıcak) vardır.
  pt: «Ligo», "bağlarım" ve "telefon ederim" de demektir. Brezilya'da merkezî ısıtma enderdir; bu yüzden ısıtıcıyı sorarsınız.
  ja: «どうやって» (nasıl yaparak) yöntemi sorar. «暖房» yazısını klimanın kumandasında arayın.
must-cancel:
  from: 1c093f
  labels: ben | -meli | iptal etmek
  keywords: rezervasyon iptali, vazgeçmek, iade, gelemiyorum, iptal etmeliyim
  glosses: have = sahip | I-have = sahibim | to = -mek | that = ki | doing = etme
  en: «Have to» gündelik "zorunda olmak"tır. Kararı sizin değil, koşulların verdiğini sezdirir.
  tr: Buradaki Avrupa dillerinde çekilen, zorunluluk fiilidir. Bu Türkçe cümlede «lazım» kişi eki almaz; kişi, «etmem» kelimesindeki «-m» ekidir.
  es: '«Tengo que», "zorundayım" demektir. «Cancelar» fiiline dikkat: Latin Amerika''nın çoğunda hesabı ödemek anlamına da gelebilir.'
  de: «Stornieren» rezervasyon ve siparişler içindir. Randevu ya da davet için "absagen" denir.
  fr: «Annuler» gündelik "iptal etmek"tir; mutlaka hukuki bir işlem anlatmaz.
  it: «Disdire», rezervasyon için verilen sözü "geri söylemek"tir. "Cancellare" ise silmek anlamına da gelir.
  pt: «Preciso» (ihtiyacım var), Brezilya'da konuşurken "lazım" demektir. "Devo cancelar", "herhâlde iptal ederim" diye anlaşılabilir.
  ja: 'İki olumsuz bir zorunluluk eder: iptal etmezsem olmaz. «キャンセル» İngilizceden alınmıştır.'
bed-comfortable:
  from: 7a4e1c
  labels: bu | yatak | olmak | çok | rahat
  keywords: konforlu, yumuşak, şilte, uyku, rahatlık
  en: Vurgulu «so», duygu yüklü bir "çok"tur. Arkadaş arasında «comfortable», "comfy" diye kısalır.
  tr: «Yatak», «yat-» fiilinden türer. Bazı dillerin tersine «rahat» hem eşyayı hem insanı niteler.
  es: «-ísima» eki "çok ama çok" demektir. Vurguyu ve vurgu işaretini "cómoda" kelimesinden kendi üzerine çeker.
  de: «So», "öyle" demektir ve "zo" diye okunur. «Bequem» bir insan için söylenirse "rahatına düşkün" anlamına gelir.
  fr: «Confortable», bizdeki "konfor" gibi n ile yazılır. Eşyaları niteler; rahat olan insan için "à l'aise" denir.
  it: «-issimo» coşkuyu sıfatın içine koyar. "Comodo", "elverişli" anlamına da gelir.
  pt: Dil bilgisi kitapları "bu" için "esta" der; ama Brezilyalılar üstünde yattıkları yatak için bile çoğunlukla «essa» kullanır.
  ja: «寝心地», bir şeyin üstünde yatmanın verdiği histir. Oturmanın, giymenin ve binmenin hissi için de benzer kelimeler vardır.
checkout-time:
  from: 0594b5
  labels: -de | ne | saat | olmak | artikel | çıkış
  keywords: çıkış saati, odayı boşaltmak, ayrılmak, ne zaman, teslim
  glosses: en/is = -dir | es/es = -dir | de/ist = -dir | fr/est = -dir | it/è = -dir | pt/é = -dir | ja/です = -dir
  en: 'İsim olan «checkout» bitişik yazılır ve burada artikel almaz. Fiil iki kelimedir: "check out".'
  tr: İspanyolca, Almanca ve İtalyanca burada İngilizce terimi alır; Türkçe «çıkış» der. Saat "ne" ile değil "kaç" ile sorulur; edatın yerinde «-ta» vardır.
  es: Bir olayın saati "está" değil, «es» alır. Birçok otel «check-out» der; kimisi "la salida" (çıkış) kullanır.
  de: Almanca da Türkçe gibi "saat kaçta" diye sorar. Tek kelimelik "wann" (ne zaman) da olur.
  fr: Çıkışa kısaca «départ» (ayrılış) denir. Görevli "libérer la chambre" (odayı boşaltmak) sözüyle yanıt verebilir.
  it: Soru, "-ta" karşılığı olan «a» edatını ister. İngilizceden alınan çoğu isim gibi «check-out» da erildir.
  pt: «Horas» çoğuldur; ama öznesi «o check-out» olduğu için «é» tekildir. Özenli dilde "a que horas" diye başlanır.
  ja: «何», «時» (saat) önünde "kaç" gibi sayının yerini alır. «です» varken "-ta" karşılığına gerek yoktur.
air-conditioning-broken:
  from: 831141
  labels: artikel | klima | -me (olumsuzluk) | çalışmak
  keywords: bozuk, arıza, sıcak, soğutmuyor, tamir, havalandırma
  en: «Doesn't» hem olumsuzluğu hem üçüncü kişi ekini taşır. «Air conditioning» Amerika'da "AC", İngiltere'de "air con" diye kısalır.
  tr: İngilizce ve İspanyolcada iki kelimelik olan ad Türkçede kısaca «klima» olur. Olumsuzluk da fiilin ortasındaki «-mı-» ekidir.
  es: Adı "koşullanmış hava"dır; sıfat sona gelir. Konuşurken çoğu kez kısaca «el aire» denir.
  de: «Klimaanlage», «Klima-» (iklim) ile «-anlage» (tesisat) kelimelerini birleştirir. «Nicht» fiilden sonra gelir.
  fr: «Marche», "yürüyor" da demektir; makine içinse "çalışıyor". Konuşurken «climatisation», "la clim" diye kısalır.
  it: «Aria» burada arya değil, havadır; «condizionata» ona uyarak dişildir. Cihazın adı "condizionatore"dir.
  pt: Kısa çizgiyle yazılan «ar-condicionado» cihazın adıdır. Brezilyalılar çoğu kez kısaca "o ar" (hava) der.
  ja: «エアコン», İngilizce "air conditioner" sözünün kısasıdır. «効きません», "etki etmiyor" demektir; ilaç için de söylenir.
key-that-works:
  from: 52c354
  labels: ben | ihtiyaç duymak | bir | anahtar | -en (ki o) | çalışmak
  keywords: oda kartı, bozuk, kapı açılmıyor, yedek anahtar, kapıda kaldım
  en: «That works», nitelediği isimden sonra gelir. «That», «works» fiilinin öznesi olduğu için burada atılamaz.
  tr: Buradaki Avrupa dillerindeki ilgi zamirinin işini «-an» eki görür. Niteleme, o dillerdekinin tersine, isimden önce gelir.
  es: Bildiğiniz bir anahtarı değil, öyle herhangi birini kastettiğiniz için «que» ardından "funciona" değil, dilek kipindeki «funcione» gelir.
  de: '«Der» burada "ki o" demektir; eril «Schlüssel» kelimesine uyar ve önüne virgül ister. İşe yarayan anahtar, "uyan" anahtardır: «passt».'
  fr: Sonraki fiilin öznesiyse, eşya için bile «qui» kullanılır. Nesne olsaydı "que" denirdi.
  it: «Che», nitelemeyi insana da eşyaya da bağlar. Anahtar henüz yalnızca bir dilek olduğu için «funzioni» dilek kipindedir.
  pt: «Que», nitelemeyi ismin ardına ekler. Anahtar henüz bulunmadığı için "funciona", dilek kipindeki «funcione» olur.
  ja: 'Sıra Türkçedeki gibidir ama "-an" gibi bir ek yoktur: «使える» (kullanılabilir) doğrudan ismin önüne gelir.'
