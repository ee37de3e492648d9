import { createDefaultPrayerSettings } from "../../../dev/createDefaultPrayerSettings";
import {
  CITY_RECORDS,
  createDeviceLocation,
} from "../../../src/domain/prayer/cities";
import {
  getCityRegion,
  searchCities,
} from "../../../src/domain/prayer/citySearch";
import {
  getAsrSchool,
  getPrayerMethod,
} from "../../../src/domain/prayer/countryDefaults";
import { hasSameUtcOffset } from "../../../src/domain/prayer/timeZones";
import { parseTime } from "../../../test/time";

const CITIES = CITY_RECORDS.map(({ city }) => city);

function findCity(query, deviceTimeZone = "Asia/Riyadh") {
  return searchCities(query, deviceTimeZone)[0];
}

describe("search", () => {
  test.each([
    ["Mecca", "Makkah"],
    ["مكه", "Makkah"],
    ["  RIYADH ", "Riyadh"],
    ["الرِّياض", "Riyadh"],
    ["اسكندريه", "Alexandria"],
    ["Taif", "Ta'if"],
    ["Al-Khobar", "Khobar"],
    ["al ain", "Al Ain City"],
    ["الاحساء", "Al Hufuf"],
    ["Tromso", "Tromsø"],
    ["Tripoli, Lebanon", "Tripoli"],
    ["مصر", "Cairo"],
    ["Egypt", "Cairo"],
  ])("%j finds %s first", (query, expectedName) => {
    expect(findCity(query).name.en).toBe(expectedName);
  });

  test("finds every city by both of its names", () => {
    const missingNames = CITIES.flatMap((city) =>
      Object.values(city.name).filter(
        (name) => !searchCities(name, "UTC").includes(city),
      ),
    );

    expect(missingNames).toEqual([]);
  });

  test("prefers a city in the phone's time zone", () => {
    expect(findCity("Tripoli", "Asia/Beirut").countryCode).toBe("LB");
  });

  test("suggests cities in the phone's time zone for an empty query", () => {
    expect(findCity("", "Africa/Cairo").name.en).toBe("Cairo");
  });

  test("treats pattern characters as text", () => {
    expect(searchCities(".*", "UTC")).toEqual([]);
  });
});

test.each([
  ["Cairo", "en", "Egypt"],
  ["Cairo", "ar", "مصر"],
  ["Laayoune", "en", "Africa/El Aaiun"],
  ["Simferopol", "en", "Europe/Simferopol"],
])("the region of %s in %s is %s", (name, language, expected) => {
  expect(getCityRegion(findCity(name), language)).toBe(expected);
});

test("every city is distinguished by its name and region", () => {
  const labels = CITIES.map(
    (city) => `${city.name.en}, ${getCityRegion(city, "en")}`,
  );

  expect(new Set(labels).size).toBe(CITIES.length);
});

test.each([
  ["Riyadh", "ummAlQura", "standard"],
  ["Amman", "jordan", "standard"],
  ["Cairo", "egypt", "standard"],
  ["Istanbul", "turkey", "standard"],
  ["Lahore", "karachi", "hanafi"],
  ["Toronto", "northAmerica", "standard"],
  ["Nairobi", "muslimWorldLeague", "standard"],
])("%s defaults to the %s method and the %s Asr", (name, method, asrSchool) => {
  const settings = createDefaultPrayerSettings(findCity(name).point);

  expect([getPrayerMethod(settings), getAsrSchool(settings)]).toEqual([
    method,
    asrSchool,
  ]);
});

describe("the nearest city", () => {
  test("is in the phone's time zone near a border", () => {
    const kualaBelait = { latitude: 4.58, longitude: 114.23 };

    expect(createDeviceLocation(kualaBelait).city.countryCode).toBe("MY");
    expect(
      createDeviceLocation(kualaBelait, "Asia/Brunei").city.countryCode,
    ).toBe("BN");
  });

  test("ignores a distant time zone", () => {
    const point = { latitude: 51.5, longitude: -0.1 };

    expect(createDeviceLocation(point, "Asia/Riyadh").city.name.en).toBe(
      "London",
    );
  });

  test("can be across the date line", () => {
    expect(
      createDeviceLocation({ latitude: -18, longitude: -179.9 }).city.name.en,
    ).toBe("Suva");
  });
});

test.each([
  ["Asia/Kuwait", "2027-01-11", true],
  ["Europe/Athens", "2027-01-11", false],
  ["Europe/Athens", "2027-07-11", true],
  ["Unknown/Zone", "2027-01-11", false],
])("%s on %s has Riyadh's UTC offset: %s", (timeZone, date, expected) => {
  expect(
    hasSameUtcOffset(timeZone, "Asia/Riyadh", parseTime(`${date}T12:00`)),
  ).toBe(expected);
});
