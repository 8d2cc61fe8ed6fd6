type Point = [lat: number, lng: number];

export type Street = {name: string; start: Point; end: Point};
export type Area = {name: string; postalCode: string; streets: Street[]};

/** Areas of Madurai, with their streets in route order. The coordinates are approximate. */
export const AREAS = {
  simmakkal: {
    name: 'Simmakkal',
    postalCode: '625001',
    streets: [
      {
        name: 'North Veli Street',
        start: [9.9252, 78.1198],
        end: [9.9249, 78.1142],
      },
      {name: 'Workshop Road', start: [9.9252, 78.114], end: [9.9285, 78.1152]},
      {
        name: 'Tamil Sangam Road',
        start: [9.9285, 78.1156],
        end: [9.9263, 78.1222],
      },
    ],
  },
  vilakkuthoon: {
    name: 'Vilakkuthoon',
    postalCode: '625001',
    streets: [
      {
        name: 'East Masi Street',
        start: [9.9222, 78.1232],
        end: [9.9156, 78.1238],
      },
      {
        name: 'South Masi Street',
        start: [9.9153, 78.1235],
        end: [9.9146, 78.1156],
      },
      {name: 'மேல மாசி வீதி', start: [9.9149, 78.1153], end: [9.9215, 78.1148]},
    ],
  },
  annaNagar: {
    name: 'Anna Nagar',
    postalCode: '625020',
    streets: [
      {
        name: 'Kuruvikaran Salai',
        start: [9.9188, 78.1392],
        end: [9.9242, 78.1416],
      },
      {name: '80 Feet Road', start: [9.9243, 78.1422], end: [9.9212, 78.1502]},
      {
        name: 'Vandiyur Main Road',
        start: [9.9208, 78.1504],
        end: [9.9152, 78.1542],
      },
    ],
  },
  sellur: {
    name: 'Sellur',
    postalCode: '625002',
    streets: [
      {
        name: 'Palam Station Road',
        start: [9.9312, 78.1262],
        end: [9.9348, 78.1186],
      },
      {name: '60 Feet Road', start: [9.9352, 78.1184], end: [9.9418, 78.1196]},
      {name: 'ஜீவா தெரு', start: [9.942, 78.12], end: [9.9408, 78.1256]},
      {
        name: 'Kulamangalam Road',
        start: [9.9412, 78.1258],
        end: [9.9488, 78.1236],
      },
    ],
  },
  villapuram: {
    name: 'வில்லாபுரம்',
    postalCode: '625012',
    streets: [
      {
        name: 'அருப்புக்கோட்டை சாலை',
        start: [9.9058, 78.1212],
        end: [9.8952, 78.1196],
      },
      {name: 'மீனாட்சி நகர்', start: [9.895, 78.1192], end: [9.8958, 78.1118]},
      {
        name: 'ஜெய்ஹிந்த்புரம் மெயின் ரோடு',
        start: [9.8962, 78.1116],
        end: [9.9052, 78.1104],
      },
    ],
  },
  periyar: {
    name: 'Periyar',
    postalCode: '625001',
    streets: [
      {name: 'TPK Road', start: [9.9092, 78.1052], end: [9.9152, 78.1112]},
      {
        name: 'West Veli Street',
        start: [9.9156, 78.1116],
        end: [9.9212, 78.1118],
      },
      {name: 'Town Hall Road', start: [9.9184, 78.112], end: [9.9186, 78.1148]},
    ],
  },
} satisfies Record<string, Area>;
